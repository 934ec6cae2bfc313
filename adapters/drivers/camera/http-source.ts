import type { Unsubscribe } from '@/lib/emitter';
import type { CameraListener, CameraSource } from '@/services/device-driver';
import { DRIVER_TIMEOUT_MS, DriverFailure, toDriverFailure } from '@/services/driver-failure';

import type { Network } from '../../network/network';
import type { Login } from './login';
import { createCameraRequest, pictureUri, readPictures } from './pictures';

const SNAPSHOT_EVERY_MS = 750;
const RETRY_AFTER_MS = 3_000;
/** Ten frames a second are plenty, and each one is encoded in JavaScript. */
const SHORTEST_FRAME_MS = 100;

type HttpCamera = {
  /** Of a snapshot or an MJPEG stream. Asked for anew for each request, since a hub signs its addresses. */
  url: () => Promise<string>;
  login?: Login;
  /** For a browser, which may show a hub's picture but not read it. */
  preload?: (url: string) => Promise<void>;
};

/** One request. It offers each picture unencoded, since most of a fast stream are dropped. */
type LoadPictures = (signal: AbortSignal, offer: (toUri: () => string) => void) => Promise<void>;

function watchPictures(load: LoadPictures, listener: CameraListener): Unsubscribe {
  let controller: AbortController;
  let timer: ReturnType<typeof setTimeout>;
  let shownAt = 0;

  function stop(): void {
    controller.abort();
    clearTimeout(timer);
  }

  function fail(failure: DriverFailure): void {
    stop();
    if (failure.code !== 'unauthorized') timer = setTimeout(fetchPictures, RETRY_AFTER_MS);
    listener.onFailure(failure);
  }

  function expectPicture(): void {
    clearTimeout(timer);
    timer = setTimeout(() => fail(new DriverFailure('timeout')), DRIVER_TIMEOUT_MS);
  }

  async function fetchPictures(): Promise<void> {
    const { signal } = (controller = new AbortController());
    expectPicture();
    try {
      await load(signal, (toUri) => {
        if (signal.aborted || Math.abs(Date.now() - shownAt) < SHORTEST_FRAME_MS) return;
        expectPicture();
        shownAt = Date.now();
        listener.onFrame(toUri());
      });
      if (signal.aborted) return;
      stop();
      timer = setTimeout(fetchPictures, SNAPSHOT_EVERY_MS);
    } catch (error) {
      if (!signal.aborted) fail(toDriverFailure(error));
    }
  }

  void fetchPictures();
  return stop;
}

/** Frames from an address that serves snapshots or MJPEG; the reply tells which. */
export function httpCameraSource(
  network: Network,
  { url, login, preload }: HttpCamera,
): Required<Pick<CameraSource, 'watch'>> {
  const request = createCameraRequest(network, login);
  const load: LoadPictures = async (signal, offer) => {
    const address = await url();
    if (preload) return preload(address).then(() => offer(() => address));
    return readPictures(await request(address, signal), (picture) => offer(() => pictureUri(picture)));
  };
  return { watch: (listener) => watchPictures(load, listener) };
}
