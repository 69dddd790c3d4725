import { june, numbered, plan, stored } from '../support/records';
import { hasPendingAt, hasStored, openDinner } from './moves';

const BANNER = 'Reminders off — enable notifications in Settings';

const hasPendingTexts = (app, ...texts) =>
  app.eventually(
    async () => (await app.pending()).map(({ title, body }) => `${title} / ${body}`),
    texts,
  );

async function activateDinner(app) {
  await openDinner(app);
  await app.tap('Activate');
  await hasPendingAt(app, '17:25', '17:45', '17:50');
}

export function reminderScenarios(test) {
  test('Activate sets a reminder for each step and for the deadline @dev', async ({ app }) => {
    await activateDinner(app);
    await app.sees('3 reminders set, next at 17:25');
    await hasPendingTexts(
      app,
      'Start at 17:25: Shower / Until 17:45 · Dinner at 18:00',
      'Start at 17:45: Dress / Until 18:00 · Dinner at 18:00',
      'Dinner at 18:00 / 10 min to go',
    );
  });

  test('Edit cancels the reminders, and the row says so after a kill', async ({ app }) => {
    await activateDinner(app);
    await app.tap('Edit');
    await hasPendingAt(app);
    await hasStored(app, 'plans', 'status', ['draft']);
    await app.restart();
    await app.offers(/^Dinner,.*Draft · reminders off$/);
  });

  test('leaving after an edit offers the reminders again, at the new times only', async ({
    app,
  }) => {
    await activateDinner(app);
    await app.tap('Edit');
    await app.tap('Target, 18:00');
    await app.fill('Time', '18:30');
    await app.tap('Save');
    await app.tap('Back');
    await app.answer('Activate');
    await hasPendingAt(app, '17:55', '18:15', '18:20');
    await app.offers(/^Dinner,.*Reminders on$/);
  });

  test('a plan whose target passed is under Past with nothing pending', async ({ app }) => {
    await activateDinner(app);
    await app.setTime(june(10, '18:01'));
    await app.restart();
    await app.sees('Nothing coming up');
    await app.tap('Past');
    await app.offers(/^Dinner,/);
    await hasPendingAt(app);
    await hasStored(app, 'reminders', 'id', []);
  });

  test('a plan activates without permission, under a banner', async ({ app }) => {
    await openDinner(app, {}, { refusesPermission: true });
    await app.tap('Activate');
    await app.offers(BANNER);
    await hasStored(app, 'plans', 'status', ['active']);
    await hasPendingAt(app);
    await app.tap('Back');
    await app.offers(/^Dinner,.*notifications blocked$/);
    await app.offers(BANNER);
  });

  test('an empty plan does not activate', async ({ app }) => {
    await openDinner(app, { steps: [] });
    await app.tap('Activate');
    await app.sees('Add at least one step');
    await hasStored(app, 'plans', 'status', ['draft']);
  });

  test('a start that has passed warns, and its reminder is skipped', async ({ app }) => {
    await openDinner(app);
    await app.setTime(june(10, '17:30'));
    await app.tap('Activate');
    await app.sees(/should have started at 17:25, 5 min ago/);
    await app.answer('Activate anyway');
    await hasPendingAt(app, '17:45', '17:50');
    await app.sees('1 skipped: the time had already passed');
  });

  test('the detail moves on by itself', async ({ app }) => {
    await activateDinner(app);
    await app.sees('Starts at 17:25');
    await app.seesNo('Now');
    await app.setTime(june(10, '17:30'));
    await app.sees('Next: Dress at 17:45');
    await app.sees(/^1[45]:\d\d$/);
    await app.sees('Now');
    await app.sees('2 reminders set, next at 17:45');
    await app.setTime(june(10, '17:55'));
    await app.sees('Ready at 18:00');
    await app.sees('No reminders left');
    await app.setTime(june(10, '18:01'));
    await app.sees('This plan has ended.');
    await app.seesNo('Now');
  });

  test('a start that is weeks away names its date', async ({ app }) => {
    await openDinner(app, { targetAt: june(24, '18:00') });
    await app.tap('Activate');
    await app.sees('Starts at 17:25 on Thu, Jun 24');
    await app.sees('3 reminders set, next at 17:25 on Thu, Jun 24');
  });

  test('after a flight the instants stay, and read in the new zone', async ({ app }) => {
    await activateDinner(app);
    await app.setZone('America/Los_Angeles');
    await app.foreground();
    await app.sees('15:00 (18:00 New York)');
    await hasPendingTexts(
      app,
      'Start at 14:25: Shower / Until 14:45 · Dinner at 15:00',
      'Start at 14:45: Dress / Until 15:00 · Dinner at 15:00',
      'Dinner at 15:00 / 10 min to go',
    );
    await hasPendingAt(app, '17:25', '17:45', '17:50');
  });

  test('reminders beyond the phone’s room wait, and are set when there is room', async ({
    app,
  }) => {
    const steps = numbered(50, 5);
    const friday = plan({ id: 'friday', title: 'Friday', targetAt: june(11, '18:00'), steps });
    const countFor = (id) => async () =>
      (await app.pending()).filter(({ planId }) => planId === id).length;
    await app.open({ storage: stored(plan({ status: 'active', steps }), friday) });
    await app.tap(/^Friday,/);
    await app.tap('Activate');
    await app.sees(/^42 waiting for room/);
    await app.tap('Back');
    await app.offers(/^Friday,.*42 waiting$/);
    await app.eventually(countFor('dinner'), 51);
    await app.eventually(
      async () => (await app.pending()).at(60).title,
      'Open Countback to keep your reminders coming',
    );

    await app.setTime(june(10, '19:00'));
    await app.restart();
    await app.eventually(countFor('friday'), 51);
  });

  test('Duplicate keeps the clock time across a clock change', async ({ app }) => {
    const zone = 'Europe/Berlin';
    await openDinner(
      app,
      { status: 'active', targetAt: '2027-03-26T07:30:00.000Z', zone },
      { zone, now: '2027-03-25T12:00Z' },
    );
    await app.tap('Duplicate');
    await app.tap('Sat, Mar 27');
    await app.tap('29');
    await app.tap('Save');
    await hasStored(app, 'plans', 'targetAt', [
      '2027-03-26T07:30:00.000Z',
      '2027-03-29T06:30:00.000Z',
    ]);
    await hasStored(app, 'plans', 'status', ['active', 'draft']);
    await hasStored(app, 'steps', 'name', ['Shower', 'Dress', 'Shower', 'Dress']);
  });

  test('Edit on a past plan first asks for a new target', async ({ app }) => {
    await app.open({ now: june(12, '12:00'), storage: stored(plan({ status: 'past' })) });
    await app.tap('Past');
    await app.tap(/^Dinner,/);
    await app.tap('Edit');
    await app.tap('Close');
    await hasStored(app, 'plans', 'status', ['past']);
    await app.tap('Edit');
    await app.tap('Save');
    await app.offers('Activate');
    await hasStored(app, 'plans', 'targetAt', [june(12, '18:00')]);
  });

  test('Delete asks, then takes the plan, its steps and its reminders', async ({ app }) => {
    await activateDinner(app);
    await app.tap('Delete');
    await app.answer('Cancel');
    await hasStored(app, 'plans', 'title', ['Dinner']);
    await app.tap('Delete');
    await app.answer('Delete');
    await app.sees('No plans yet');
    await hasPendingAt(app);
    await hasStored(app, 'steps', 'name', []);
  });
}
