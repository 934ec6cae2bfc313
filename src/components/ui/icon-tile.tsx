import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { type ColorRole, withAlpha } from '@/lib/theme/palette';
import { useColors, useScheme } from '@/lib/theme/use-theme';

import { Icon } from './icon';

type IconTileProps = { icon: string; tint?: ColorRole; iconSize?: number; className?: string };

/** A pastel tile: an ink glyph by day, and a glyph in the tint by night. */
export function IconTile({ icon, tint = 'accent', iconSize = 20, className }: IconTileProps): ReactElement {
  const colors = useColors();
  const isDark = useScheme() === 'dark';
  const isTinted = isDark || tint === 'danger' || tint === 'quiet';
  return (
    <View
      className={twMerge('size-9 items-center justify-center rounded-xl', className)}
      style={{ backgroundColor: withAlpha(colors[tint], isTinted ? 0.15 : 0.36) }}
    >
      <Icon path={icon} size={iconSize} color={isTinted ? tint : 'ink'} />
    </View>
  );
}
