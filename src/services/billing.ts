import type { Unsubscribe } from '@/lib/emitter';

/** What the store says of its account. `pending` waits for a payment or a parent's approval. */
export type Ownership = { status: 'owned'; token: string } | { status: 'pending' | 'none' };

export type BuyAnswer = Ownership | { status: 'cancelled' | 'alreadyOwned' };

/** The store did not answer. Any other error of `Billing` is the store's refusal. */
export class StoreUnreachable extends Error {
  constructor(options?: ErrorOptions) {
    super('The store did not answer.', options);
    this.name = 'StoreUnreachable';
  }
}

/** The app store's billing, for the one purchase that there is. */
export type Billing = {
  /** As the store writes it, in the account's currency. */
  getPrice(): Promise<string>;
  buy(): Promise<BuyAnswer>;
  /** May ask the owner to sign in, so it follows a tap. */
  restore(): Promise<Ownership>;
  /** Never prompts. */
  refresh(): Promise<Ownership>;
  /** Tells the store that the purchase was delivered. Google refunds one that is left for three days. */
  acknowledge(token: string): Promise<void>;
  /** What happens outside `buy`: a payment that clears, a redeemed code, a refund. */
  subscribe(listener: (ownership: Ownership) => void): Unsubscribe;
};
