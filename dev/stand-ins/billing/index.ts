import { createEmitter } from '@/lib/emitter';
import { type Billing, type Ownership, StoreUnreachable } from '@/services/billing';

import { createSwitches, expose } from '../../switches';

type StoreAccount = {
  /** `elsewhere` was bought on another phone, and shows on this one only after Restore. */
  purchase: 'none' | 'pending' | 'owned' | 'elsewhere';
  nextPurchase: 'succeeds' | 'cancelled' | 'pending' | 'fails';
  reachable: boolean;
  euros: number;
};

export const storeAccount = createSwitches<StoreAccount>('billing', {
  purchase: 'none',
  nextPurchase: 'succeeds',
  reachable: true,
  euros: 14.99,
});

function reach(): StoreAccount {
  const account = storeAccount.getState();
  if (!account.reachable) throw new StoreUnreachable();
  return account;
}

function ownership(): Ownership {
  const { purchase } = reach();
  if (purchase === 'owned') return { status: 'owned', token: 'stand-in-purchase-token' };
  return { status: purchase === 'pending' ? 'pending' : 'none' };
}

export function standInBilling(): Billing {
  const updates = createEmitter<Ownership>();
  expose('billing', storeAccount).subscribe(({ purchase, reachable }, previous) => {
    if (reachable && purchase !== previous.purchase) updates.emit(ownership());
  });
  return {
    getPrice: async () => reach().euros.toLocaleString(navigator.language, { style: 'currency', currency: 'EUR' }),
    refresh: async () => ownership(),
    acknowledge: async () => void reach(),
    subscribe: updates.subscribe,
    restore: async () => {
      if (reach().purchase === 'elsewhere') storeAccount.setState({ purchase: 'owned' });
      return ownership();
    },
    buy: async () => {
      const { purchase, nextPurchase } = reach();
      if (purchase === 'owned' || purchase === 'elsewhere') return { status: 'alreadyOwned' };
      if (nextPurchase === 'cancelled') return { status: 'cancelled' };
      if (nextPurchase === 'fails') throw new Error('The payment was declined.');
      storeAccount.setState({ purchase: nextPurchase === 'pending' ? 'pending' : 'owned' });
      return ownership();
    },
  };
}
