import { createEmitter } from '@/lib/emitter';
import { createMemoryStorage } from '@/lib/storage';
import { StoreUnreachable } from '@/services/billing';
import { secretsIn } from '@/services/secret-store';

import { createEntitlement } from './entitlement';

const OWNED = { status: 'owned', token: 'receipt' };
const NONE = { status: 'none' };
const offline = () => Promise.reject(new StoreUnreachable());
const settled = () => new Promise((resolve) => setTimeout(resolve));
const newPhone = () => ({ phoneStorage: createMemoryStorage(), secrets: secretsIn(createMemoryStorage()) });

function launch({ phoneStorage, secrets }, store) {
  const activity = createEmitter();
  const billing = { refresh: async () => NONE, acknowledge: async () => {}, subscribe: () => {}, ...store };
  const entitlement = createEntitlement({ phoneStorage, services: { billing, secrets, activity } });
  return { ...entitlement, isPremium: () => entitlement.state.getState().premium, resume: () => activity.emit(true) };
}

async function phoneWithPremium() {
  const phone = newPhone();
  launch(phone, { refresh: async () => OWNED });
  await settled();
  return phone;
}

test('the token is kept, in the secure store alone, before the purchase is acknowledged', async () => {
  const phone = newPhone();
  const keptByThen = [];
  const app = launch(phone, {
    buy: async () => OWNED,
    acknowledge: async () => keptByThen.push(await phone.secrets.get('purchase-token')),
  });
  expect(await app.buy()).toBe('purchased');
  await settled();
  expect(keptByThen).toEqual(['receipt']);
  expect(phone.phoneStorage.getAllKeys().map(phone.phoneStorage.getString).join()).not.toContain('receipt');
});

test('premium is there from the first moment of an offline launch', async () => {
  const app = launch(await phoneWithPremium(), { refresh: offline, restore: offline });
  expect(app.isPremium()).toBe(true);
  expect(await app.restore()).toBe('unreachable');
  await settled();
  expect(app.isPremium()).toBe(true);
});

test('app data copied to another phone brings no premium without its token', async () => {
  const { phoneStorage } = await phoneWithPremium();
  const app = launch({ ...newPhone(), phoneStorage }, { refresh: offline });
  await settled();
  expect(app.isPremium()).toBe(false);
});

test('a refund is found on coming back to the app, and still holds offline', async () => {
  const phone = await phoneWithPremium();
  const app = launch(phone, { refresh: jest.fn().mockResolvedValueOnce(OWNED).mockResolvedValue(NONE) });
  await settled();
  app.resume();
  await settled();
  expect(app.isPremium()).toBe(false);
  const later = launch(phone, { refresh: offline });
  await settled();
  expect(later.isPremium()).toBe(false);
});

test('a slow check from before a purchase does not undo it', async () => {
  let answer;
  const app = launch(newPhone(), {
    refresh: () => new Promise((resolve) => (answer = resolve)),
    buy: async () => OWNED,
  });
  await app.buy();
  answer(NONE);
  await settled();
  expect(app.isPremium()).toBe(true);
});

test('an acknowledgement that failed is made again at the next check', async () => {
  const acknowledge = jest.fn().mockImplementationOnce(offline);
  const app = launch(newPhone(), { refresh: async () => OWNED, acknowledge });
  await settled();
  expect(app.isPremium()).toBe(true);
  app.resume();
  await settled();
  expect(acknowledge.mock.calls).toEqual([['receipt'], ['receipt']]);
});
