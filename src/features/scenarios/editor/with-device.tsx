import type { Device } from '@domaplan/records';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinFacts } from '@/components/controls/words';
import { kindOf, typeName } from '@/components/devices/kinds';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/rows';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { areaOf } from '@/domain/records/home-view';
import { foldText, searchFor } from '@/domain/text';
import { useHomeView } from '@/stores/hooks';

const SEARCH_FROM = 8;
/** The sheet's list is not virtualised; the search reaches the rest. */
const LISTED = 80;

type WithDeviceProps = {
  deviceId?: string;
  suits: (device: Device) => boolean;
  children: (device: Device) => ReactNode;
};

/** A sheet's two steps: first a device is picked, and then its form shows under its name. */
export function WithDevice({ deviceId, suits, children }: WithDeviceProps): ReactElement {
  const { t } = useTranslation();
  const view = useHomeView((whole) => whole);
  const [pickedId, setPickedId] = useState(deviceId);
  const [query, setQuery] = useState('');
  const detailOf = (device: Device): string => joinFacts([areaOf(view, device)?.name, typeName(device)]);
  const picked = view.deviceById.get(pickedId ?? '');
  const row = (device: Device): ReactElement => (
    <Row
      key={device.id}
      icon={kindOf(device).icon}
      tint={kindOf(device).tint}
      label={device.name}
      detail={detailOf(device)}
      value={picked && t('scenarios.pick.change')}
      className="min-h-14 px-0 py-1.5"
      onPress={() => setPickedId(picked ? undefined : device.id)}
    />
  );
  if (picked) {
    return (
      <>
        {row(picked)}
        {children(picked)}
      </>
    );
  }

  const suitable = view.devices.filter(suits).sort((a, b) => (foldText(a.name) < foldText(b.name) ? -1 : 1));
  const matches = searchFor(query);
  const found = suitable.filter((device) => matches(`${device.name} ${detailOf(device)}`));
  if (suitable.length === 0) return <Notice message={t('scenarios.pick.none')} />;
  return (
    <>
      {suitable.length >= SEARCH_FROM && (
        <SearchField label={t('scenarios.pick.search')} value={query} onChangeText={setQuery} />
      )}
      <View className={query === '' ? undefined : 'min-h-56'}>
        {found.slice(0, LISTED).map(row)}
        {(found.length === 0 || found.length > LISTED) && (
          <Text variant="caption" className="py-4 text-center">
            {t(found.length === 0 ? 'scenarios.pick.noMatch' : 'scenarios.pick.more')}
          </Text>
        )}
      </View>
    </>
  );
}
