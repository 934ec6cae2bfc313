import type { ReactElement } from 'react';
import { tv } from 'tailwind-variants';

import { Icon } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import { type Tone, TONES } from './tones';
import { Touchable, type TouchableProps } from './touchable';

const button = tv({
  slots: { frame: 'flex-row items-center justify-center gap-2 rounded-full', words: 'shrink text-center font-bold' },
  variants: {
    size: {
      large: { frame: 'min-h-[52px] px-5 py-2', words: 'text-[16px] leading-[20px]' },
      small: { frame: 'min-h-11 px-4 py-1', words: 'text-[14px] leading-[18px]' },
    },
  },
});

type ButtonProps = TouchableProps & { tone?: Tone; size?: 'large' | 'small'; icon?: string; busy?: boolean };

export function Button({
  tone = 'accent',
  size = 'large',
  icon,
  busy,
  className,
  ...props
}: ButtonProps): ReactElement {
  const { fill, text, glyph } = TONES[tone];
  const { frame, words } = button({ size });
  return (
    <Touchable
      {...props}
      disabled={busy || props.disabled}
      aria-busy={busy}
      className={frame({ className: [fill, className] })}
    >
      {busy ? <Spinner color={glyph} /> : icon !== undefined && <Icon path={icon} size={20} color={glyph} />}
      <Text className={words({ className: text })}>{props.label}</Text>
    </Touchable>
  );
}
