/** Sets the stand-in store's switches; `StoreAccount` in dev/stand-ins/billing lists them. */
export const setStore = (page, switches) =>
  page.evaluate((state) => globalThis.domaplan.billing.setState(state), switches);

/** Buys or refunds premium behind the running app's back. It outlives a restart. */
export async function setPremium(page, owned = true) {
  await setStore(page, { purchase: owned ? 'owned' : 'none' });
  await page.waitForFunction(
    (expected) => globalThis.domaplan.session.entitlement.state.getState().premium === expected,
    owned,
  );
}
