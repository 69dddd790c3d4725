import { expect } from '@playwright/test';

import { hasPendingAt, hasStored, newPlan, openDinner, quickAdd } from '../acceptance/moves';
import { june, numbered, plan, stored, template } from '../support/records';
import { test } from './app';

test('a due reminder shows over the page, and a tap opens its plan @dev', async ({ app }) => {
  await openDinner(app);
  await app.tap('Activate');
  await app.tap('Back');
  await app.tap('Settings');
  await app.setTime(june(10, '17:24:59'));
  await app.tap(/^Start at 17:25: Shower/);
  await app.sees('Now');
  await app.sees('2 reminders set, next at 17:45');
});

test('plans cut off half-way are backed up, and the rest goes on working', async ({
  app,
  page,
}) => {
  await app.open({ storage: stored(plan(), template()) });
  await app.tap(/^Dinner,/);
  await app.tap('Activate');
  await hasPendingAt(app, '17:25', '17:45', '17:50');
  const cut = await page.evaluate(() => (localStorage.plans = localStorage.plans.slice(0, 100)));

  await app.restart();
  await app.sees(/^Some saved data couldn't be read \(plans\)/);
  await app.eventually(() => app.storedText('backup:plans:1'), cut);
  await hasPendingAt(app);
  await newPlan(app, 'Lunch', '13');
  await app.restart();
  await app.offers(/^Lunch,/);
  await app.tap('Templates');
  await app.offers('Evening, 2 steps · 35 min: Shower, Dress');
});

test('a double click acts once, and does not reach what comes up under it', async ({ app }) => {
  await app.open({ storage: stored(template()) });
  await app.tap('Templates');
  for (const name of ['Use Evening', 'Save', 'Activate', 'Duplicate', 'Save']) {
    await app.control(name).dblclick({ delay: 30 });
  }
  await app.offers('Activate');
  await hasStored(app, 'plans', 'status', ['active', 'draft']);
});

test('markup in a title stays text', async ({ app }) => {
  const title = '<img src=x onerror=alert(1)> שלום 👨‍👩‍👧';
  await app.open();
  await newPlan(app, title, '18');
  await app.restart();
  await app.sees(title);
});

test.describe('with a position', () => {
  test.use({ geolocation: { latitude: 40.7, longitude: -74 }, permissions: ['geolocation'] });

  test('the map shows once a place has coordinates, and a tap on it can be estimated', async ({
    app,
    page,
  }) => {
    const map = page.getByRole('img', { name: 'Map' });
    await openDinner(app);
    await app.tap('Add travel');
    await app.holds('From', '');
    await expect(map).toHaveCount(0);
    await app.tap('Use current location');
    await app.holds('From', 'Current location');
    await map.click({ position: { x: 20, y: 20 } });
    await app.tap('Estimate');
    await app.sees('9 + 10 buffer = 19 min');
  });
});

test('a wide window has the dev panel, whose sample data loads @dev', async ({ app, page }) => {
  await page.setViewportSize({ width: 1000, height: 900 });
  await app.open();
  await app.tap('Load sample data');
  await app.offers(/^In progress/);
  await app.tap('denied');
  await app.offers(/^Reminders off/);
  await app.tap('granted');
  await app.seesNo(/^Reminders off/);
});

test('the tab under a sheet stays in view, and the other tabs do not', async ({ app, page }) => {
  await app.open();
  await app.tap('Settings');
  await app.tap('Plans');
  await app.tap('New plan');
  await app.holds('Title', '');
  await expect(page.getByText('No plans yet')).toBeVisible();
  await expect(page.getByText('Appearance')).toBeHidden();
});

test('quick add and the start both stay in view as a long list grows', async ({ app }) => {
  await openDinner(app, { steps: numbered(12, 5) });
  await quickAdd(app, 'Walk 10', 'Wait 10', 'Board 10');
  await expect(app.field('Quick add')).toBeInViewport();
  await expect(app.text('Start by 16:30').first()).toBeInViewport();
});

test('a browser that refuses its location leaves the origin to be typed', async ({ app }) => {
  await openDinner(app);
  await app.tap('Add travel');
  await app.tap('Use current location');
  await app.sees(/Type where you leave from\.$/);
});

test('a long history scrolls all the way to its oldest plan', async ({ app, page }) => {
  const daysAgo = (days) =>
    new Date(Date.parse(june(10, '08:00')) - days * 86_400_000).toISOString();
  const history = Array.from({ length: 100 }, (_, days) =>
    plan({ id: `${days}`, title: `Run ${days}`, targetAt: daysAgo(days) }),
  );
  await app.open({ storage: stored(...history) });
  await app.tap('Past');
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(app.text('Run 99')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0], timeout: 60_000 });
});
