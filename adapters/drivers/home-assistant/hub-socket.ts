import { DriverFailure } from '@/services/driver-failure';

import { type Channel, openChannel } from '../../network/channel';
import { asFields, asText, type Fields } from '../../network/loose';
import type { Network } from '../../network/network';
import { bounded } from '../../network/waiting';
import { refusedBy } from '../refusal';
import { TEXTS } from './texts';

/** The registry of a hub with 20,000 entities, disabled ones included, fits in this. */
const LONGEST_TEXT = 16_000_000;

export type HubSocket = {
  channel: Channel;
  /** Resolves with the command's result, and rejects with `refused` when the hub turns it down. */
  ask(command: Fields): Promise<unknown>;
  /** For as long as the channel lasts. */
  subscribe(command: Fields, onEvent: (event: Fields) => void): Promise<unknown>;
};

function refusal({ code, message }: Fields): DriverFailure {
  const reason = (asText(message) ?? String(code)).replace('Validation error: ', '');
  const isReadOnly = code === 'unauthorized' || reason === 'Unauthorized';
  return isReadOnly ? new DriverFailure('refused', { advice: TEXTS.readOnly }) : refusedBy(TEXTS.title.en, reason);
}

function commandsOver(channel: Channel): HubSocket {
  let lastId = 0;

  async function ask(command: Fields, id = ++lastId): Promise<unknown> {
    const answer = channel.next((frame) => frame.id === id && frame.type !== 'event');
    channel.send({ id, ...command });
    const { success, error, result } = await answer;
    if (success === false) throw refusal(asFields(error));
    return result;
  }

  return {
    channel,
    ask: (command) => ask(command),
    subscribe: (command, onEvent) => {
      const id = ++lastId;
      channel.onFrame((frame) => frame.id === id && frame.type === 'event' && onEvent(asFields(frame.event)));
      return ask(command, id);
    },
  };
}

type SignIn = { address: string; token: string; signal: AbortSignal; greetWithinMs?: number };

/** The token goes out only once the far end has greeted as Home Assistant does. */
export async function signIn(network: Network, { address, token, signal, greetWithinMs }: SignIn): Promise<HubSocket> {
  const channel = openChannel(network, `${address}/api/websocket`, { signal, longestText: LONGEST_TEXT });
  try {
    const greeting = await bounded(() => channel.next(() => true), greetWithinMs);
    if (greeting.type !== 'auth_required') throw new DriverFailure('badReply');
    const verdict = channel.next(() => true);
    channel.send({ type: 'auth', access_token: token });
    const { type } = await verdict;
    if (type === 'auth_ok') return commandsOver(channel);
    throw type === 'auth_invalid'
      ? new DriverFailure('unauthorized', { advice: TEXTS.revokedToken })
      : new DriverFailure('badReply');
  } catch (error) {
    channel.close();
    throw error;
  }
}
