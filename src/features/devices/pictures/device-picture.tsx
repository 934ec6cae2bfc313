import { Canvas, ColorMatrix, Group, Paint } from '@shopify/react-native-skia';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useIsWatched } from '@/components/cameras/use-is-watched';
import { kindOf } from '@/components/devices/kinds';
import type { Described } from '@/components/devices/use-described';
import { SCENE_COLORS } from '@/lib/theme/devices-colors';
import { useColors, useScheme } from '@/lib/theme/use-theme';

import { CameraScene } from './camera-scene';
import { EnergyScene } from './energy-scene';
import { LampScene } from './lamp-scene';
import { MowerScene } from './mower-scene';
import { PlugScene } from './plug-scene';
import { type SceneProps, STAGE } from './scene';
import { DiscScene, SensorScene } from './sensor-scene';
import { ShutterScene } from './shutter-scene';
import { SpaScene } from './spa-scene';
import { WateringScene } from './watering-scene';

const SCENES: Record<ReturnType<typeof kindOf>['kind'], (props: SceneProps) => ReactElement> = {
  light: LampScene,
  // One that takes a target has the dial in place of a picture.
  thermostat: DiscScene,
  shutter: ShutterScene,
  plug: PlugScene,
  sensor: SensorScene,
  camera: CameraScene,
  irrigation: WateringScene,
  mower: MowerScene,
  spa: SpaScene,
  energyMonitor: EnergyScene,
  generic: DiscScene,
};

const LUMINANCE = [0.21, 0.72, 0.07, 0, 0];
const FADED_GREY = [...LUMINANCE, ...LUMINANCE, ...LUMINANCE, 0, 0, 0, 0.6, 0];

/** The scene of a device's kind, in its present state: grey and dashed while it is out of reach. */
export function DevicePicture({ described, children }: { described: Described; children?: ReactNode }): ReactElement {
  const colors = useColors();
  const paint = SCENE_COLORS[useScheme()];
  const isWatched = useIsWatched();
  const isMotionReduced = useReducedMotion();
  const [width, setWidth] = useState(0);
  const isAway = described.live.status !== 'online';
  const Scene = SCENES[kindOf(described.device).kind];
  const grey = (
    <Paint>
      <ColorMatrix matrix={FADED_GREY} />
    </Paint>
  );
  return (
    <View
      testID="device-picture"
      className="overflow-hidden rounded-3xl bg-page"
      style={styles.frame}
      onLayout={({ nativeEvent }) => setWidth((known) => nativeEvent.layout.width || known)}
    >
      <View aria-hidden className="pointer-events-none absolute inset-0">
        <Canvas style={styles.canvas}>
          <Group transform={[{ scale: width / STAGE.width }]} layer={isAway ? grey : undefined}>
            <Scene {...described} paint={paint} colors={colors} mayMove={isWatched && !isMotionReduced} />
          </Group>
        </Canvas>
      </View>
      {isAway && (
        <View className="absolute inset-0 rounded-3xl border" style={[styles.dashed, { borderColor: colors.dashed }]} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: STAGE.width / STAGE.height },
  canvas: { flex: 1 },
  dashed: { borderStyle: 'dashed' },
});
