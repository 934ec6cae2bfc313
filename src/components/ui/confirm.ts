import { create } from 'zustand';

import { i18n } from '@/lib/i18n';

type Question = { title: string; message: string; action: string; cancel?: string; destructive?: boolean };

type ConfirmState = { question?: Question & { answer: (isConfirmed: boolean) => void } };

export const useConfirmState = create<ConfirmState>(() => ({}));

/** Shows `question` in `ConfirmHost`, and resolves with whether the user confirmed. */
export function confirm(question: Question): Promise<boolean> {
  useConfirmState.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (isConfirmed: boolean): void => {
      useConfirmState.setState({ question: undefined });
      resolve(isConfirmed);
    };
    useConfirmState.setState({ question: { ...question, answer } });
  });
}

/** Resolves with whether the user agreed to discard unsaved changes. */
export function confirmDiscard(): Promise<boolean> {
  const { keep, ...question } = i18n.t('common.discard', { returnObjects: true });
  return confirm({ ...question, cancel: keep, destructive: true });
}
