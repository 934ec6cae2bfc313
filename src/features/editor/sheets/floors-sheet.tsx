import type { Floor } from '@domaplan/records';
import { mdiHomeOutline, mdiVectorPolygon } from '@mdi/js';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { outlineShape, type ShapeRef } from '@/domain/editor/shapes';

import type { Board } from '../board/use-board';
import { AddFloorButtons, FloorList } from '../parts/floor-list';
import type { Studio } from '../studio';
import { FloorSheet } from './floor-sheet';

type FloorsSheetProps = {
  studio: Studio;
  board: Board;
  visible: boolean;
  onReshape: (outline: ShapeRef) => void;
  onClose: () => void;
};

/** Chooses, adds and edits floors, and leads to the outlines of the house and the land. */
export function FloorsSheet({
  studio,
  board: { view, state },
  visible,
  onReshape,
  onClose,
}: FloorsSheetProps): ReactElement {
  const { t } = useTranslation();
  const [edited, setEdited] = useState<Floor | null>(null);
  const { floors } = view;
  const shown = floors.find(({ id }) => id === state.floorId);
  const closingThen =
    <Args extends unknown[]>(act: (...args: Args) => void) =>
    (...args: Args): void => {
      onClose();
      act(...args);
    };
  const outlineRow = ({ kind, id }: ShapeRef, icon: string): ReactElement => (
    <Row
      icon={icon}
      label={t(`editor.shapes.${kind}`)}
      onPress={closingThen(() => onReshape({ kind, id }))}
      className="min-h-14 px-1"
    />
  );
  return (
    <>
      <Sheet visible={visible} title={t('editor.floors.title')} onClose={onClose}>
        <FloorList
          floors={floors}
          shownId={state.floorId}
          onShow={closingThen(({ id }) => studio.showFloor(id))}
          onEdit={closingThen(setEdited)}
        />
        <AddFloorButtons floors={floors} onAdd={closingThen(studio.floors.add)} />
        <View className="border-t border-hairline pt-2">
          {outlineRow(outlineShape(view, shown), mdiHomeOutline)}
          {outlineRow({ kind: 'land', id: view.property?.id ?? '' }, mdiVectorPolygon)}
        </View>
      </Sheet>
      <FloorSheet studio={studio} floor={edited} onClose={() => setEdited(null)} />
    </>
  );
}
