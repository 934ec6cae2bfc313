import { createEditor } from '@/domain/editor/editor';
import { draftOf } from '@/domain/editor/state';
import { polygonArea } from '@/domain/geometry';
import { RefusedEdit } from '@/domain/records/change';
import { createMemoryStorage } from '@/lib/storage';
import { createRecords } from '@/stores/records/records';

import { homeRecords } from '../plan/homes';

/** An editor over real records, worked by gestures in metres at 40 points a metre. */
export function openDesk(home, options = {}) {
  let count = 0;
  const newId = () => `id-${++count}`;
  const records = createRecords({ storage: createMemoryStorage(), newId });
  records.apply(homeRecords(home));
  const view = records.view.getState;
  const refusals = [];
  function apply(changes) {
    try {
      return records.apply(changes);
    } catch (error) {
      if (!(error instanceof RefusedEdit)) throw error;
      refusals.push(error.reason);
      return null;
    }
  }
  const editor = createEditor({ view, apply, newId, restingTool: 'select', start: { floorId: 'Ground' }, ...options });
  const { finger } = editor;
  const at = ([x, y]) => ({ point: { x, y }, scale: 40 });
  function gesture(point, meanwhile = () => {}) {
    finger.press(at(point));
    meanwhile();
    finger.release();
  }
  return {
    ...editor,
    view,
    records,
    refusals,
    at,
    now: editor.state.getState,
    draft: () => draftOf(editor.state.getState()),
    polygon: (id) => view().areaById.get(id).polygon,
    area: (id) => polygonArea(view().areaById.get(id).polygon),
    tap: (...points) => points.forEach((point) => gesture(point)),
    drag: (from, to) => gesture(from, () => finger.move(at(to))),
    longPress: (point) => gesture(point, finger.hold),
  };
}
