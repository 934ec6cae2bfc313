import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { STATUS_LOOKS } from '@/components/sync/words';
import { useColors } from '@/lib/theme/use-theme';
import { useHomeView } from '@/stores/hooks';
import type { SyncStatus } from '@/stores/sync/status';

import { PropertyThumbnail } from './property-thumbnail';

const LINKS = 'M57 66 V54 Q57 40 71 40 H117 M203 40 H218 Q232 40 232 54 V82';

/** The owner's plan on a phone and a tablet, joined through the cloud. As everywhere, dashed means out of touch. */
export const SyncPicture = memo(function SyncPicture({ status }: { status: SyncStatus }): ReactElement {
  const colors = useColors();
  const view = useHomeView((whole) => whole);
  const { icon, tint } = STATUS_LOOKS[status];
  const isOff = status === 'off';
  const isInTouch = status === 'upToDate' || status === 'syncing';
  const disc = colors[isOff ? 'sunken' : tint];
  const frame = { fill: colors.page, stroke: colors.outerWall, strokeWidth: 2.5 };
  return (
    <View aria-hidden className="h-[196px] w-full">
      <Svg width="100%" height="100%" viewBox="0 0 320 196">
        <Path
          d={LINKS}
          fill="none"
          stroke={colors[isInTouch ? 'accent' : 'dashed']}
          strokeWidth={isInTouch ? 3 : 2}
          strokeLinecap="round"
          strokeDasharray={isInTouch ? undefined : [3, 6]}
        />
        <Circle cx={160} cy={40} r={38} fill={disc} opacity={0.3} />
        <Circle cx={160} cy={40} r={29} fill={disc} />
        <Path d={icon} transform="translate(143.2 23.2) scale(1.4)" fill={colors[isOff ? 'quiet' : 'onAccent']} />

        <Rect x={24} y={73} width={66} height={120} rx={13} {...frame} />
        <Rect x={48} y={79} width={18} height={5} rx={2.5} fill={colors.outerWall} />
        <PropertyThumbnail view={view} x={30} y={90} width={54} height={92} />

        <Rect x={164} y={89} width={136} height={104} rx={12} {...frame} />
        {[0, 1, 2, 3].map((row) => (
          <Rect
            key={row}
            x={174}
            y={103 + row * 11}
            width={24}
            height={5}
            rx={2.5}
            fill={colors[row === 0 ? 'accent' : 'hairline']}
          />
        ))}
        <PropertyThumbnail view={view} x={206} y={97} width={86} height={88} />
      </Svg>
    </View>
  );
});
