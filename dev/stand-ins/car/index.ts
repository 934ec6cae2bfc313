import { createStore } from 'zustand/vanilla';

import { createEmitter } from '@/lib/emitter';
import type { CarPrompt, CarScreen, CarView } from '@/services/car-screen';

type HeadUnit = { connected: boolean; view?: CarView; prompt?: CarPrompt & { answer(agreed: boolean): void } };

export const headUnit = createStore<HeadUnit>(() => ({ connected: false }));
export const carPresses = createEmitter<string>();

export function standInCarScreen(): CarScreen {
  return {
    maxItems: 6,
    onPress: carPresses.subscribe,
    show: (view) => headUnit.setState({ view }),
    onConnection: (listener) =>
      headUnit.subscribe(({ connected, prompt }, previous) => {
        if (connected === previous.connected) return;
        prompt?.answer(false);
        listener(connected);
      }),
    prompt: (prompt) =>
      new Promise((resolve) => {
        headUnit.getState().prompt?.answer(false);
        const answer = (agreed: boolean): void => {
          headUnit.setState({ prompt: undefined });
          resolve(agreed);
        };
        headUnit.setState({ prompt: { ...prompt, answer } });
      }),
  };
}
