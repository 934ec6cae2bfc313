import type { Floor } from '@domaplan/records';
import { mdiPencilOutline, mdiPlus } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Button } from '@/components/ui/button';
import { RoundButton } from '@/components/ui/round-button';
import { Text } from '@/components/ui/text';
import { TONES } from '@/components/ui/tones';
import { Touchable } from '@/components/ui/touchable';
import { type Direction, nextLevel } from '@/domain/editor/floors';
import { useFormat } from '@/lib/format';

import { floorName } from '../words';

type FloorListProps = {
  floors: readonly Floor[];
  shownId: string;
  onShow: (floor: Floor) => void;
  onEdit: (floor: Floor) => void;
};

/** The floors as they are stacked, from the top one down. */
export function FloorList({ floors, shownId, onShow, onEdit }: FloorListProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View>
      {[...floors].reverse().map((floor) => {
        const { id, name, level, outline } = floor;
        const { fill, text } = TONES[id === shownId ? 'ink' : 'sunken'];
        return (
          <View key={id} className="flex-row items-center gap-2">
            <Touchable
              role="radio"
              aria-checked={id === shownId}
              label={name}
              onPress={() => onShow(floor)}
              className="min-h-14 flex-1 flex-row items-center gap-3"
            >
              <View className={twMerge('size-11 items-center justify-center rounded-xl', fill)}>
                <Text variant="label" className={text}>
                  {format.number(level)}
                </Text>
              </View>
              <View className="flex-1">
                <Text variant="label" numberOfLines={1}>
                  {name}
                </Text>
                <Text variant="caption">{t(outline ? 'editor.floors.ownOutline' : 'editor.shapes.house')}</Text>
              </View>
            </Touchable>
            <RoundButton
              icon={mdiPencilOutline}
              tone="sunken"
              label={t('editor.edit', { name })}
              onPress={() => onEdit(floor)}
            />
          </View>
        );
      })}
    </View>
  );
}

type AddFloorProps = { floors: readonly Floor[]; onAdd: (level: number, name: string) => void };

export function AddFloorButtons({ floors, onAdd }: AddFloorProps): ReactElement {
  const { t } = useTranslation();
  const button = (direction: Direction): ReactElement => {
    const level = nextLevel(floors, direction);
    return (
      <Button
        tone="sunken"
        size="small"
        icon={mdiPlus}
        label={t(direction > 0 ? 'editor.floors.add' : 'editor.floors.addBasement')}
        disabled={level === null}
        onPress={() => level !== null && onAdd(level, floorName(level))}
        className="shrink grow gap-1 px-3"
      />
    );
  };
  return (
    <View className="flex-row gap-2">
      {button(1)}
      {button(-1)}
    </View>
  );
}
