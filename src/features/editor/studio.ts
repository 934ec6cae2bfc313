import { useState } from 'react';
import { z } from 'zod';

import { applyOrExplain } from '@/components/feedback/use-edit';
import { showToast } from '@/components/ui/toast';
import { createEditor, type Editor } from '@/domain/editor/editor';
import { DRAWN_KINDS } from '@/domain/editor/shapes';
import { draftOf, type EditorState } from '@/domain/editor/state';
import type { WorkbenchOptions } from '@/domain/editor/workbench';
import { haptics } from '@/lib/haptics';
import { i18n } from '@/lib/i18n';
import { type KeyValueStorage, readJson, writeCache } from '@/lib/storage';
import type { Records } from '@/stores/records/records';

import { shapeName } from './words';

const DRAWING_KEY = 'editor/drawing';

const drawingSchema = z.object({
  drafts: z.partialRecord(z.enum(DRAWN_KINDS), z.array(z.object({ x: z.number(), y: z.number() }))),
  underWay: z.object({ tool: z.enum(DRAWN_KINDS), floorId: z.string() }).optional(),
});

/** An editor, with the records that it works on. */
export type Studio = Editor & Pick<Records, 'view'>;

type StudioOptions = Pick<WorkbenchOptions, 'newId' | 'restingTool' | 'start'> & {
  records: Records;
  /** Where an unfinished drawing waits for the next visit. */
  storage?: KeyValueStorage;
};

function keepDrawing(storage: KeyValueStorage, state: EditorState): void {
  const { drafts, tool, floorId } = state;
  writeCache(storage, DRAWING_KEY, { drafts, underWay: draftOf(state).length > 0 ? { tool, floorId } : undefined });
}

function createStudio({ records, storage, start, ...options }: StudioOptions): Studio {
  const view = records.view.getState;
  const { drafts = {}, underWay } = (storage && readJson(storage, DRAWING_KEY, drawingSchema)) ?? {};
  const resumes = start.tool !== 'device' && view().floors.some(({ id }) => id === underWay?.floorId);
  const editor = createEditor({
    ...options,
    view,
    start: { ...start, drafts, ...(resumes && underWay) },
    apply: (changes) => applyOrExplain(records, changes),
    onRemove: (shape) => {
      const name = shapeName(view(), shape);
      const message = i18n.t(shape.kind === 'device' ? 'editor.takenOff' : 'editor.deleted', { name });
      return (restore) => showToast({ message, action: { label: i18n.t('common.undo'), onPress: restore } });
    },
  });
  editor.state.subscribe((state, before) => {
    if (state.fault && !before.fault) haptics.error();
    else if (state.doomed && !before.doomed) haptics.press();
    else if (state.cursor ? state.cursor !== before.cursor : state.drafts !== before.drafts) {
      // A device glides, where everything else snaps.
      if (state.selected?.kind !== 'device') haptics.tick();
    }
    if (storage && !state.cursor) keepDrawing(storage, state);
  });
  return { ...editor, view: records.view };
}

/** The options count only at the first render. */
export function useStudio(options: StudioOptions): Studio {
  return useState(() => createStudio(options))[0];
}
