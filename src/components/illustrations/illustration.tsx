import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { twMerge } from 'tailwind-merge';

import { CamerasDrawing, DevicesDrawing, EnergyDrawing, HubDrawing, WidgetDrawing } from './device-drawings';
import { BackupsDrawing, PlanDrawing } from './plan-drawings';

const DRAWINGS = {
  backups: BackupsDrawing,
  cameras: CamerasDrawing,
  devices: DevicesDrawing,
  energy: EnergyDrawing,
  hub: HubDrawing,
  plan: PlanDrawing,
  widget: WidgetDrawing,
};

export type IllustrationName = keyof typeof DRAWINGS;

/** A decorative preview of what a screen shows once it has content. */
export function Illustration({ name, className }: { name: IllustrationName; className?: string }): ReactElement {
  const Drawing = DRAWINGS[name];
  return (
    <View aria-hidden className={twMerge('h-[184px] w-full', className)}>
      <Svg width="100%" height="100%" viewBox="0 0 280 184">
        <Drawing />
      </Svg>
    </View>
  );
}
