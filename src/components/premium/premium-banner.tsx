import { type ReactElement, type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { PALETTES } from '@/lib/theme/palette';

import { FEATURE_LOOKS } from './feature-looks';

const NIGHT = PALETTES.dark;

const HOUSE = 'M0 0H160V260H0Z';
const ROOMS = [
  { feature: 'devices', x: 0, y: 0, width: 66, height: 58 },
  { feature: 'scenarios', x: 0, y: 58, width: 52, height: 52 },
  { feature: 'widgets', x: 52, y: 58, width: 56, height: 52 },
] as const;

/** A house at night, with its rooms lit. */
function NightPlan(): ReactElement {
  const id = useId().replace(/\W/g, '');
  const glows = [
    ['sky', 'skyGlow'] as const,
    ...ROOMS.map(({ feature }) => [feature, FEATURE_LOOKS[feature].tint] as const),
  ];
  return (
    <Svg width={300} height={260}>
      <Defs>
        {glows.map(([name, tint]) => (
          <RadialGradient key={name} id={name + id}>
            <Stop offset={0} stopColor={NIGHT[tint]} stopOpacity={name === 'sky' ? 0.34 : 0.9} />
            <Stop offset={1} stopColor={NIGHT[tint]} stopOpacity={name === 'sky' ? 0 : 0.16} />
          </RadialGradient>
        ))}
      </Defs>
      <Circle cx={230} cy={50} r={200} fill={`url(#sky${id})`} />
      <G transform="translate(172 22) rotate(-9)">
        <Path d={HOUSE} fill={NIGHT.room} />
        {ROOMS.map(({ feature, x, y, width, height }) => (
          <G key={feature} transform={`translate(${x} ${y})`}>
            <Rect width={width} height={height} fill={`url(#${feature}${id})`} stroke={NIGHT.innerWall} />
            <G transform={`translate(${width / 2} ${height / 2})`}>
              <Circle r={14} fill={NIGHT[FEATURE_LOOKS[feature].tint]} stroke={NIGHT.room} strokeWidth={2} />
              <Path d={FEATURE_LOOKS[feature].icon} fill={NIGHT.onAccent} transform="scale(0.7) translate(-12 -12)" />
            </G>
          </G>
        ))}
        <Path d={HOUSE} fill="none" stroke={NIGHT.outerWall} strokeWidth={3} strokeLinejoin="round" />
      </G>
    </Svg>
  );
}

/** Premium's own card, which is dark in both appearances. Its content is white, and keeps clear of the picture. */
export function PremiumBanner({ children }: { children: ReactNode }): ReactElement {
  return (
    <View
      className="min-h-[136px] justify-center gap-1 overflow-hidden rounded-3xl border border-hairline py-4 pr-[132px] pl-5"
      style={{ backgroundColor: NIGHT.land }}
    >
      <View aria-hidden className="pointer-events-none absolute top-0 right-0">
        <NightPlan />
      </View>
      {children}
    </View>
  );
}
