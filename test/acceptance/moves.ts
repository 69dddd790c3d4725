// Moves that several scenarios share. `app` is either driver.
import { june, plan, stored } from '../support/records';

export async function newPlan(app, title, time) {
  await app.tap('New plan');
  await app.fill('Title', title);
  await app.fill('Time', time);
  await app.tap('Save');
}

export async function quickAdd(app, ...lines) {
  for (const line of lines) {
    await app.fill('Quick add', line);
    await app.submit('Quick add');
  }
}

/** Opens the app on the dinner plan, with `fields` changed. */
export async function openDinner(app, fields, { preferences, ...options } = {}) {
  await app.open({ storage: stored(plan(fields), { preferences }), ...options });
  await app.tap(/^Dinner,/);
}

/** Each row is a step's name and its times. */
export async function showsRows(app, ...rows) {
  for (const row of rows) await app.offers(new RegExp(`^${row.replace(/[()]/g, '\\$&')},`));
}

export const hasPendingAt = (app, ...times) =>
  app.eventually(
    async () => (await app.pending()).map(({ fireAt }) => fireAt),
    times.map((time) => june(10, time)),
  );

export const records = async (app, key) => JSON.parse((await app.storedText(key)) ?? '[]');

export const hasStored = (app, key, field, values) =>
  app.eventually(async () => (await records(app, key)).map((record) => record[field]), values);
