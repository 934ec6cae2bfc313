import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { withAlpha } from '@/lib/theme/palette';
import { useColors } from '@/lib/theme/use-theme';

import type { DeviceDescription } from './kinds';

type DeviceSurfaceProps = Pick<ViewProps, 'className' | 'children' | 'testID'> & { description: DeviceDescription };

/** The ground of a card or favorite: washed in the tint while active, and dashed while out of reach. */
export function DeviceSurface({ description, className, children, testID }: DeviceSurfaceProps): ReactElement {
  const { look, active, tint } = description;
  const colors = useColors();
  const isAway = look === 'offline' || look === 'unlinked';
  return (
    <View
      testID={testID}
      className={twMerge('overflow-hidden rounded-2xl border', isAway ? 'bg-page' : 'bg-card', className)}
      style={{
        borderStyle: isAway ? 'dashed' : 'solid',
        borderColor: colors[isAway ? 'dashed' : look === 'alarm' ? 'alarm' : 'hairline'],
      }}
    >
      {active && (
        <LinearGradient
          colors={[withAlpha(colors[tint], 0.2), withAlpha(colors[tint], 0.02)]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}
