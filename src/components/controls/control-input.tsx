import type { ReactElement } from 'react';

import { useLanguage } from '@/lib/i18n';

import { ChoiceInput } from './choice-input';
import { ColorInput } from './color-input';
import type { InputProps } from './input-props';
import { NumberInput } from './number-input';

/** Picks a value for any control, within what the device takes. It sends nothing. */
export function ControlInput({ control, ...props }: InputProps): ReactElement {
  useLanguage();
  switch (control) {
    case 'color':
      return <ColorInput {...props} control={control} />;
    case 'on':
    case 'heat':
    case 'mode':
    case 'move':
    case 'mow':
      return <ChoiceInput {...props} control={control} />;
    default:
      return <NumberInput {...props} control={control} />;
  }
}
