import { createElement, type ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

/** The field is still below the window as its sheet opens, and a plain focus would scroll the whole app to it. */
function focusInPlace(input: TextInput | null): void {
  (input as HTMLElement | null)?.focus({ preventScroll: true });
}

/** The sheet's own input calls a method that react-native-web lacks, and a browser has no keyboard to avoid. */
export function SheetInput({ autoFocus, ...props }: TextInputProps): ReactElement {
  return createElement(TextInput, { ...props, ref: autoFocus ? focusInPlace : undefined });
}
