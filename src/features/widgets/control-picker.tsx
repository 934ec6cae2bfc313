import type { Device } from '@domaplan/records';
import { mdiCheck, mdiPlus } from '@mdi/js';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { controlName } from '@/components/controls/words';
import { kindOf } from '@/components/devices/kinds';
import { useEdit } from '@/components/feedback/use-edit';
import { Chip } from '@/components/ui/chip';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { areaOf } from '@/domain/records/home-view';
import { shortcutId, toggleShortcut } from '@/domain/records/shortcuts';
import { searchFor } from '@/domain/text';
import { MAX_WIDGET_ITEMS } from '@/domain/widgets/layout';
import { widgetControls } from '@/domain/widgets/quick-actions';
import { useHomeView } from '@/stores/hooks';

/** A search finds the rest, so that the sheet opens as quickly in a home of any size. */
const MAX_LISTED = 60;

function DeviceChoices({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const edit = useEdit();
  const items = useHomeView((view) => view.widgetItems);
  const area = useHomeView((view) => areaOf(view, device));
  const { icon, tint } = kindOf(device);
  const isChosen = (control: string): boolean => items.some(({ id }) => id === shortcutId(device.id, control));

  function toggle(control: string): void {
    if (isChosen(control) || items.length < MAX_WIDGET_ITEMS)
      edit(toggleShortcut('widgetItem', items, device, control));
    else showToast({ message: t('widgets.full', { limit: MAX_WIDGET_ITEMS }), isError: true });
  }

  return (
    <View role="group" aria-label={device.name} className="gap-2.5 rounded-2xl border border-hairline p-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tint={tint} />
        <View className="flex-1">
          <Text variant="label">{device.name}</Text>
          {area && <Text variant="caption">{area.name}</Text>}
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {widgetControls(device).map((control) => (
          <Chip
            key={control}
            role="checkbox"
            selected={isChosen(control)}
            icon={isChosen(control) ? mdiCheck : mdiPlus}
            label={controlName(control)}
            onPress={() => toggle(control)}
          />
        ))}
      </View>
    </View>
  );
}

/** The content of the sheet in which devices and their controls are chosen. */
export function ControlPicker(): ReactElement {
  const { t } = useTranslation();
  const view = useHomeView((whole) => whole);
  const [query, setQuery] = useState('');
  const matches = searchFor(query);
  const found = view.devices.filter(
    (device) => widgetControls(device).length > 0 && matches(`${device.name} ${areaOf(view, device)?.name ?? ''}`),
  );
  return (
    <View className="gap-2.5">
      <SearchField label={t('widgets.search')} value={query} onChangeText={setQuery} />
      {found.slice(0, MAX_LISTED).map((device) => (
        <DeviceChoices key={device.id} device={device} />
      ))}
      {found.length === 0 && <Notice message={t('widgets.noMatch')} />}
      {found.length > MAX_LISTED && <Notice message={t('widgets.searchForMore')} />}
    </View>
  );
}
