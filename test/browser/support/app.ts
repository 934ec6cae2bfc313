export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 360, height: 740 };
export const TABLET = { width: 1180, height: 820 };
export const UPRIGHT_TABLET = { width: 820, height: 1180 };

/** Loads the app afresh, as a restart does. */
export async function launch(page, path = '/') {
  await page.goto(path);
  await page.getByRole('button').filter({ visible: true }).first().waitFor({ timeout: 90_000 });
}

/** Goes to a screen without a restart. */
export async function visit(page, path) {
  await page.evaluate((to) => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

/** Starts with a sample as the owner's property; `Sample` in dev/samples.ts lists the options. */
export async function launchWith(page, sample = {}, path = undefined) {
  await launch(page);
  await page.evaluate((options) => globalThis.domaplan.loadSample(options), sample);
  await page.getByRole('tab').first().waitFor();
  if (path) await visit(page, path);
}

export const control = (scope, role, name) =>
  scope.getByRole(role, { name, exact: typeof name === 'string' }).filter({ visible: true });

export const button = (scope, name) => control(scope, 'button', name);
export const tab = (scope, name) => control(scope, 'tab', name).first();
export const text = (scope, words) =>
  scope.getByText(words, { exact: typeof words === 'string' }).filter({ visible: true });
export const sheet = (page) => page.getByRole('dialog').last();

/** What the stand-in network has been told to do, as `[handle, control, value]`. */
export const sentCommands = (page) =>
  page.evaluate(() => globalThis.domaplan.local.commands.map(({ handle, control, value }) => [handle, control, value]));

/** Changes a stand-in device from outside the app. */
export const changeDevice = (page, handle, values, reachable = true) =>
  page.evaluate((args) => globalThis.domaplan.local.change(...args), [handle, values, reachable]);

/** One list of the owner's home view, such as `rooms` or `devices`. */
export const stored = (page, list) =>
  page.evaluate((name) => globalThis.domaplan.session.homes.state.getState().owner.records.view.getState()[name], list);
