import { createContext, use } from 'react';

import type { Goal, Step } from './steps';

export type Flow = {
  goal: Goal;
  open(step: Step): void;
  /** For a step that Back must not return to. */
  replace(step: Step): void;
  back(): void;
  exit(): void;
};

export const FlowContext = createContext<Flow | null>(null);

export function useFlow(): Flow {
  const flow = use(FlowContext);
  if (!flow) throw new Error('FlowContext is missing.');
  return flow;
}
