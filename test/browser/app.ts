import { test as base, expect } from '@playwright/test';

import { NEW_YORK, NOON } from '../support/records';

/** Drives the app in Chromium. `test/support/renderApp.tsx` has the same methods for Jest. */
function driver(page) {
  let devTools;
  const visible = { visible: true };
  const text = (wanted) =>
    page
      .getByText(wanted, { exact: true })
      .filter(visible)
      .and(page.locator(':not([inert] *, [aria-hidden=true] *)'));
  const field = (name) => page.getByRole('textbox', { name, exact: true });
  const control = (name) =>
    ['button', 'tab', 'radio', 'switch']
      .map((role) => page.getByRole(role, { name, exact: true }))
      .reduce((either, other) => either.or(other));
  const ready = () => page.getByRole('tab', { name: 'Plans' }).waitFor({ timeout: 0 });
  const setZone = (timezoneId) => devTools.send('Emulation.setTimezoneOverride', { timezoneId });

  return {
    text,
    field,
    control,
    setZone,

    async open({ now = NOON, zone = NEW_YORK, storage = {}, refusesPermission = false } = {}) {
      devTools = await page.context().newCDPSession(page);
      await setZone(zone);
      await page.clock.install({ time: now });
      await page.addInitScript((entries) => {
        if (sessionStorage.isSeeded) return;
        sessionStorage.isSeeded = true;
        Object.assign(localStorage, entries);
      }, storage);
      await page.goto(refusesPermission ? '/?notifications=denied' : '/');
      await ready();
    },

    async restart() {
      await page.reload();
      await ready();
    },

    setTime: (time) => page.clock.setSystemTime(time),
    foreground: () => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange'))),
    tap: (name) => control(name).click(),
    fill: (name, value) => field(name).fill(value),
    submit: (name) => field(name).press('Enter'),

    async answer(name) {
      const button = page.getByRole('alertdialog').getByRole('button', { name, exact: true });
      await button.click();
      await button.waitFor({ state: 'detached' });
    },

    sees: (wanted) => expect(text(wanted).first()).toBeVisible(),
    seesNo: (unwanted) => expect(text(unwanted)).toHaveCount(0),
    offers: (name) => expect(control(name).first()).toBeVisible(),
    holds: (name, value) => expect(field(name)).toHaveValue(value),
    hasChosen: (name) => expect(control(name)).toHaveAttribute('aria-pressed', 'true'),
    eventually: (read, wanted) => expect.poll(read).toEqual(wanted),
    pending: () => page.evaluate(() => window.countbackDev.pending()),
    storedText: (key) => page.evaluate((name) => localStorage.getItem(name), key),
    isDark: () =>
      page
        .getByRole('heading')
        .first()
        .evaluate((heading) => getComputedStyle(heading).color === 'rgb(255, 255, 255)'),
  };
}

/** Every browser test also fails on a console warning, and on a request to another origin. */
export const test = base.extend({
  async app({ page, baseURL }, provide) {
    const complaints = [];
    page.on('pageerror', (error) => complaints.push(error.stack));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) complaints.push(message.text());
    });
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        complaints.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await provide(driver(page));
    expect(complaints).toEqual([]);
  },
});
