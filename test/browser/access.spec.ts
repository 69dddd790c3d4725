import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { openDinner, showsRows } from '../acceptance/moves';
import { test } from './app';
import { settle, tours, withLargeText } from './tour';

async function violations(page) {
  const tags = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
  const results = await new AxeBuilder({ page }).setLegacyMode().withTags(tags).analyze();
  return results.violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

/** Controls under 44 points, and text that runs out of its parent or off the screen. */
function layoutFaults() {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[inert], [aria-hidden=true]'),
    );
  const box = (element) => element.getBoundingClientRect();
  const small = shown(
    'button:enabled, input, textarea, [role=tab], [role=radio], [role=switch]',
  ).filter((control) => Math.min(box(control).width, box(control).height) < 43.5);
  const spilt = shown('[dir=auto]').filter(
    (text) =>
      box(text).left < -1 ||
      box(text).right > Math.min(innerWidth, box(text.parentElement).right) + 1,
  );
  return [...small, ...spilt].map((element) => element.ariaLabel ?? element.textContent);
}

function tourTests(check) {
  for (const [tourName, tour] of Object.entries(tours)) {
    test(tourName, ({ app, page }) =>
      tour(app, async (name) => {
        await settle(page);
        expect.soft(await check(page), name).toEqual([]);
      }),
    );
  }
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`axe finds no WCAG A or AA violation in ${colorScheme}`, () => {
    test.use({ colorScheme });
    tourTests(violations);
  });
}

test.describe('nothing is too small or spills at 320 wide, with usual and with large text', () => {
  test.use({ viewport: { width: 320, height: 568 } });
  tourTests(async (page) => {
    const usual = await page.evaluate(layoutFaults);
    const large = await withLargeText(page, () => page.evaluate(layoutFaults));
    return [...usual, ...large];
  });
});

test('a keyboard alone adds steps one after another', async ({ app, page }) => {
  await openDinner(app, { steps: [] });
  await app.field('Quick add').focus();
  await page.keyboard.type('Shower 20\nDress 15');
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.press('Enter');
  await showsRows(app, 'Shower, 17:25–17:45', 'Dress, 17:45–18:00');
  await expect(app.field('Quick add')).toBeFocused();
});

test('with reduced motion, a sheet is in place from its first frame', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open();
  const bottom = await app.control('New plan').evaluate(async (button) => {
    button.click();
    while (!document.querySelector('[role=dialog]')) await new Promise(requestAnimationFrame);
    return document.querySelector('[role=dialog]').getBoundingClientRect().bottom;
  });
  expect(bottom).toBe(page.viewportSize().height);
});

test('System follows the device while the app is open', async ({ app, page }) => {
  await app.open();
  await app.eventually(app.isDark, false);
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.eventually(app.isDark, true);
});
