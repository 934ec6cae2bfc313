import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorRole, withAlpha } from '@/lib/theme/palette';
import { useColors, useScheme } from '@/lib/theme/use-theme';

/** A card's tint, fading from its top left corner. */
export function Wash({ tint }: { tint: ColorRole }): ReactElement {
  const color = useColors()[tint];
  const strength = useScheme() === 'dark' ? 0.12 : 0.22;
  return (
    <LinearGradient
      start={[0, 0]}
      end={[0.6, 0.9]}
      colors={[withAlpha(color, strength), withAlpha(color, 0)]}
      style={StyleSheet.absoluteFill}
    />
  );
}
