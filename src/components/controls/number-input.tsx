import { mdiArrowExpandVertical, mdiWhiteBalanceSunny } from '@mdi/js';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { controlRange, fitToRange, type NumericControl } from '@/domain/devices/capabilities';
import { useFormat } from '@/lib/format';
import { SLIDER_GRADIENTS } from '@/lib/theme/devices-colors';

import { Chip } from '../ui/chip';
import { Text } from '../ui/text';
import type { InputProps } from './input-props';
import { Slider } from './slider';
import { Stepper } from './stepper';
import type { Adjustable } from './use-drag-value';
import { controlName, describeValue } from './words';

const SHAPES: Record<NumericControl, { icon?: string; presets?: number[]; hasStepper?: true }> = {
  brightness: { icon: mdiWhiteBalanceSunny, presets: [10, 40, 70, 100] },
  position: { icon: mdiArrowExpandVertical, presets: [25, 50, 75] },
  warmth: {},
  targetTemperature: { hasStepper: true },
  runMinutes: { hasStepper: true, presets: [5, 10, 20, 30] },
};

export function adjustableOf({ device, control, value, ...rest }: InputProps<NumericControl>): Adjustable {
  return {
    ...rest,
    label: controlName(control),
    range: controlRange(device, control),
    value: typeof value === 'number' ? value : undefined,
    describe: (amount) => describeValue(device, control, amount),
  };
}

export function NumberInput(props: InputProps<NumericControl>): ReactElement {
  const format = useFormat();
  const { control } = props;
  const { icon, presets = [], hasStepper } = SHAPES[control];
  const adjustable = adjustableOf(props);
  const { label, range, value, describe, disabled, onChange } = adjustable;
  const offered = presets.filter((preset) => fitToRange(preset, range) === preset);

  const renderStepper = (shown: number | undefined): ReactElement => (
    <Stepper {...adjustable}>
      <View aria-hidden className="flex-1 items-center pb-1">
        <Text variant="caption" className="text-center font-semibold">
          {label}
        </Text>
        <Text variant="display" maxFontSizeMultiplier={1.15} className="tabular-nums">
          {shown === undefined ? '–' : describe(shown)}
        </Text>
      </View>
    </Stepper>
  );

  return (
    <View className="gap-3">
      <Slider
        {...adjustable}
        icon={icon}
        gradient={SLIDER_GRADIENTS[control]}
        renderHeading={hasStepper && renderStepper}
      />
      {offered.length > 0 && (
        <View role="radiogroup" aria-label={label} className="flex-row gap-2">
          {offered.map((preset) => (
            <Chip
              key={preset}
              label={control === 'position' ? format.percent(preset) : describe(preset)}
              selected={preset === value}
              disabled={disabled}
              className="flex-1 px-1"
              onPress={() => onChange(preset)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
