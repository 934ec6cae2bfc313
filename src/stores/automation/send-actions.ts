import { isControl } from '@/domain/devices/capabilities';
import type { Action } from '@/domain/scenarios/scenario';
import { DriverFailure } from '@/services/driver-failure';

import type { Commands } from '../devices/commands';

export type FailedAction = { deviceId: string; control: string; failure: DriverFailure };

async function send(commands: Commands, { deviceId, control, value }: Action): Promise<DriverFailure | null> {
  if (!isControl(control)) return new DriverFailure('refused');
  const result = await commands.send(deviceId, control, value, 'scenario');
  return result.outcome === 'failed' ? result.failure : null;
}

/** Starts the actions in order. Each waits only for earlier ones of its own device, so a dead one holds up no other. */
export async function sendActions(commands: Commands, actions: readonly Action[]): Promise<FailedAction[]> {
  const latestByDevice = new Map<string, Promise<DriverFailure | null>>();
  const results = actions.map(async (action): Promise<FailedAction[]> => {
    const { deviceId, control } = action;
    const sending = Promise.resolve(latestByDevice.get(deviceId)).then((earlier) =>
      // A device that refused one value is still there to take the next.
      earlier && earlier.code !== 'refused' ? earlier : send(commands, action),
    );
    latestByDevice.set(deviceId, sending);
    const failure = await sending;
    return failure ? [{ deviceId, control, failure }] : [];
  });
  return (await Promise.all(results)).flat();
}
