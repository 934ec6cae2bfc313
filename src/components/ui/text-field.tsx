import { type ReactElement, type ReactNode, use, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { useColors, useScheme } from '@/lib/theme/use-theme';

import { InsideSheet } from './sheet';
import { SheetInput } from './sheet-input';
import { MAX_FONT_SCALE, Text } from './text';
import { useAnnouncement } from './use-announcement';

/** The bare input, in the app's type and colours, that works inside a sheet too. */
export function Input({ style, ...props }: TextInputProps): ReactElement {
  const colors = useColors();
  const scheme = useScheme();
  const Field = use(InsideSheet) ? SheetInput : TextInput;
  return (
    <Field
      placeholderTextColor={colors.quiet}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, { color: colors.ink }, style]}
      {...props}
    />
  );
}

type TextFieldProps = TextInputProps & { label: string; help?: string; error?: string; trailing?: ReactNode };

export function TextField({
  label,
  help,
  error,
  trailing,
  className,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const edge = error ? 'border-danger' : focused ? 'border-ink' : 'border-hairline';
  const fill = use(InsideSheet) ? 'bg-sunken' : 'bg-card';
  const message = error ?? help;
  useAnnouncement(error);
  return (
    <View className={twMerge('gap-1.5', className)}>
      <View className={twMerge('flex-row items-center gap-2 rounded-2xl border px-4', fill, edge)}>
        <View className="flex-1">
          <Input
            aria-label={label}
            style={styles.underLabel}
            onFocus={(event) => {
              setFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setFocused(false);
              onBlur?.(event);
            }}
            {...input}
          />
          <View aria-hidden className="pointer-events-none absolute inset-x-0 top-2.5">
            <Text
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              className="font-semibold text-[12px] leading-[16px] text-quiet"
            >
              {label}
            </Text>
          </View>
        </View>
        {trailing}
      </View>
      {message !== undefined && (
        <Text role={error ? 'alert' : undefined} variant="caption" className={error ? 'px-1 text-danger' : 'px-1'}>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: 'Inter_500Medium',
    fontSize: 16,
    minWidth: 0,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  underLabel: { minHeight: 60, paddingTop: 28, paddingBottom: 10 },
});
