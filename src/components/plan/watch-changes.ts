import type { Unsubscribe } from '@/lib/emitter';
import type { DeviceStates } from '@/stores/devices/device-states';

const HOLD_MS = 100;

/**
 * Shows a change at once, and holds those that follow it closely, so that a scenario or a hub that comes back costs two
 * frames. `show` says whether there was anything to draw.
 */
export function watchChanges(
  states: Pick<DeviceStates, 'subscribeAll'>,
  show: (changedIds: readonly string[]) => boolean,
): Unsubscribe {
  const held = new Set<string>();
  let hold: ReturnType<typeof setTimeout> | undefined;

  function letGo(): void {
    const changedIds = [...held];
    held.clear();
    hold = changedIds.length > 0 && show(changedIds) ? setTimeout(letGo, HOLD_MS) : undefined;
  }

  const stop = states.subscribeAll((deviceId) => {
    held.add(deviceId);
    hold ??= setTimeout(letGo);
  });
  return () => {
    stop();
    clearTimeout(hold);
  };
}
