import type { RecordData, RecordType } from '@domaplan/records';

/**
 * Sets the given fields of a record, and creates it when they are all there; `null` deletes it.
 * Every edit is a list of these, and applying one yields the list that undoes it.
 */
export type Change = { [T in RecordType]: { type: T; id: string; fields: Partial<RecordData<T>> | null } }[RecordType];

export type RefusalReason =
  | 'nameEmpty'
  | 'nameTooLong'
  | 'tooManyDevices'
  | 'tooManyShapes'
  | 'tooManyShapePoints'
  | 'tooManyPoints'
  | 'tooManyRecords'
  | 'tooFar'
  | 'tooLarge'
  | 'newerFormat'
  | 'gone'
  | 'storageFull';

/** An edit that was turned down whole: nothing of it was saved. */
export class RefusedEdit extends Error {
  constructor(
    readonly reason: RefusalReason,
    options?: ErrorOptions,
  ) {
    super(`Edit refused: ${reason}`, options);
    this.name = 'RefusedEdit';
  }
}
