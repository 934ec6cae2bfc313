import type { Unsubscribe } from '@/lib/emitter';

export type Connectivity = {
  /** Calls `listener` when the phone joins a network, changes network type or regains internet access. */
  onReconnect(listener: () => void): Unsubscribe;
};
