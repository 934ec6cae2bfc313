import { ErrorCode, OpenIapEvent } from 'expo-iap';
import { Platform } from 'react-native';

import { StoreUnreachable } from '@/services/billing';

import { createBilling } from '.';

// Only the native module is replaced, so that expo-iap's own checks of requests and purchases run.
const mockStore = {};
jest.mock('expo-modules-core', () => {
  const actual = jest.requireActual('expo-modules-core');
  return {
    ...actual,
    requireNativeModule: (name) => (name === 'ExpoIap' ? mockStore : actual.requireNativeModule(name)),
  };
});

const isIos = Platform.OS === 'ios';
let listeners;
const emit = (event, payload) => [...listeners].forEach((each) => each.event === event && each.listener(payload));
const purchase = (fields) => ({
  id: `order-${Math.random()}`,
  transactionId: `order-${Math.random()}`,
  productId: 'domaplan.premium',
  purchaseState: 'purchased',
  purchaseToken: 'token',
  store: isIos ? 'apple' : 'google',
  transactionDate: 1,
  quantity: 1,
  isAutoRenewing: false,
  ...fields,
});
const answerWith = (event, payload) =>
  mockStore.requestPurchase.mockImplementation(async () => void setTimeout(emit, 0, event, payload));

beforeEach(() => {
  listeners = new Set();
  const finish = jest.fn();
  Object.assign(mockStore, {
    initConnection: async () => true,
    syncIOS: jest.fn(async () => true),
    getAvailableItems: async () => [],
    fetchProducts: async () => [
      { id: 'domaplan.premium', platform: Platform.OS, type: 'in-app', displayPrice: '14,99 €' },
    ],
    requestPurchase: jest.fn(),
    finishTransaction: finish,
    acknowledgePurchaseAndroid: finish,
    addListener: (event, listener) => {
      const entry = { event, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
  });
});

test('the price is the store’s own text', async () => {
  expect(await createBilling().getPrice()).toBe('14,99 €');
});

test('a purchase arrives by listener, and is finished only when acknowledged', async () => {
  const billing = createBilling();
  answerWith(OpenIapEvent.PurchaseUpdated, purchase());
  expect(await billing.buy()).toEqual({ status: 'owned', token: 'token' });
  expect(JSON.stringify(mockStore.requestPurchase.mock.calls)).toContain('domaplan.premium');
  expect(mockStore.finishTransaction).not.toHaveBeenCalled();
  await billing.acknowledge('token');
  expect(mockStore.finishTransaction.mock.calls).toEqual([
    isIos ? [expect.objectContaining({ purchaseToken: 'token' }), false] : ['token'],
  ]);
});

test.each([
  [OpenIapEvent.PurchaseUpdated, purchase({ purchaseState: 'pending' }), 'pending'],
  [OpenIapEvent.PurchaseError, { code: ErrorCode.DeferredPayment }, 'pending'],
  [OpenIapEvent.PurchaseError, { code: ErrorCode.UserCancelled }, 'cancelled'],
  [OpenIapEvent.PurchaseError, { code: ErrorCode.AlreadyOwned }, 'alreadyOwned'],
])('each documented event has its answer (%#)', async (event, payload, status) => {
  answerWith(event, payload);
  expect(await createBilling().buy()).toEqual({ status });
});

test('a store that is out of reach is told apart from one that refuses', async () => {
  const billing = createBilling();
  answerWith(OpenIapEvent.PurchaseError, { code: ErrorCode.NetworkError });
  await expect(billing.buy()).rejects.toBeInstanceOf(StoreUnreachable);
  mockStore.requestPurchase.mockRejectedValue({ code: ErrorCode.ItemUnavailable, message: 'Not for sale' });
  await expect(billing.buy()).rejects.toMatchObject({ code: ErrorCode.ItemUnavailable });
  mockStore.initConnection = async () => false;
  await expect(billing.refresh()).rejects.toBeInstanceOf(StoreUnreachable);
});

test('only Restore may bring up Apple’s sign-in, and other products count for nothing', async () => {
  const billing = createBilling();
  mockStore.getAvailableItems = async () => [purchase({ productId: 'other' })];
  expect(await billing.refresh()).toEqual({ status: 'none' });
  expect(mockStore.syncIOS).not.toHaveBeenCalled();
  mockStore.getAvailableItems = async () => [purchase({ isAcknowledgedAndroid: true })];
  expect(await billing.restore()).toEqual({ status: 'owned', token: 'token' });
  expect(mockStore.syncIOS).toHaveBeenCalledTimes(Number(isIos));
  await billing.acknowledge('token');
  expect(mockStore.finishTransaction).not.toHaveBeenCalled();
});

test('a payment that clears later, and its refund, reach the subscriber', () => {
  const heard = [];
  createBilling().subscribe(({ status }) => heard.push(status));
  emit(OpenIapEvent.PurchaseUpdated, purchase());
  emit(OpenIapEvent.PurchaseUpdated, purchase({ revocationDateIOS: 2 }));
  expect(heard).toEqual(['owned', 'none']);
});
