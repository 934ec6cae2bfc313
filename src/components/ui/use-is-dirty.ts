import { type AnyFormApi, useStore } from '@tanstack/react-form';

/** Unlike the form's own `isDirty`, this is false again once an edit is reverted. */
export function useIsDirty(form: AnyFormApi): boolean {
  return useStore(form.store, (state) => !state.isDefaultValue);
}
