import type { Unsubscribe } from '@/lib/emitter';

/** Whether the app is in the foreground. */
export type AppActivity = {
  isActive(): boolean;
  subscribe(listener: (active: boolean) => void): Unsubscribe;
};
