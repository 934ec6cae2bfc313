import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { useColors } from '@/lib/theme/use-theme';

import { Icon } from '../ui/icon';
import { Spinner } from '../ui/spinner';
import type { DeviceDescription } from './kinds';
import { useDescribed } from './use-described';

type GlyphDiscProps = { description: DeviceDescription; size?: number; busy?: boolean };

export function GlyphDisc({ description, size = 44, busy }: GlyphDiscProps): ReactElement {
  const { look, active, icon, tint } = description;
  const colors = useColors();
  const glyph = look === 'alarm' ? 'white' : active ? 'onAccent' : 'quiet';
  const isAway = look === 'offline' || look === 'unlinked';
  return (
    <View
      className={twMerge('items-center justify-center rounded-full', isAway && 'border-[1.5px] border-dashed')}
      style={{
        width: size,
        height: size,
        backgroundColor: active ? colors[tint] : colors.sunken,
        borderColor: colors.dashed,
      }}
    >
      {busy ? <Spinner color={glyph} /> : <Icon path={icon} size={Math.round(size * 0.52)} color={glyph} />}
    </View>
  );
}

/** A device's disc, as its marker looks on the plan. */
export function DeviceGlyph({ deviceId, size }: { deviceId: string; size?: number }): ReactElement | null {
  const described = useDescribed(deviceId);
  return described && <GlyphDisc description={described} size={size} busy={described.look === 'pending'} />;
}
