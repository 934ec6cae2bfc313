import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorRole, withAlpha } from '@/lib/theme/palette';
import { useColors } from '@/lib/theme/use-theme';

import { Icon } from './icon';

export type Emblem = { icon: string; tint: ColorRole };

/** The neutral tints differ by scheme, so `onAccent` would lack contrast on them. */
const NEUTRAL_ICON_COLORS: Partial<Record<ColorRole, ColorRole>> = { sunken: 'quiet', quiet: 'onInk' };

export function Disc({ icon, tint, size = 46 }: Emblem & { size?: number }): ReactElement {
  const colors = useColors();
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[tint] }}
    >
      <Icon path={icon} size={Math.round(size * 0.54)} color={NEUTRAL_ICON_COLORS[tint] ?? 'onAccent'} />
    </View>
  );
}

/** A disc in two rings of its tint, to head a step or an empty state. */
export function HaloDisc(emblem: Emblem): ReactElement {
  const ring = { backgroundColor: withAlpha(useColors()[emblem.tint], emblem.tint === 'quiet' ? 0.08 : 0.18) };
  return (
    <View className="self-center rounded-full p-3.5" style={ring}>
      <View className="rounded-full p-3.5" style={ring}>
        <Disc {...emblem} size={72} />
      </View>
    </View>
  );
}
