import type { Unsubscribe } from '@/lib/emitter';
import type { DeviceStates } from '@/stores/devices/device-states';

/** A tenth of a second. In frames, so that a phone which is slow to draw is not kept drawing. */
const HOLD_FRAMES = 6;

/**
 * Shows a change at once, and holds those that follow it closely, so that a scenario or a hub that comes back costs two
 * frames. `show` says whether there was anything to draw.
 */
export function watchChanges(
  states: Pick<DeviceStates, 'subscribeAll'>,
  show: (changedIds: readonly string[]) => boolean,
): Unsubscribe {
  const held = new Set<string>();
  let request: number | undefined;

  function showAfter(frames: number): void {
    request = requestAnimationFrame(() => {
      if (frames > 1) return showAfter(frames - 1);
      const changedIds = [...held];
      held.clear();
      request = undefined;
      if (changedIds.length > 0 && show(changedIds)) showAfter(HOLD_FRAMES);
    });
  }

  const stop = states.subscribeAll((deviceId) => {
    held.add(deviceId);
    if (request === undefined) showAfter(1);
  });
  return () => {
    stop();
    if (request !== undefined) cancelAnimationFrame(request);
  };
}
