import {
  mdiCheck,
  mdiClose,
  mdiDraw,
  mdiMapMarkerOffOutline,
  mdiMinus,
  mdiMinusCircleOutline,
  mdiPencilOutline,
  mdiPlus,
  mdiTrashCanOutline,
} from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoundButton } from '@/components/ui/round-button';
import { isDrawnKind, removal, TREE_RADIUS } from '@/domain/editor/shapes';

import type { Board } from '../board/use-board';
import type { Studio } from '../studio';

type ShapeActionsProps = { studio: Studio; board: Board; onRename?: () => void };

/** The buttons for the drawing under way, or for what is selected. */
export function ShapeActions({ studio, board, onRename }: ShapeActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const { subject, state } = board;
  if (!subject || state.doomed) return null;
  if (board.isDrawing) {
    return (
      <>
        <RoundButton icon={mdiClose} tone="sunken" label={t('editor.discard')} onPress={studio.discardDrawing} />
        <RoundButton icon={mdiCheck} tone="accent" label={t('editor.finish')} onPress={studio.finish} />
      </>
    );
  }
  if (state.corner) {
    return (
      <RoundButton
        icon={mdiMinusCircleOutline}
        tone="danger"
        label={t('editor.removeCorner')}
        onPress={studio.removeCorner}
      />
    );
  }
  const { kind, radius } = subject;
  if (isDrawnKind(kind) && !removal(subject)) {
    return (
      <RoundButton icon={mdiDraw} tone="sunken" label={t('editor.redraw')} onPress={() => studio.pickTool(kind)} />
    );
  }
  const resizeButton = (to: number, icon: string, label: string): ReactElement => (
    <RoundButton
      icon={icon}
      tone="sunken"
      label={label}
      disabled={to < TREE_RADIUS.min || to > TREE_RADIUS.max}
      onPress={() => studio.reshape([{ ...subject, radius: to }])}
    />
  );
  return (
    <>
      {radius !== undefined && resizeButton(radius - TREE_RADIUS.step, mdiMinus, t('editor.smaller'))}
      {radius !== undefined && resizeButton(radius + TREE_RADIUS.step, mdiPlus, t('editor.larger'))}
      {onRename && (kind === 'room' || kind === 'zone') && (
        <RoundButton
          icon={mdiPencilOutline}
          tone="sunken"
          label={t(kind === 'room' ? 'common.rename' : 'common.edit')}
          onPress={onRename}
        />
      )}
      <RoundButton
        icon={kind === 'device' ? mdiMapMarkerOffOutline : mdiTrashCanOutline}
        tone="danger"
        label={t(kind === 'device' ? 'editor.takeOff' : 'common.delete')}
        onPress={() => studio.remove(subject)}
      />
    </>
  );
}
