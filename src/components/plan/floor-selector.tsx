import type { Floor } from '@domaplan/records';
import { mdiAlert, mdiChevronUp, mdiLayersOutline } from '@mdi/js';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { ChoiceSheet } from '@/components/ui/choice-sheet';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { TONES } from '@/components/ui/tones';
import { Touchable } from '@/components/ui/touchable';

type FloorSelectorProps = {
  floors: readonly Floor[];
  value: string | null | undefined;
  onChange: (floorId: string) => void;
  /** The floors on which an alarm is sounding. */
  alarms?: readonly string[];
};

/** What the buttons beside the selector take of the window, and about what a letter and a floor's padding take. */
const WIDTHS = { neighbours: 196, letter: 7.6, padding: 28, most: 420 };

function AlarmDot(): ReactElement {
  return (
    <View className="size-5 items-center justify-center rounded-full bg-alarm">
      <Icon path={mdiAlert} size={13} color="white" />
    </View>
  );
}

/** Every floor in one capsule where they fit, and otherwise a button that lists them. */
export function FloorSelector({ floors, value, onChange, alarms = [] }: FloorSelectorProps): ReactElement | null {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const [isListing, setListing] = useState(false);
  if (floors.length < 2) return null;

  const spoken = (name: string, hasAlarm: boolean): string => (hasAlarm ? `${name}, ${t('plan.alarm')}` : name);
  const capsule = twMerge('min-h-11 shrink flex-row items-center rounded-full', TONES.raised.fill);
  const needed = floors.reduce((sum, { name }) => sum + name.length * WIDTHS.letter * fontScale + WIDTHS.padding, 0);
  if (needed <= Math.min(WIDTHS.most, width - WIDTHS.neighbours)) {
    return (
      <View role="radiogroup" aria-label={t('plan.floor')} className={twMerge(capsule, 'px-1')}>
        {floors.map(({ id, name }) => (
          <Touchable
            key={id}
            role="radio"
            aria-checked={id === value}
            label={spoken(name, alarms.includes(id))}
            onPress={() => onChange(id)}
            className="min-h-11 min-w-11 shrink py-1"
          >
            <View className={twMerge('grow items-center justify-center rounded-full px-3', id === value && 'bg-ink')}>
              <Text variant="control" numberOfLines={1} className={id === value ? 'text-on-ink' : undefined}>
                {name}
              </Text>
            </View>
            <View className="absolute -top-1.5 right-0">{alarms.includes(id) && <AlarmDot />}</View>
          </Touchable>
        ))}
      </View>
    );
  }

  const shownName = floors.find(({ id }) => id === value)?.name ?? '';
  const options = [...floors].reverse().map(({ id, name }) => ({
    value: id,
    label: name,
    ...(alarms.includes(id)
      ? { icon: mdiAlert, tint: 'danger' as const, detail: t('plan.alarm') }
      : { icon: mdiLayersOutline }),
  }));
  return (
    <>
      <Touchable
        label={spoken(`${t('plan.floor')}, ${shownName}`, alarms.length > 0)}
        onPress={() => setListing(true)}
        className={twMerge(capsule, 'gap-1.5 pr-2.5 pl-3')}
      >
        {alarms.length > 0 ? <AlarmDot /> : <Icon path={mdiLayersOutline} size={20} />}
        <Text variant="control" numberOfLines={1} className="shrink">
          {shownName}
        </Text>
        <Icon path={mdiChevronUp} size={18} color="quiet" />
      </Touchable>
      <ChoiceSheet
        visible={isListing}
        title={t('plan.floor')}
        options={options}
        value={value ?? undefined}
        onChoose={onChange}
        onClose={() => setListing(false)}
      />
    </>
  );
}
