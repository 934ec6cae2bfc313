import type { Notifier } from '@/services/notifier';

import { createSwitches, expose } from '../../switches';

const KEPT = 20;

type Raised = { id: string; title: string; body: string; when: string };

/** `allows` is the owner's answer to the system's question. */
export const notifierSwitches = expose(
  'notifier',
  createSwitches('notifier', { allows: true, timesAsked: 0, raised: [] as Raised[] }),
);

/** Records what a phone would show. */
export function standInNotifier(): Notifier {
  const { getState, setState } = notifierSwitches;
  return {
    askPermission: async () => setState(({ timesAsked }) => ({ timesAsked: timesAsked + 1 })),
    schedule: async (title, body, when) => {
      const { allows, timesAsked, raised } = getState();
      if (!allows || timesAsked === 0) return null;
      const id = crypto.randomUUID();
      setState({ raised: [{ id, title, body, when: when.toISOString() }, ...raised].slice(0, KEPT) });
      return id;
    },
    cancel: async (id) => setState(({ raised }) => ({ raised: raised.filter((each) => each.id !== id) })),
  };
}
