import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorRole, withAlpha } from '@/lib/theme/palette';
import { useColors } from '@/lib/theme/use-theme';

/** A card's tint, fading from its top left corner. */
export function Wash({ tint }: { tint: ColorRole }): ReactElement {
  const color = useColors()[tint];
  return (
    <LinearGradient
      start={[0, 0]}
      end={[0.6, 0.9]}
      colors={[withAlpha(color, 0.22), withAlpha(color, 0)]}
      style={StyleSheet.absoluteFill}
    />
  );
}
