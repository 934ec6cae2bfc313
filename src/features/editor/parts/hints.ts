import { isDrawnKind } from '@/domain/editor/shapes';
import { i18n } from '@/lib/i18n';

import type { Board } from '../board/use-board';

/** What to do next. */
export function hintFor({ state: { tool, corner, doomed }, subject, view }: Board): string {
  const { t } = i18n;
  if (doomed) return t('editor.hints.release');
  if (isDrawnKind(tool)) {
    const count = subject?.points.length ?? 0;
    if (tool === 'fence') return t(count < 2 ? 'editor.hints.fenceStart' : 'editor.hints.fenceEnd');
    return t(count === 0 ? 'editor.hints.start' : count < 3 ? 'editor.hints.next' : 'editor.hints.close');
  }
  if (!subject) {
    if (tool === 'device') return t(view.devices.length > 0 ? 'editor.hints.devices' : 'editor.hints.noDevices');
    return t(tool === 'tree' ? 'editor.hints.plant' : 'editor.hints.select');
  }
  const { kind } = subject;
  if (corner) return t('editor.hints.corner');
  return t(kind === 'tree' || kind === 'fence' || kind === 'device' ? `editor.hints.${kind}` : 'editor.hints.walls');
}
