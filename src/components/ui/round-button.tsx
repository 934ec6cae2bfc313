import type { ReactElement } from 'react';
import { twMerge } from 'tailwind-merge';

import type { ColorRole } from '@/lib/theme/palette';

import { Icon } from './icon';
import { Spinner } from './spinner';
import { type Tone, TONES } from './tones';
import { Touchable, type TouchableProps } from './touchable';

type RoundButtonProps = TouchableProps & {
  icon: string;
  iconSize?: number;
  tone?: Tone;
  color?: ColorRole;
  busy?: boolean;
};

export function RoundButton({
  icon,
  iconSize,
  tone = 'raised',
  color,
  busy,
  className,
  ...props
}: RoundButtonProps): ReactElement {
  const glyph = color ?? TONES[tone].glyph;
  return (
    <Touchable
      {...props}
      aria-busy={busy}
      className={twMerge('size-11 items-center justify-center rounded-full', TONES[tone].fill, className)}
    >
      {busy ? <Spinner color={glyph} /> : <Icon path={icon} size={iconSize} color={glyph} />}
    </Touchable>
  );
}
