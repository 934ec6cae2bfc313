import { confirm } from '@/components/ui/confirm';
import type { SyncServer } from '@/lib/api/sync-api';
import type { Cloud, CloudIdentity } from '@/services/cloud';

import { createSwitches, expose } from '../../switches';

/** Browser profiles that sign in to the same account are one household's phones. */
export const cloudSwitches = expose(
  'cloud',
  createSwitches('cloud', { account: 'household-1', unreachable: false, revoked: false }),
);

const server: SyncServer = {
  url: `http://127.0.0.1:${Number(location.port) + 1}`,
  fetch: async (url, request) => {
    if (cloudSwitches.getState().unreachable) throw new TypeError('The stand-in server is switched to unreachable.');
    return fetch(url, request);
  },
};

async function signIn(): Promise<CloudIdentity | null> {
  const { account } = cloudSwitches.getState();
  const agreed = await confirm({
    title: 'Stand-in account',
    message: 'A phone shows the Apple or Google sheet here. The /dev page picks another account.',
    action: `Continue as ${account}`,
  });
  if (!agreed) return null;
  const nonce = crypto.randomUUID();
  const response = await server.fetch(`${server.url}/stand-in/token`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ account, nonce }),
  });
  cloudSwitches.setState({ revoked: false });
  return { accountId: account, label: account, token: await response.text(), nonce };
}

export function standInCloud(): Cloud {
  return {
    server,
    account: {
      provider: 'Stand-in',
      signIn,
      onRevoked: (_accountId, listener) => cloudSwitches.subscribe(({ revoked }) => revoked && listener()),
    },
  };
}
