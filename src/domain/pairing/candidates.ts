import type { Device } from '@domaplan/records';

/** As much of a device that a driver found as tells whether the plan has it. */
type Identity = { handle: string; fingerprint: string; incompatible?: unknown };

/** `waiting` is on the plan, but this phone has no link to it. */
export type Candidate<Found> =
  | { found: Found; standing: 'new' | 'incompatible'; device?: undefined }
  | { found: Found; standing: 'added' | 'waiting'; device: Device };

/** Compares what one connection lists with the plan. `handleOf` gives a device's handle on that connection. */
export function candidatesAmong<Found extends Identity>(
  listed: readonly Found[],
  devices: readonly Device[],
  handleOf: (deviceId: string) => string | undefined,
): Candidate<Found>[] {
  const handles = new Set(listed.map(({ handle }) => handle));
  const linked = new Map<string, Device>();
  const waiting = new Map<string | null, Device>();
  for (const device of devices) {
    const handle = handleOf(device.id);
    if (handle !== undefined && handles.has(handle)) linked.set(handle, device);
    else waiting.set(device.fingerprint, device);
  }
  return listed.map((found) => {
    const added = linked.get(found.handle);
    if (added) return { found, standing: 'added', device: added };
    if (found.incompatible) return { found, standing: 'incompatible' };
    const device = waiting.get(found.fingerprint);
    waiting.delete(found.fingerprint);
    return device ? { found, standing: 'waiting', device } : { found, standing: 'new' };
  });
}
