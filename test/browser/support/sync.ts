import { randomUUID } from 'node:crypto';

import { button, control, launch, visit } from './app';
import { expect, test as base, watchProblems } from './test';

const startInAccount = (context, account) =>
  context.addInitScript(
    (switches) => location.port && (localStorage['stand-in/cloud'] ??= switches),
    JSON.stringify({ state: { account }, version: 0 }),
  );

/** `page` and `second` are two phones, in a stand-in account that no other test has. */
export const test = base.extend({
  account: [
    async ({ context }, run) => {
      const account = randomUUID();
      await startInAccount(context, account);
      await run(account);
    },
    { auto: true },
  ],
  second: async ({ browser, account }, run) => {
    const context = await browser.newContext();
    await startInAccount(context, account);
    const page = await context.newPage();
    const problems = watchProblems(page);
    await run(page);
    await context.close();
    expect(problems).toEqual([]);
  },
});

export const setCloud = (page, switches) => page.evaluate((next) => globalThis.domaplan.cloud.setState(next), switches);

/** In place of waiting for the next regular round. */
export const syncNow = (page) => page.evaluate(() => globalThis.domaplan.session.sync.syncNow());

export const expectStatus = (page, status) => expect(control(page, 'heading', status)).toBeVisible();

/** Presses a button that shows the system's account sheet, and agrees there. */
export async function signInWith(page, name, scope = page) {
  await button(scope, name).tap();
  await button(page, /^Continue as/).tap();
}

export async function turnOnSync(page) {
  await visit(page, '/settings/sync');
  await signInWith(page, 'Turn on sync');
  await expectStatus(page, 'Up to date');
}

export async function joinFromWelcome(page) {
  await launch(page);
  await signInWith(page, 'I already use Domaplan');
  await page.getByRole('tab').first().waitFor();
}
