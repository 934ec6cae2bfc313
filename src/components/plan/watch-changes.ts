import type { Unsubscribe } from '@/lib/emitter';
import type { DeviceStates } from '@/stores/devices/device-states';

/** The minimum time between two redraws that state changes cause. */
const THROTTLE_MS = 100;

/**
 * Passes changed device ids to `draw` on the next frame. After `draw` returns true, further changes are batched for
 * `THROTTLE_MS`, so that a scenario or a reconnected hub costs two redraws.
 */
export function watchChanges(
  states: Pick<DeviceStates, 'subscribeAll'>,
  draw: (changedIds: readonly string[]) => boolean,
): Unsubscribe {
  const pendingIds = new Set<string>();
  let frameRequest: number | undefined;
  let throttleTimer: ReturnType<typeof setTimeout> | undefined;

  function flushChanges(): void {
    const changedIds = [...pendingIds];
    pendingIds.clear();
    frameRequest = undefined;
    if (draw(changedIds)) throttleTimer = setTimeout(endThrottle, THROTTLE_MS);
  }

  function requestFlush(): void {
    if (throttleTimer === undefined) frameRequest ??= requestAnimationFrame(flushChanges);
  }

  function endThrottle(): void {
    throttleTimer = undefined;
    if (pendingIds.size > 0) requestFlush();
  }

  const unsubscribe = states.subscribeAll((deviceId) => {
    pendingIds.add(deviceId);
    requestFlush();
  });
  return () => {
    unsubscribe();
    clearTimeout(throttleTimer);
    if (frameRequest !== undefined) cancelAnimationFrame(frameRequest);
  };
}
