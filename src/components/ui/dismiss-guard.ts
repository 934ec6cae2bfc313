import { createContext, use, useEffect, useId } from 'react';

/** The ids of the enclosing sheet's forms that have unsaved changes. */
export const DirtyFormIdsContext = createContext<Set<string> | null>(null);

/** While `isDirty`, the enclosing sheet asks for confirmation before the user dismisses it. */
export function useDismissGuard(isDirty: boolean): void {
  const dirtyFormIds = use(DirtyFormIdsContext);
  const formId = useId();
  useEffect(() => {
    if (!isDirty) return;
    dirtyFormIds?.add(formId);
    return () => void dirtyFormIds?.delete(formId);
  }, [dirtyFormIds, formId, isDirty]);
}
