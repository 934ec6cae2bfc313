import type { Shortcut } from '@domaplan/records';
import { mdiClose, mdiDrag } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable, { type SortableGridProps } from 'react-native-sortables';

import { controlName, joinFacts } from '@/components/controls/words';
import { kindOf } from '@/components/devices/kinds';
import { useEdit } from '@/components/feedback/use-edit';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { RoundButton } from '@/components/ui/round-button';
import { SortableList } from '@/components/ui/sortable-list';
import { Text } from '@/components/ui/text';
import { isControl } from '@/domain/devices/capabilities';
import { moveShortcut } from '@/domain/records/shortcuts';
import { layOutWidget } from '@/domain/widgets/layout';
import { useDevice, useHomeView } from '@/stores/hooks';

function ItemRow({ item }: { item: Shortcut }): ReactElement | null {
  const { t } = useTranslation();
  const edit = useEdit();
  const items = useHomeView((view) => view.widgetItems);
  const device = useDevice(item.deviceId);
  if (!device) return null;

  const { icon, tint } = kindOf(device);
  const at = items.findIndex(({ id }) => id === item.id);
  const control = isControl(item.control) && controlName(item.control);
  const fit =
    at >= layOutWidget(items, 'large').flat().length
      ? t('widgets.fitsNowhere')
      : at >= layOutWidget(items, 'medium').flat().length && t('widgets.largeOnly');
  return (
    <Card className="min-h-16 flex-row items-center bg-raised px-1 py-0">
      <Sortable.Handle>
        <View testID={`handle-${item.id}`} className="h-16 w-11 items-center justify-center">
          <Icon path={mdiDrag} color="quiet" />
        </View>
      </Sortable.Handle>
      <IconTile icon={icon} tint={tint} />
      <View
        accessible
        accessibilityActions={[
          { name: 'up', label: t('widgets.moveUp') },
          { name: 'down', label: t('widgets.moveDown') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          edit(moveShortcut('widgetItem', items, at, at + (nativeEvent.actionName === 'up' ? -1 : 1)))
        }
        className="flex-1 py-2 pl-3"
      >
        <Text variant="label" numberOfLines={2}>
          {device.name}
        </Text>
        <Text variant="caption">{joinFacts([control, fit])}</Text>
      </View>
      <RoundButton
        icon={mdiClose}
        iconSize={20}
        tone="plain"
        color="quiet"
        label={t('widgets.remove', { name: joinFacts([device.name, control]) })}
        onPress={() => edit([{ type: 'widgetItem', id: item.id, fields: null }])}
      />
    </Card>
  );
}

const renderItem = ({ item }: { item: Shortcut }): ReactElement => <ItemRow item={item} />;

export type Scroller = SortableGridProps<Shortcut>['scrollableRef'];

export function ItemList({ scroller }: { scroller: Scroller }): ReactElement {
  const edit = useEdit();
  const items = useHomeView((view) => view.widgetItems);
  return (
    <SortableList
      customHandle
      scrollableRef={scroller}
      columns={1}
      rowGap={8}
      data={items as Shortcut[]}
      renderItem={renderItem}
      activeItemScale={1.02}
      dragActivationDelay={0}
      overDrag="vertical"
      onDragEnd={({ fromIndex, toIndex }) => edit(moveShortcut('widgetItem', items, fromIndex, toIndex))}
    />
  );
}
