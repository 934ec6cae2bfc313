import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { useAddDevice } from '@/components/devices/use-add-device';
import type { PlanCamera } from '@/components/plan/use-plan-camera';
import { Button } from '@/components/ui/button';
import { boundsOf, grownBounds } from '@/domain/geometry';
import type { Area } from '@/domain/plan/scene';

import type { Board } from '../board/use-board';
import { AreaPicker } from '../sheets/area-picker';
import type { Studio } from '../studio';
import { metres, shapeName, sizeOf } from '../words';
import { CarriedDevice } from './carried-device';
import { DeviceTray } from './device-tray';
import { HintCard } from './hint-card';
import { hintFor } from './hints';
import { ShapeActions } from './shape-actions';

/** Metres shown around an area that was picked by its name. */
const SURROUNDINGS = 3;

type ToolCardProps = { studio: Studio; board: Board; camera: PlanCamera; surface: View | null; onRename: () => void };

/** Says what is in hand and what to do with it. */
export function ToolCard({ studio, board, camera, surface, onRename }: ToolCardProps): ReactElement {
  const { t } = useTranslation();
  const addDevice = useAddDevice();
  const { subject, view } = board;
  const { tool, selected, fault, cursor } = board.state;
  // As saved, so that a device stays in the tray for as long as it is being dragged out of it.
  const waiting = tool === 'device' ? studio.view.getState().devices.filter(({ position }) => !position) : [];
  const held = waiting.find(({ id }) => id === selected?.id);
  const tray = waiting.length > Number(held !== undefined) && (
    <DeviceTray
      waiting={waiting}
      heldId={held?.id}
      onPick={(id) => studio.pickTool('device', { kind: 'device', id })}
    />
  );
  if (held) {
    const disc = <CarriedDevice deviceId={held.id} finger={studio.finger} camera={camera} surface={surface} />;
    return (
      <HintCard title={held.name} hint={t('editor.hints.place')} leading={disc}>
        {tray}
      </HintCard>
    );
  }

  function select(area: Area): void {
    if ('floorId' in area) studio.showFloor(area.floorId);
    studio.pickTool('select', { kind: 'floorId' in area ? 'room' : 'zone', id: area.id });
    camera.fit(grownBounds(boundsOf(area.polygon), SURROUNDINGS));
  }
  function actions(): ReactElement {
    if (tool === 'select' && !subject) return <AreaPicker view={view} tone="sunken" onPick={select} />;
    if (tool === 'device' && view.devices.length === 0) {
      return <Button size="small" label={t('common.add')} onPress={addDevice} />;
    }
    return <ShapeActions studio={studio} board={board} onRename={onRename} />;
  }

  const idleTitle = t(
    tool === 'select' || tool === 'reshape' || tool === 'place' ? 'editor.title' : `editor.shapes.${tool}`,
  );
  const size =
    subject && (subject.radius === undefined ? sizeOf(subject.kind, subject.points) : metres(subject.radius));
  return (
    <HintCard
      title={subject ? shapeName(view, subject) : idleTitle}
      size={fault && (board.isDrawing || cursor) ? null : size}
      hint={hintFor(board)}
      fault={fault}
      actions={actions()}
    >
      {tray}
    </HintCard>
  );
}
