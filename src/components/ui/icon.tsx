import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ColorRole } from '@/lib/theme/palette';
import { useColors } from '@/lib/theme/use-theme';

type IconProps = {
  /** A path from `@mdi/js`. */
  path: string;
  size?: number;
  color?: ColorRole;
};

export function Icon({ path, size = 22, color = 'ink' }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={path} fill={colors[color]} />
      </Svg>
    </View>
  );
}
