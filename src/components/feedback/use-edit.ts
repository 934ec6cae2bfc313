import { useCallback } from 'react';

import { type Change, RefusedEdit } from '@/domain/records/change';
import { useHome } from '@/stores/hooks';
import type { Records } from '@/stores/records/records';

import { showToast } from '../ui/toast';
import { refusalMessage } from './messages';

/** Saves an edit and returns its undo, or says why it was refused and returns null. */
export function applyOrExplain(records: Records, changes: readonly Change[]): Change[] | null {
  try {
    return records.apply(changes);
  } catch (error) {
    if (!(error instanceof RefusedEdit)) throw error;
    showToast({ message: refusalMessage(error.reason), isError: true });
    return null;
  }
}

/** `applyOrExplain` on the home that is showing. */
export function useEdit(): (changes: readonly Change[]) => Change[] | null {
  const { records } = useHome();
  return useCallback((changes) => applyOrExplain(records, changes), [records]);
}
