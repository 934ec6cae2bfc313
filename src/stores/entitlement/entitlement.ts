import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type KeyValueStorage, readJson, writeCache } from '@/lib/storage';
import { type Ownership, StoreUnreachable } from '@/services/billing';
import type { Services } from '@/services/services';

const CACHE_KEY = 'entitlement';
const TOKEN_KEY = 'purchase-token';

const stateSchema = z.object({ premium: z.boolean(), pending: z.boolean(), verifiedAt: z.number().nullable() });
type EntitlementState = z.infer<typeof stateSchema>;
const FREE: EntitlementState = { premium: false, pending: false, verifiedAt: null };

export type PurchaseOutcome =
  'purchased' | 'restored' | 'alreadyOwned' | 'pending' | 'cancelled' | 'nothingToRestore' | 'failed' | 'unreachable';

export type Entitlement = {
  state: StoreApi<EntitlementState>;
  buy(): Promise<PurchaseOutcome>;
  restore(): Promise<PurchaseOutcome>;
};

type EntitlementOptions = {
  services: Pick<Services, 'billing' | 'secrets' | 'activity'>;
  phoneStorage: KeyValueStorage;
};

const ignore = (): void => undefined;

/** Premium lasts for as long as the token is kept, and only a clear answer from the store takes the token away. */
export function createEntitlement({ services, phoneStorage }: EntitlementOptions): Entitlement {
  const { billing, secrets, activity } = services;
  // The secure store answers late, and the first screen must not flash its locks meanwhile.
  const state = createStore(() => readJson(phoneStorage, CACHE_KEY, stateSchema) ?? FREE);
  state.subscribe((next) => writeCache(phoneStorage, CACHE_KEY, next));
  let answerCount = 0;

  async function keep(ownership: Ownership): Promise<void> {
    if (ownership.status !== 'owned') return secrets.remove(TOKEN_KEY);
    await secrets.set(TOKEN_KEY, ownership.token);
    await billing.acknowledge(ownership.token);
  }

  function accept(ownership: Ownership): void {
    answerCount += 1;
    const { status } = ownership;
    state.setState({ premium: status === 'owned', pending: status === 'pending', verifiedAt: Date.now() });
    // The next check does it again.
    keep(ownership).catch(ignore);
  }

  async function check(): Promise<void> {
    const countBefore = answerCount;
    const ownership = await billing.refresh();
    // Coming back from the store's sheet starts a check, whose "none" may arrive after the purchase.
    if (answerCount === countBefore) accept(ownership);
  }

  async function readToken(): Promise<void> {
    const token = await secrets.get(TOKEN_KEY);
    if (answerCount === 0) state.setState({ premium: token !== null });
  }

  async function restore(): Promise<PurchaseOutcome> {
    const ownership = await billing.restore();
    accept(ownership);
    return ({ owned: 'restored', pending: 'pending', none: 'nothingToRestore' } as const)[ownership.status];
  }

  async function buy(): Promise<PurchaseOutcome> {
    const answer = await billing.buy();
    switch (answer.status) {
      case 'cancelled':
        return 'cancelled';
      case 'none':
        return 'failed';
      case 'alreadyOwned': {
        const outcome = await restore();
        return outcome === 'restored' ? 'alreadyOwned' : outcome;
      }
      default:
        accept(answer);
        return answer.status === 'owned' ? 'purchased' : 'pending';
    }
  }

  billing.subscribe(accept);
  activity.subscribe((active) => active && void check().catch(ignore));
  readToken().catch(ignore);
  check().catch(ignore);

  return {
    state,
    buy: () => buy().catch((error: unknown) => (error instanceof StoreUnreachable ? 'unreachable' : 'failed')),
    restore: () => restore().catch(() => 'unreachable'),
  };
}
