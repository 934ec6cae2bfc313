import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';

import { createEmitter } from '@/lib/emitter';
import { type Billing, type BuyAnswer, type Ownership, StoreUnreachable } from '@/services/billing';

import { releaseSettings } from '../release-settings';

function answerOf(error: unknown): BuyAnswer {
  switch ((error as { code?: ErrorCode }).code) {
    case ErrorCode.UserCancelled:
      return { status: 'cancelled' };
    case ErrorCode.AlreadyOwned:
      return { status: 'alreadyOwned' };
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return { status: 'pending' };
    case ErrorCode.NetworkError:
    case ErrorCode.ServiceDisconnected:
    case ErrorCode.ServiceTimeout:
      throw new StoreUnreachable({ cause: error });
    default:
      throw error;
  }
}

/** Comes before every call, since Google Play drops the connection whenever it updates itself. */
async function connect(): Promise<void> {
  if (!(await initConnection().catch(() => false))) throw new StoreUnreachable();
}

export function createBilling(): Billing {
  const { productId } = releaseSettings;
  const purchaseByToken = new Map<string, Purchase>();
  const updates = createEmitter<Ownership>();

  function ownershipOf(purchase: Purchase): Ownership {
    if (purchase.purchaseState === 'pending') return { status: 'pending' };
    const isRevoked = 'revocationDateIOS' in purchase && Boolean(purchase.revocationDateIOS);
    if (purchase.purchaseState !== 'purchased' || isRevoked) return { status: 'none' };
    const token = purchase.purchaseToken ?? purchase.id;
    purchaseByToken.set(token, purchase);
    return { status: 'owned', token };
  }

  async function refresh(): Promise<Ownership> {
    await connect();
    const ours = (await getAvailablePurchases()).filter((each) => each.productId === productId).map(ownershipOf);
    return ours.find(({ status }) => status === 'owned') ?? ours[0] ?? { status: 'none' };
  }

  /** The outcome comes by listener; the request itself only reports that it could not start. */
  function request(): Promise<BuyAnswer> {
    const stops: (() => void)[] = [];
    return new Promise<BuyAnswer>((resolve, reject) => {
      const errors = purchaseErrorListener(reject);
      stops.push(updates.subscribe(resolve), () => errors.remove());
      const wanted = { apple: { sku: productId }, google: { skus: [productId] } };
      requestPurchase({ type: 'in-app', request: wanted }).catch(reject);
    })
      .catch(answerOf)
      .finally(() => stops.forEach((stop) => stop()));
  }

  purchaseUpdatedListener((purchase) => purchase.productId === productId && updates.emit(ownershipOf(purchase)));

  return {
    refresh,
    subscribe: updates.subscribe,
    buy: () => connect().then(request),
    getPrice: async () => {
      await connect();
      const [product] = (await fetchProducts({ skus: [productId], type: 'in-app' })) ?? [];
      if (!product) throw new Error(`The store has no product ${productId}.`);
      return product.displayPrice;
    },
    restore: async () => {
      await connect();
      await restorePurchases();
      return refresh();
    },
    acknowledge: async (token) => {
      const purchase = purchaseByToken.get(token);
      if (!purchase || ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid)) return;
      await finishTransaction({ purchase, isConsumable: false });
    },
  };
}
