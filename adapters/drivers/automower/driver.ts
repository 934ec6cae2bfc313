import type { Unsubscribe } from '@/lib/emitter';
import type { DeviceDriver, DriverLink, DriverListener, SendReceipt } from '@/services/device-driver';
import { DriverFailure, toDriverFailure } from '@/services/driver-failure';

import type { Network } from '../../network/network';
import { bounded } from '../../network/waiting';
import { createApi } from './api';
import { listenToEvents } from './events';
import type { Fleet } from './fleet';
import type { Tokens } from './login';
import { ACTIONS, foundMower, reportOf } from './mower';
import { READ_EVERY_MS } from './quota';

/** What was read this recently counts as the present. */
const RECENT_MS = 60_000;
const CHECK_EVERY_MS = 30_000;

export function openAccount(network: Network, tokens: Tokens, fleet: Fleet): DeviceDriver {
  const api = createApi(network, tokens, fleet.pace);
  const life = new AbortController();
  const subscriptions = new Set<Unsubscribe>();
  const refresh = (maxAgeMs: number): Promise<void> => fleet.refresh(api, life.signal, maxAgeMs);

  /** Events keep a mower up to date. Slow reads cover for them, since no event tells of a mower that drops out. */
  function subscribe(links: readonly DriverLink[], listener: DriverListener): Unsubscribe {
    const report = (): void =>
      links.forEach(({ handle }) => listener.onReport(handle, reportOf(fleet.mowers().get(handle))));

    async function check(maxAgeMs: number, onSuccess: () => void): Promise<void> {
      if (!subscriptions.has(stop)) return;
      const failure = await refresh(maxAgeMs).catch(toDriverFailure);
      if (!subscriptions.has(stop)) return;
      if (!failure) return onSuccess();
      if (failure.code === 'unauthorized') stop();
      listener.onLost(failure);
    }

    const vouch = (): void => listener.onAlive();
    const timer = setInterval(() => void check(READ_EVERY_MS, vouch), CHECK_EVERY_MS);
    const stops = [
      () => clearInterval(timer),
      fleet.onChange(report),
      listenToEvents(network, tokens, { onEvent: fleet.applyEvent, onGap: () => void check(RECENT_MS, vouch) }),
    ];
    function stop(): void {
      subscriptions.delete(stop);
      stops.forEach((each) => each());
    }
    subscriptions.add(stop);
    void check(RECENT_MS, report);
    return stop;
  }

  return {
    subscribe,
    listDevices: async () => {
      await refresh(RECENT_MS);
      return [...fleet.mowers()].map(foundMower);
    },
    readState: async ({ handle }) => {
      await refresh(RECENT_MS);
      if (!fleet.mowers().has(handle)) throw new DriverFailure('missing');
      return reportOf(fleet.mowers().get(handle));
    },
    send: ({ handle }, control, value) =>
      bounded(async (deadline): Promise<SendReceipt> => {
        const action = ACTIONS.get(value);
        if (control !== 'mow' || !action) throw new DriverFailure('refused');
        await api.act(handle, action, AbortSignal.any([life.signal, deadline]));
        return 'accepted';
      }),
    close: () => {
      subscriptions.forEach((stop) => stop());
      life.abort();
    },
  };
}
