import { mdiCheck } from '@mdi/js';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colorOfHue, hueOf } from '@/domain/devices/hue';
import { isFulfilled } from '@/domain/devices/wish';
import { LAMP_SWATCHES, SLIDER_GRADIENTS } from '@/lib/theme/devices-colors';

import { Icon } from '../ui/icon';
import { Touchable } from '../ui/touchable';
import type { InputProps } from './input-props';
import { Slider } from './slider';
import { controlName, describeValue } from './words';

const HUES = { min: 0, max: 358, step: 2 };

/** Any full hue from the spectrum, or one of a few soft colours. */
export function ColorInput({ device, control, value, disabled, onChange }: InputProps<'color'>): ReactElement {
  const color = typeof value === 'string' ? value : undefined;
  const label = controlName(control);
  return (
    <View className="gap-1">
      <Slider
        label={label}
        range={HUES}
        value={color === undefined ? undefined : hueOf(color)}
        describe={(hue) => describeValue(device, control, colorOfHue(hue))}
        gradient={SLIDER_GRADIENTS.color}
        disabled={disabled}
        onChange={(hue) => onChange(colorOfHue(hue))}
      />
      <View role="radiogroup" aria-label={label} className="-mx-1 flex-row justify-between">
        {LAMP_SWATCHES.map((swatch) => {
          const isChosen = isFulfilled({ control, value: swatch }, { color });
          return (
            <Touchable
              key={swatch}
              role="radio"
              aria-checked={isChosen}
              label={describeValue(device, control, swatch)}
              disabled={disabled}
              className="size-11 p-1"
              onPress={() => onChange(swatch)}
            >
              <View className="grow items-center justify-center rounded-full" style={{ backgroundColor: swatch }}>
                {isChosen && <Icon path={mdiCheck} size={20} color="onAccent" />}
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
