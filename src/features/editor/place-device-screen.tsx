import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { FloorSelector } from '@/components/plan/floor-selector';
import { useShownFloor } from '@/components/plan/use-shown-floor';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { placeInArea } from '@/domain/editor/locate';
import { containsPoint } from '@/domain/geometry';
import type { Area } from '@/domain/plan/scene';
import { areaOf } from '@/domain/records/home-view';
import { type ScreenProps, showTab } from '@/lib/navigation';
import { useDevice, useHome } from '@/stores/hooks';

import { DrawingBoard } from './board/drawing-board';
import { useBoard } from './board/use-board';
import { useFraming } from './board/use-framing';
import { CarriedDevice } from './parts/carried-device';
import { Dock, ViewButtons } from './parts/dock';
import { HintCard } from './parts/hint-card';
import { AreaPicker } from './sheets/area-picker';
import { useStudio } from './studio';

const GARDEN_KINDS = ['irrigation', 'mower', 'spa'];

export function PlaceDeviceScreen({ navigation, route }: ScreenProps<'PlaceDevice'>): ReactElement | null {
  const { t } = useTranslation();
  const { deviceId } = route.params;
  const { records, newId } = useHome();
  const saved = useDevice(deviceId);
  const [first] = useState(saved);
  const [shownFloor] = useShownFloor();
  const studio = useStudio({
    records,
    newId,
    restingTool: 'place',
    start: { floorId: first?.floorId ?? shownFloor?.id ?? '', selected: { kind: 'device', id: deviceId } },
  });
  const board = useBoard(studio);
  const { view, scene, state } = board;
  const isOutdoors = first?.position
    ? !containsPoint(scene.outline, first.position)
    : GARDEN_KINDS.includes(first?.kind ?? '');
  const { camera, toggle } = useFraming(scene, isOutdoors ? 'property' : 'house');
  const [surface, setSurface] = useState<View | null>(null);
  const device = saved && view.deviceById.get(deviceId);
  useEffect(() => {
    if (!saved) navigation.goBack();
  }, [saved, navigation]);
  if (!device) return null;

  const floor = view.floors.find(({ id }) => id === device.floorId);
  const area = areaOf(view, device);
  const isHere = board.subject !== undefined;

  function placeIn(picked: Area): void {
    const place = placeInArea(view, picked);
    if (!place || !studio.commit([{ type: 'device', id: deviceId, fields: place }])) return;
    studio.showFloor(place.floorId);
    camera.reveal(place.position);
  }

  return (
    <Screen
      title={t('editor.place.title')}
      subtitle={device.name}
      actions={<AreaPicker view={view} value={area} onPick={placeIn} />}
    >
      <DrawingBoard ref={setSurface} studio={studio} board={board} camera={camera} />
      <Dock>
        <ViewButtons onFit={toggle}>
          <FloorSelector floors={view.floors} value={state.floorId} onChange={studio.showFloor} />
        </ViewButtons>
        <HintCard
          title={isHere ? [area?.name, floor?.name].filter(Boolean).join(' · ') : t('editor.place.where')}
          hint={t(isHere ? 'editor.hints.placed' : 'editor.hints.place')}
          leading={<CarriedDevice deviceId={deviceId} finger={studio.finger} camera={camera} surface={surface} />}
        />
        <Button
          tone={saved.position ? 'accent' : 'raised'}
          label={t(saved.position ? 'common.done' : 'editor.place.later')}
          onPress={() =>
            first?.position
              ? navigation.goBack()
              : showTab(navigation, 'Plan', saved.position ? { deviceId } : undefined)
          }
        />
      </Dock>
    </Screen>
  );
}
