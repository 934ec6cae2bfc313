import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';

const text = tv({
  base: 'text-ink',
  variants: {
    variant: {
      display: 'font-bold text-[32px] leading-[38px] tracking-tight',
      figure: 'font-bold text-[24px] leading-[30px] tabular-nums',
      title: 'font-bold text-[22px] leading-[28px] tracking-tight',
      heading: 'font-bold text-[17px] leading-[22px]',
      label: 'font-bold text-[15px] leading-[20px]',
      control: 'font-semibold text-[14px] leading-[18px]',
      body: 'font-normal text-[15px] leading-[21px]',
      caption: 'font-medium text-[13px] leading-[18px] text-quiet',
      overline: 'font-semibold text-[12px] leading-[16px] tracking-wider text-quiet uppercase',
      tiny: 'font-semibold text-[11px] leading-[14px]',
    },
  },
  defaultVariants: { variant: 'body' },
});

export const MAX_FONT_SCALE = 1.6;

export function Text({ variant, className, ...props }: TextProps & VariantProps<typeof text>): ReactElement {
  return <NativeText className={text({ variant, className })} maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}
