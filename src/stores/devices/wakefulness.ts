import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import type { AppActivity } from '@/services/app-activity';

const BACKGROUND_GRACE_MS = 30_000;

/** Whether devices are listened to: in the foreground, briefly after it, and while something holds the app awake. */
export type Wakefulness = {
  isAwake(): boolean;
  subscribe(listener: (awake: boolean) => void): Unsubscribe;
  /** Ends an expired grace period. Android pauses timers in the background, but keeps delivering device events. */
  checkGracePeriod(): void;
  /** Calls `listener` when timers may stop and the process may be killed, so that deferred writes happen now. */
  onSuspend(listener: () => void): Unsubscribe;
  /** For work without a screen, such as a widget's press or the car. Returns the release. */
  hold(): Unsubscribe;
};

export function createWakefulness(activity: AppActivity): Wakefulness {
  const changed = createEmitter<boolean>();
  const suspensions = createEmitter();
  const holds = new Set<symbol>();
  let leftAt = activity.isActive() ? null : -Infinity;
  let awake = leftAt === null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function update(): void {
    const next = holds.size > 0 || leftAt === null || Date.now() - leftAt < BACKGROUND_GRACE_MS;
    if (next === awake) return;
    awake = next;
    changed.emit(awake);
    if (!awake) suspensions.emit();
  }

  activity.subscribe((active) => {
    clearTimeout(timer);
    // A suspended app runs no timers: it learns only now that it slept, and that its sockets are dead.
    update();
    leftAt = active ? null : Date.now();
    if (!active) timer = setTimeout(update, BACKGROUND_GRACE_MS + 100);
    update();
    if (!active) suspensions.emit();
  });

  return {
    isAwake: () => awake,
    subscribe: changed.subscribe,
    checkGracePeriod: update,
    onSuspend: suspensions.subscribe,
    hold: () => {
      const hold = Symbol('hold');
      holds.add(hold);
      update();
      return () => {
        holds.delete(hold);
        update();
        suspensions.emit();
      };
    },
  };
}
