import {
  mdiArrowDown,
  mdiArrowUp,
  mdiAutorenew,
  mdiFan,
  mdiFire,
  mdiHomeImportOutline,
  mdiPause,
  mdiPlay,
  mdiPower,
  mdiPowerOff,
  mdiSnowflake,
  mdiStop,
  mdiSunSnowflakeVariant,
  mdiTune,
  mdiWaterPercent,
} from '@mdi/js';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { type ChoiceControl, controlOptions } from '@/domain/devices/capabilities';

import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { TONES } from '../ui/tones';
import { Touchable } from '../ui/touchable';
import type { InputProps } from './input-props';
import { controlName, describeValue } from './words';

const ICONS = new Map<string | boolean, string>([
  [true, mdiPower],
  [false, mdiPowerOff],
  ['off', mdiPower],
  ['heat', mdiFire],
  ['cool', mdiSnowflake],
  ['heat_cool', mdiSunSnowflakeVariant],
  ['auto', mdiAutorenew],
  ['dry', mdiWaterPercent],
  ['fan_only', mdiFan],
  ['open', mdiArrowUp],
  ['stop', mdiStop],
  ['close', mdiArrowDown],
  ['start', mdiPlay],
  ['pause', mdiPause],
  ['dock', mdiHomeImportOutline],
]);

type ChoiceInputProps = InputProps<ChoiceControl | 'on' | 'heat'> & {
  /** Each choice is a button that acts, and the value only marks the one under way. */
  acts?: boolean;
};

export function ChoiceInput({ device, control, value, disabled, acts, onChange }: ChoiceInputProps): ReactElement {
  const options = control === 'on' || control === 'heat' ? [true, false] : controlOptions(device, control);
  return (
    <View role={acts ? 'group' : 'radiogroup'} aria-label={controlName(control)} className="flex-row flex-wrap gap-2">
      {options.map((option) => {
        const isChosen = option === value;
        const { fill, text, glyph } = TONES[isChosen ? 'ink' : 'sunken'];
        const label = describeValue(device, control, option);
        return (
          <Touchable
            key={String(option)}
            role={acts ? 'button' : 'radio'}
            aria-checked={acts ? undefined : isChosen}
            label={label}
            disabled={disabled}
            className={twMerge(
              'min-h-16 grow items-center justify-center gap-1 rounded-2xl px-2 py-2',
              options.length === 4 ? 'min-w-[22%]' : 'min-w-[30%]',
              fill,
            )}
            onPress={() => onChange(option)}
          >
            <Icon path={ICONS.get(option) ?? mdiTune} color={glyph} />
            <Text variant="control" className={twMerge('text-[13px]', text)}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
