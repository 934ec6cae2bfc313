import { LANGUAGES } from '@/lib/languages';

import { PHONE, SMALL_PHONE, stored, TABLET, UPRIGHT_TABLET } from './support/app';
import { audit } from './support/audit';
import { test } from './support/sync';
import { expect } from './support/test';
import { TOURS } from './support/tours';
import { wordsIn } from './support/words';

const VIEWPORTS = { small: SMALL_PHONE, phone: PHONE, tablet: TABLET, upright: UPRIGHT_TABLET };
const SETTLE_MS = 600;

/** `npm test` takes the two looks that break first, and `npm run test:sweep` all forty. */
const QUICK = ['small dark de', 'tablet light fr'];

function sweep(size, colorScheme, language) {
  const title = `${size} ${colorScheme} ${language}`;
  const t = wordsIn(language);

  test.describe(`sweep ${title}`, { tag: QUICK.includes(title) ? [] : ['@full'] }, () => {
    test.use({ viewport: VIEWPORTS[size], colorScheme, locale: language, contextOptions: { reducedMotion: 'reduce' } });
    for (const [name, tour] of Object.entries(TOURS)) {
      test(name, async ({ page }) => {
        const problems = [];
        const nameOf = async (id) => (await stored(page, 'devices')).find((device) => device.id === id).name;
        const look = async (state) => {
          await page.waitForTimeout(SETTLE_MS);
          await page.screenshot({
            path: `test-results/sweep/${[title, `${name} ${state}`].map((part) => part.replace(/\W+/g, '-')).join('/')}.png`,
          });
          problems.push(...(await audit(page)).map((problem) => `${state}: ${problem}`));
        };
        await tour({ page, t, look, language, nameOf });
        expect(problems).toEqual([]);
      });
    }
  });
}

for (const size of Object.keys(VIEWPORTS)) {
  for (const colorScheme of ['light', 'dark']) LANGUAGES.forEach((language) => sweep(size, colorScheme, language));
}

test('the audit finds what is planted for it', async ({ page }) => {
  await page.setContent(`<html lang="en"><title>Faults</title>
    <p style="width: 40px; overflow: hidden; white-space: nowrap">Far too long</p>
    <p style="width: 40px; overflow-wrap: anywhere">Handtuchwärmer</p>
    <p>plan.search.field</p>
    <p style="margin: 0 0 -16px">Under</p><p style="margin: 0">Over</p>
    <button style="width: 44px; height: 44px"></button>`);
  const kinds = (await audit(page)).map((problem) => problem.split(':')[0]);
  expect(kinds).toEqual(['clipped', 'broken word', 'raw', 'overlap', 'button-name']);
});
