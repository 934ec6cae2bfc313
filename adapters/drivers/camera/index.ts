import { mdiCctv } from '@mdi/js';

import type { Credentials, DeviceDriver, DeviceReport, DriverDefinition } from '@/services/device-driver';
import { DriverFailure, toDriverFailure } from '@/services/driver-failure';

import { parseJson } from '../../network/http';
import type { Network } from '../../network/network';
import { httpCameraSource } from './http-source';
import { cameraKey, cameraSchema, checkCamera, pairCamera, streamHeaders } from './pair';
import { TEXTS } from './texts';

const CHECK_EVERY_MS = 60_000;
const RETRY_AFTER_MS = 5_000;

function openCamera(network: Network, { settings, secret }: Credentials): DeviceDriver {
  const { data: camera } = cameraSchema.safeParse(parseJson(secret ?? ''));
  if (!camera) throw new DriverFailure('unauthorized');
  const stops = new Set<() => void>();

  /** Returns a stop that `close` also calls. */
  function untilClosed(stop: () => void): () => void {
    stops.add(stop);
    return () => {
      stops.delete(stop);
      stop();
    };
  }

  const readState = async (): Promise<DeviceReport> => {
    const hangUp = new AbortController();
    await checkCamera(network, camera, hangUp).finally(untilClosed(() => hangUp.abort()));
    return { reachable: true, values: {} };
  };

  return {
    readState,
    close: () => stops.forEach((stop) => stop()),
    send: () => Promise.reject(new DriverFailure('refused')),
    listDevices: async () => {
      const identity = {
        handle: 'camera',
        fingerprint: `camera:${cameraKey(camera)}`,
        name: new URL(camera.url).hostname,
      };
      return [
        { ...identity, ...(await readState()), kind: 'camera', room: null, capabilities: ['liveView'], traits: {} },
      ];
    },
    subscribe: (links, listener) => {
      let timer: ReturnType<typeof setTimeout> | null = setTimeout(check, 0);
      async function check(): Promise<void> {
        const outcome = await readState().catch(toDriverFailure);
        if (timer === null) return;
        if (outcome instanceof DriverFailure) {
          // Cameras lock an account after a few wrong passwords.
          if (outcome.code !== 'unauthorized') timer = setTimeout(check, RETRY_AFTER_MS);
          return listener.onLost(outcome);
        }
        timer = setTimeout(check, CHECK_EVERY_MS);
        links.forEach(({ handle }) => listener.onReport(handle, outcome));
      }
      return untilClosed(() => {
        clearTimeout(timer ?? undefined);
        timer = null;
      });
    },
    cameraSource: async () => {
      if (settings.format === 'hls')
        return { openStream: async () => ({ uri: camera.url, headers: streamHeaders(camera) }) };
      const { watch } = httpCameraSource(network, { url: async () => camera.url, login: camera.login });
      return { watch: (listener) => untilClosed(watch(listener)) };
    },
  };
}

export function cameraDriver(network: Network): DriverDefinition {
  return {
    id: 'camera',
    integration: 'lan',
    title: TEXTS.title,
    description: TEXTS.description,
    icon: mdiCctv,
    fields: [
      {
        name: 'address',
        type: 'address',
        label: TEXTS.address,
        help: TEXTS.addressHelp,
        example: '192.168.1.30/snapshot.jpg',
      },
      { name: 'username', type: 'text', label: TEXTS.username, optional: true },
      { name: 'password', type: 'secret', label: TEXTS.password, optional: true },
    ],
    pair: (input) => pairCamera(network, input),
    open: (credentials) => openCamera(network, credentials),
  };
}
