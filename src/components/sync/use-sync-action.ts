import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showToast } from '../ui/toast';
import { syncErrorMessage } from './words';

/** A call that the owner asked for. Offline it fails at once and says why, rather than running later by surprise. */
export function useSyncAction<Result, Input = void>(
  action: (input: Input) => Promise<Result>,
  onSuccess?: (result: Result) => unknown,
): UseMutationResult<Result, Error, Input> {
  return useMutation({
    mutationFn: action,
    networkMode: 'always',
    onSuccess,
    onError: (error) => showToast({ message: syncErrorMessage(error), isError: true }),
  });
}
