import { memo, type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { useColors, useScheme } from '@/lib/theme/use-theme';

/** In hundredths of the screen's width and height. */
const GLOWS = {
  light: [
    { color: 'skyHaze', x: 82, y: 18, width: 75, height: 32, opacity: 0.34 },
    { color: 'skyGlow', x: 26, y: 1, width: 78, height: 27, opacity: 0.66 },
  ],
  dark: [{ color: 'skyGlow', x: 50, y: -2, width: 95, height: 33, opacity: 0.25 }],
} as const;

/** The backdrop of every screen: lime and pale blue by day, an olive glow by night. */
export const Sky = memo(function Sky(): ReactElement {
  const id = useId().replace(/\W/g, '');
  const colors = useColors();
  const glows = GLOWS[useScheme()];
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 bg-page">
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          {glows.map(({ color, opacity }) => (
            <RadialGradient key={color} id={`${color}${id}`}>
              <Stop offset={0} stopColor={colors[color]} stopOpacity={opacity} />
              <Stop offset={0.5} stopColor={colors[color]} stopOpacity={opacity * 0.48} />
              <Stop offset={0.8} stopColor={colors[color]} stopOpacity={opacity * 0.12} />
              <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {glows.map(({ color, x, y, width, height }) => (
          <Circle
            key={color}
            r={100}
            transform={`translate(${x} ${y}) scale(${width / 100} ${height / 100})`}
            fill={`url(#${color}${id})`}
          />
        ))}
      </Svg>
    </View>
  );
});
