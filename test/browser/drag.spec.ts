import { expect } from '@playwright/test';

import { hasStored, openDinner, records, showsRows } from '../acceptance/moves';
import { june, numbered, plan, stored, template } from '../support/records';
import { test } from './app';
import { centreOf, finger, mouse } from './pointers';

async function grab(app, pointer, name) {
  const handle = app.control(`Reorder ${name}`);
  // Waits until nothing covers the handle.
  await handle.hover({ trial: true });
  const start = await centreOf(handle);
  await pointer.down(start);
  return start;
}

for (const [kind, pointerOn] of Object.entries({ mouse, finger })) {
  test(`a drag by ${kind} shows its times before the drop, and keeps them @dev`, async ({
    app,
    page,
  }) => {
    const pointer = await pointerOn(page);
    await openDinner(app);
    await app.control('Reorder Shower').hover({ trial: true });
    const top = await centreOf(app.control('Reorder Shower'));
    await grab(app, pointer, 'Dress');
    await pointer.glide(top);
    await app.sees('17:25–17:40');
    await app.sees('17:40–18:00');
    await hasStored(app, 'steps', 'name', ['Shower', 'Dress']);

    await pointer.up();
    await showsRows(app, 'Dress, 17:25–17:40', 'Shower, 17:40–18:00');
    await app.restart();
    await app.tap(/^Dinner,/);
    await showsRows(app, 'Dress, 17:25–17:40', 'Shower, 17:40–18:00');
  });

  test(`a drag by ${kind} lands right in a scrolled list, and scrolls it at the edge`, async ({
    app,
    page,
  }) => {
    const pointer = await pointerOn(page);
    const placeOf = (name) => async () =>
      (await records(app, 'steps')).findIndex((step) => step.name === name) + 1;
    await openDinner(app, { steps: numbered(50, 5) });
    await app
      .control('Reorder Step 20')
      .evaluate((handle) => handle.scrollIntoView({ block: 'center' }));
    await app.control('Reorder Step 22').hover({ trial: true });
    const below = await centreOf(app.control('Reorder Step 22'));
    await grab(app, pointer, 'Step 20');
    await pointer.glide(below);
    await pointer.up();
    await app.eventually(placeOf('Step 20'), 22);

    const start = await grab(app, pointer, 'Step 21');
    await pointer.glide({ ...start, y: 60 });
    await expect(app.text('50 steps · 4 h 10 min')).toBeInViewport({ timeout: 30_000 });
    await pointer.up();
    await app.eventually(placeOf('Step 21'), 1);
  });

  test(`a swipe by ${kind} deletes a plan, after asking`, async ({ app, page }) => {
    const pointer = await pointerOn(page);
    const swipe = async () => {
      await app.control(/^Dinner,/).hover({ trial: true });
      const { x, y } = await centreOf(app.control(/^Dinner,/));
      await pointer.down({ x: x + 60, y });
      await pointer.glide({ x: x - 60, y });
      await pointer.up();
    };
    await app.open({ storage: stored(plan()) });
    await swipe();
    await app.answer('Cancel');
    await app.tap(/^Dinner,/);
    await app.tap('Back');
    await swipe();
    await app.answer('Delete');
    await app.sees('No plans yet');
  });
}

test('a flick past the first step lands on top, also after a drag that went nowhere', async ({
  app,
  page,
}) => {
  const pointer = await mouse(page);
  await openDinner(app, { steps: numbered(3, 5) });
  const start = await grab(app, pointer, 'Step 2');
  await pointer.glide({ ...start, y: start.y + 15 });
  await pointer.up();
  const last = await grab(app, pointer, 'Step 3');
  await pointer.glide({ ...last, y: last.y - 20 });
  await pointer.glide({ ...last, y: 80 }, 1);
  await pointer.up();
  await hasStored(app, 'steps', 'name', ['Step 3', 'Step 1', 'Step 2']);
});

test('a template’s offsets follow a drag', async ({ app, page }) => {
  const pointer = await mouse(page);
  await app.open({ storage: stored(template()) });
  await app.tap('Templates');
  await app.tap(/^Evening,/);
  const start = await grab(app, pointer, 'Dress');
  await pointer.glide({ ...start, y: start.y - 70 });
  await app.sees('20 min before');
  await app.seesNo('15 min before');
});

test('a drag lands right after a row above has grown', async ({ app, page }) => {
  const pointer = await mouse(page);
  await openDinner(app, { steps: numbered(3, 5) });
  await app.tap(/^Step 1,/);
  await app.fill('Name', 'W'.repeat(60));
  await app.tap('Save');
  const start = await grab(app, pointer, 'Step 2');
  await pointer.glide({ ...start, y: start.y - 20 });
  await pointer.up();
  // Neither that nudge nor a plain click moves anything, or leaves a row lifted.
  await app.tap('Reorder Step 3');
  const last = await grab(app, pointer, 'Step 3');
  await pointer.glide({ ...last, y: start.y });
  await pointer.up();
  await hasStored(app, 'steps', 'id', ['dinner-0', 'dinner-2', 'dinner-1']);
});

test('a press and a release within one frame leave no row lifted', async ({ app, page }) => {
  await openDinner(app, { steps: numbered(20, 5) });
  await app.control('Reorder Step 20').waitFor();
  await app.control('Reorder Step 3').hover();
  // The scroll leaves Reanimated waiting for a frame, and none runs while the clock is paused.
  await page.clock.pauseAt(june(10, '12:30'));
  await page.mouse.wheel(0, 5);
  await page.waitForTimeout(300);
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.resume();
  await app.tap(/^Step 2,/);
  await app.holds('Name', 'Step 2');
});
