import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import { DriverFailure } from '@/services/driver-failure';

import { requireSafe } from './address';
import { parseJson } from './http';
import { type Fields, isFields } from './loose';
import type { Network } from './network';

/** A WebSocket that carries JSON objects. Whatever waits on it fails when it closes. */
export type Channel = {
  opened(): Promise<void>;
  /** The first frame from now on that passes the test. An empty text counts as an empty object. */
  next(matches: (frame: Fields) => boolean): Promise<Fields>;
  /** An empty text goes out as it is. */
  send(frame: Fields | ''): void;
  onFrame(listener: (frame: Fields) => void): Unsubscribe;
  close(failure?: DriverFailure): void;
  closed: Promise<DriverFailure>;
};

type ChannelOptions = {
  /** Closes the channel. */
  signal: AbortSignal;
  headers?: Record<string, string>;
  longestText?: number;
};

export function openChannel(
  network: Network,
  url: string,
  { signal, headers, longestText = 1_000_000 }: ChannelOptions,
): Channel {
  requireSafe(new URL(url));
  if (signal.aborted) throw new DriverFailure('unreachable');
  const opening = createEmitter();
  const frames = createEmitter<Fields>();
  const closing = createEmitter<DriverFailure>();
  let closedBy: DriverFailure | undefined;

  function close(failure = new DriverFailure('unreachable')): void {
    if (closedBy) return;
    closedBy = failure;
    socket.close();
    closing.emit(failure);
  }

  function onText(text: string): void {
    const batch = text.length > longestText ? [null] : [parseJson(text || '{}')].flat();
    if (!batch.every(isFields)) close(new DriverFailure('badReply'));
    else if (!closedBy) batch.forEach(frames.emit);
  }

  function waitFor<T>(listen: (resolve: (value: T) => void) => Unsubscribe): Promise<T> {
    if (closedBy) return Promise.reject(closedBy);
    const stops: Unsubscribe[] = [];
    const outcome = new Promise<T>((resolve, reject) => stops.push(listen(resolve), closing.subscribe(reject)));
    return outcome.finally(() => stops.forEach((stop) => stop()));
  }

  const listener = { onOpen: () => opening.emit(), onText, onClose: () => close() };
  const socket = network.openSocket(url.replace(/^http/, 'ws'), listener, headers);
  signal.addEventListener('abort', listener.onClose);

  return {
    close,
    closed: new Promise((resolve) => closing.subscribe(resolve)),
    onFrame: frames.subscribe,
    opened: () => waitFor(opening.subscribe),
    next: (matches) => waitFor((resolve) => frames.subscribe((frame) => matches(frame) && resolve(frame))),
    send: (frame) => {
      if (!closedBy) socket.send(frame && JSON.stringify(frame));
    },
  };
}
