import type { ReactElement } from 'react';
import { twMerge } from 'tailwind-merge';

import { Icon } from './icon';
import { Text } from './text';
import { TONES } from './tones';
import { Touchable, type TouchableProps } from './touchable';

type ChipProps = TouchableProps & {
  /** Leave it out for a chip that is an action and not a choice. */
  selected?: boolean;
  /** `raised` on the page, `sunken` inside a card or sheet. */
  tone?: 'raised' | 'sunken';
  icon?: string;
  trailingIcon?: string;
};

export function Chip({ selected, tone = 'sunken', icon, trailingIcon, className, ...props }: ChipProps): ReactElement {
  const { fill, text, glyph } = TONES[selected ? 'ink' : tone];
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      {...props}
      className={twMerge(
        'min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full px-4',
        fill,
        className,
      )}
    >
      {icon !== undefined && <Icon path={icon} size={18} color={glyph} />}
      <Text variant="control" numberOfLines={1} className={twMerge('shrink', text)}>
        {props.label}
      </Text>
      {trailingIcon !== undefined && <Icon path={trailingIcon} size={18} color={glyph} />}
    </Touchable>
  );
}
