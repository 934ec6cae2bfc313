import type { Floor } from '@domaplan/records';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/button';

import type { Board } from '../board/use-board';
import { AddFloorButtons, FloorList } from '../parts/floor-list';
import { Hint } from '../parts/hint-card';
import { hintFor } from '../parts/hints';
import { ShapeActions } from '../parts/shape-actions';
import { FloorSheet } from '../sheets/floor-sheet';
import type { Studio } from '../studio';

export function FloorsPanel({
  studio,
  board,
  onDone,
}: {
  studio: Studio;
  board: Board;
  onDone: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [edited, setEdited] = useState<Floor | null>(null);
  const { floors } = board.view;
  const { floorId, tool, fault } = board.state;

  function show({ id }: Floor): void {
    studio.showFloor(id);
    studio.pickTool('reshape', { kind: 'outline', id });
  }

  return (
    <>
      {(board.subject !== undefined || tool === 'outline') && (
        <View className="min-h-11 flex-row items-center gap-2">
          <View className="flex-1">
            <Hint hint={hintFor(board)} fault={fault} />
          </View>
          <ShapeActions studio={studio} board={board} />
        </View>
      )}
      <ScrollView className="max-h-[196px]">
        <FloorList floors={floors} shownId={floorId} onShow={show} onEdit={setEdited} />
      </ScrollView>
      <AddFloorButtons floors={floors} onAdd={studio.floors.add} />
      <Button label={t('editor.setup.create')} onPress={() => studio.finish() && onDone()} />
      <FloorSheet studio={studio} floor={edited} onClose={() => setEdited(null)} />
    </>
  );
}
