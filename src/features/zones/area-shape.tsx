import type { Point } from '@domaplan/records';
import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, Path, Polygon, RadialGradient, Stop } from 'react-native-svg';

import { useDescribed } from '@/components/devices/use-described';
import type { FurnishedArea } from '@/domain/devices/areas';
import { lampColor } from '@/domain/devices/hue';
import { useColors } from '@/lib/theme/use-theme';

import { type Frame, sketchArea } from './area-sketch';

type Spot = Point & { deviceId: string };

function LampGlow({ deviceId, x, y, reach, outline }: Spot & { reach: number; outline: string }): ReactElement | null {
  const id = `glow${useId().replace(/\W/g, '')}`;
  const described = useDescribed(deviceId);
  if (described?.device.kind !== 'light' || !described.active) return null;
  const { values } = described.live;
  const color = lampColor(values);
  return (
    <>
      <Defs>
        <RadialGradient id={id} cx={x} cy={y} r={reach} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={color} stopOpacity={0.25 + (values.brightness ?? 100) / 250} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Polygon points={outline} fill={`url(#${id})`} />
    </>
  );
}

function Marker({ deviceId, x, y, radius }: Spot & { radius: number }): ReactElement | null {
  const colors = useColors();
  const described = useDescribed(deviceId);
  if (!described) return null;
  const { look, active, icon, tint, live } = described;
  const isAway = live.status !== 'online';
  return (
    <G transform={`translate(${x} ${y}) scale(${radius / 19})`}>
      <Circle
        r={19}
        fill={colors[active ? tint : 'raised']}
        stroke={colors[active ? 'raised' : 'dashed']}
        strokeWidth={active || isAway ? 2 : 0.8}
        strokeDasharray={isAway ? [5, 4] : undefined}
      />
      <Path
        d={icon}
        transform="translate(-12 -12)"
        fill={colors[look === 'alarm' ? 'white' : active ? 'onAccent' : 'quiet']}
      />
    </G>
  );
}

/** A room or zone on its own, with its lamps' glow and as many live markers as fit. */
export function AreaShape({
  area,
  devices,
  frame,
}: Pick<FurnishedArea, 'area' | 'devices'> & { frame: Frame }): ReactElement {
  const colors = useColors();
  const { corners, spots } = sketchArea(area, devices, frame);
  const outline = corners.map(({ x, y }) => `${x},${y}`).join(' ');
  const isRoom = 'floorId' in area;
  return (
    <View aria-hidden className="pointer-events-none">
      <Svg width="100%" height={frame.height} viewBox={`0 0 ${frame.width} ${frame.height}`}>
        <Polygon points={outline} fill={colors[isRoom ? 'room' : area.type === 'other' ? 'land' : area.type]} />
        {spots.map((spot) => (
          <LampGlow key={spot.deviceId} {...spot} reach={frame.height * 0.8} outline={outline} />
        ))}
        <Polygon
          points={outline}
          fill="none"
          stroke={colors.outerWall}
          strokeOpacity={isRoom ? 1 : 0.25}
          strokeWidth={frame.markerRadius / (isRoom ? 4 : 7)}
          strokeLinejoin="round"
        />
        {spots.map((spot) => (
          <Marker key={spot.deviceId} {...spot} radius={frame.markerRadius} />
        ))}
      </Svg>
    </View>
  );
}
