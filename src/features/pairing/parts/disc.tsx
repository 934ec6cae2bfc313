import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { withAlpha } from '@/lib/theme/palette';
import { useColors } from '@/lib/theme/use-theme';

import type { Emblem } from './integrations';

export function Disc({ icon, tint, size = 46 }: Emblem & { size?: number }): ReactElement {
  const colors = useColors();
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[tint] }}
    >
      <Icon path={icon} size={Math.round(size * 0.54)} color={tint === 'sunken' ? 'quiet' : 'onAccent'} />
    </View>
  );
}

/** A disc in two rings of its tint, to head a step. */
export function HaloDisc(emblem: Emblem): ReactElement {
  const ring = { backgroundColor: withAlpha(useColors()[emblem.tint], 0.18) };
  return (
    <View className="self-center rounded-full p-3.5" style={ring}>
      <View className="rounded-full p-3.5" style={ring}>
        <Disc {...emblem} size={72} />
      </View>
    </View>
  );
}
