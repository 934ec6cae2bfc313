import type { Unsubscribe } from '@/lib/emitter';

import { openChannel } from '../../network/channel';
import type { Fields } from '../../network/loose';
import type { Network } from '../../network/network';
import { type Session, supervise } from '../../network/supervisor';
import type { Tokens } from './login';
import { READ_EVERY_MS } from './quota';

const EVENTS_URL = 'wss://ws.openapi.husqvarna.dev/v1';
const PACE = { pingEveryMs: 60_000, firstRetryMs: 5_000, slowestRetryMs: READ_EVERY_MS };

/** Pushed changes, which are not requests. The server hangs up every two hours; `onGap` tells that some may be missed. */
export function listenToEvents(
  network: Network,
  tokens: Tokens,
  { onEvent, onGap }: { onEvent(event: Fields): void; onGap(): void },
): Unsubscribe {
  async function openSession(signal: AbortSignal): Promise<Session> {
    const headers = { Authorization: `Bearer ${await tokens.get(signal)}` };
    const channel = openChannel(network, EVENTS_URL, { signal, headers });
    await channel.opened();
    void channel.closed.then(onGap);
    return {
      channel,
      watch: () => channel.onFrame(onEvent),
      ping: () => {
        channel.send('');
        return channel.next(() => true);
      },
    };
  }

  const socket = supervise(network, openSession, PACE);
  const ignore = (): void => undefined;
  socket.subscribe([], { onReport: ignore, onAlive: ignore, onLost: ignore });
  return socket.close;
}
