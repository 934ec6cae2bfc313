import type { Value } from '@domaplan/records';

import type { Control } from '@/domain/devices/capabilities';
import { invertWish } from '@/domain/devices/inversion';
import { fitWish, isFulfilled, overrides, type Wish } from '@/domain/devices/wish';
import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import { DRIVER_TIMEOUT_MS, DriverFailure, toDriverFailure } from '@/services/driver-failure';

import type { Records } from '../records/records';
import type { Connections } from './connections';
import type { WritableDeviceStates } from './device-states';

/** The least time between two commands for one control, so that a slider cannot flood a device. */
const COMMAND_GAP_MS = 250;

/** Only a failure of the `screen` is announced by the app itself; other callers tell of their own. */
export type CommandOrigin = 'screen' | 'scenario' | 'widget' | 'car';

export type Command = Wish & { deviceId: string; origin: CommandOrigin };

export type CommandResult = { outcome: 'confirmed' | 'superseded' } | { outcome: 'failed'; failure: DriverFailure };

/** The one command path. It owns pending, the 10 s rule and going Offline on a failure. */
export type Commands = {
  /** Never rejects, and settles within 10 s. */
  send(deviceId: string, control: Control, value: Value, origin?: CommandOrigin): Promise<CommandResult>;
  onSent(listener: (command: Command) => void): Unsubscribe;
  onFailed(listener: (command: Command & { failure: DriverFailure }) => void): Unsubscribe;
  dispose(): void;
};

type Pending = {
  command: Command;
  stage: 'waiting' | 'sending' | 'delivered';
  /** An earlier wish may still take effect, so the state at hand proves nothing. */
  followsAnother: boolean;
  startPosition: number | undefined;
  deadline: ReturnType<typeof setTimeout>;
  resolve(result: CommandResult): void;
};

/** Some shutters never say that they are moving: only their position creeps. */
function hasSetOff({ command: { control, value }, startPosition }: Pending, position: number | undefined): boolean {
  const isTravel = control === 'position' || (control === 'move' && value !== 'stop');
  if (!isTravel || position === undefined || startPosition === undefined) return false;
  const target = control === 'position' ? Number(value) : Number(value === 'open') * 100;
  return Math.abs(target - position) < Math.abs(target - startPosition);
}

export function createCommands(records: Records, connections: Connections, states: WritableDeviceStates): Commands {
  const pendingByDevice = new Map<string, Pending[]>();
  const busyLanes = new Set<string>();
  const sent = createEmitter<Command>();
  const failed = createEmitter<Command & { failure: DriverFailure }>();
  const pendingOf = (deviceId: string): Pending[] => pendingByDevice.get(deviceId) ?? [];

  function setPending(deviceId: string, list: Pending[]): void {
    if (list.length > 0) pendingByDevice.set(deviceId, list);
    else pendingByDevice.delete(deviceId);
    states.setWishes(
      deviceId,
      list.map((each) => each.command),
    );
  }

  function settle(pending: Pending, result: CommandResult): void {
    const { deviceId } = pending.command;
    if (!pendingOf(deviceId).includes(pending)) return;
    clearTimeout(pending.deadline);
    setPending(
      deviceId,
      pendingOf(deviceId).filter((each) => each !== pending),
    );
    if (result.outcome === 'failed') failed.emit({ ...pending.command, failure: result.failure });
    pending.resolve(result);
  }

  function isConfirmed(pending: Pending): boolean {
    const { reported, fresh } = states.get(pending.command.deviceId);
    return fresh && (isFulfilled(pending.command, reported) || hasSetOff(pending, reported.position));
  }

  function expire(pending: Pending): void {
    const confirmed = pending.stage === 'delivered' && isConfirmed(pending);
    settle(
      pending,
      confirmed ? { outcome: 'confirmed' } : { outcome: 'failed', failure: new DriverFailure('timeout') },
    );
  }

  async function deliver(pending: Pending): Promise<void> {
    const { command } = pending;
    pending.stage = 'sending';
    try {
      const { driver, link } = await connections.reach(command.deviceId);
      const inverted = records.view.getState().deviceById.get(command.deviceId)?.inverted;
      const { control, value } = inverted ? invertWish(command) : command;
      sent.emit(command);
      const receipt = await driver.send(link, control, value);
      pending.stage = 'delivered';
      // A value that is already set brings no report.
      if (receipt === 'accepted' || (!pending.followsAnother && isConfirmed(pending))) {
        settle(pending, { outcome: 'confirmed' });
      }
    } catch (error) {
      const failure = toDriverFailure(error);
      // A device that refuses has answered, and silence only reverts.
      if (failure.code !== 'refused' && failure.code !== 'timeout') states.markOffline(command.deviceId);
      settle(pending, { outcome: 'failed', failure });
    }
  }

  /** One command in flight for a control, and then the latest of those that waited. */
  async function drain({ deviceId, control }: Command): Promise<void> {
    const lane = `${deviceId}/${control}`;
    if (busyLanes.has(lane)) return;
    busyLanes.add(lane);
    const waiting = (): Pending | undefined =>
      pendingOf(deviceId).find((each) => each.command.control === control && each.stage === 'waiting');
    for (let next = waiting(); next; next = waiting()) {
      await Promise.all([deliver(next), new Promise((resolve) => setTimeout(resolve, COMMAND_GAP_MS))]);
    }
    busyLanes.delete(lane);
  }

  function enqueue(command: Command, resolve: Pending['resolve']): void {
    const { deviceId, control } = command;
    const replaced = pendingOf(deviceId).filter(
      (each) => each.command.control === control || overrides(command, each.command),
    );
    const pending: Pending = {
      command,
      resolve,
      stage: 'waiting',
      followsAnother: replaced.some((each) => each.followsAnother || each.stage !== 'waiting'),
      startPosition: states.get(deviceId).reported.position,
      deadline: setTimeout(() => expire(pending), DRIVER_TIMEOUT_MS),
    };
    setPending(deviceId, [...pendingOf(deviceId), pending]);
    replaced.forEach((each) => settle(each, { outcome: 'superseded' }));
    void drain(command);
  }

  const stopConfirming = states.onReport((deviceId) => {
    for (const pending of pendingOf(deviceId)) {
      if (pending.stage !== 'waiting' && isConfirmed(pending)) settle(pending, { outcome: 'confirmed' });
    }
  });

  return {
    onSent: sent.subscribe,
    onFailed: failed.subscribe,
    send: async (deviceId, control, value, origin = 'screen') => {
      const device = records.view.getState().deviceById.get(deviceId);
      const wish = device && fitWish(device, { control, value });
      const { status } = states.get(deviceId);
      if (wish && status === 'online') return new Promise((resolve) => enqueue({ ...wish, deviceId, origin }, resolve));
      const codes = { online: 'refused', offline: 'unreachable', unlinked: 'missing' } as const;
      const failure = new DriverFailure(codes[status]);
      failed.emit({ deviceId, control, value, origin, failure });
      return { outcome: 'failed', failure };
    },
    dispose: () => {
      stopConfirming();
      [...pendingByDevice.values()].flat().forEach((pending) => settle(pending, { outcome: 'superseded' }));
    },
  };
}
