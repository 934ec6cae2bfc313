import type { Point } from '@domaplan/records';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { DeviceGlyph } from '@/components/devices/device-glyph';
import type { PlanCamera } from '@/components/plan/use-plan-camera';
import type { Finger } from '@/domain/editor/finger';

import { touchAt } from '../board/use-finger-gesture';

/** A drag that ends this close to the card's height has not reached the plan. */
const CARD_REACH = 36;

type CarriedDeviceProps = { deviceId: string; finger: Finger; camera: PlanCamera; surface: View | null };

function carrying({ deviceId, finger, camera, surface }: CarriedDeviceProps): PanGesture {
  // Changed in place, since each callback is compiled with its own copy of the variable.
  const origin: Point = { x: 0, y: 0 };
  return Gesture.Pan()
    .runOnJS(true)
    .onBegin(() => surface?.measureInWindow((x, y) => Object.assign(origin, { x, y })))
    .onStart(() => finger.bring(deviceId))
    .onUpdate(({ absoluteX, absoluteY }) =>
      finger.move(touchAt(camera, { x: absoluteX - origin.x, y: absoluteY - origin.y })),
    )
    .onEnd(({ translationY }, isLifted) =>
      isLifted && translationY < -CARD_REACH ? finger.release() : finger.cancel(),
    );
}

/** A device's disc, to be dragged from its card onto the board. */
export function CarriedDevice({ deviceId, finger, camera, surface }: CarriedDeviceProps): ReactElement {
  const gesture = useMemo(() => carrying({ deviceId, finger, camera, surface }), [deviceId, finger, camera, surface]);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} testID="carried-device" className="rounded-full border-2 border-accent p-0.5">
        <DeviceGlyph deviceId={deviceId} />
      </View>
    </GestureDetector>
  );
}
