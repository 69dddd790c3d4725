import { plan, stored } from '../support/records';
import { hasPendingAt, openDinner, showsRows } from './moves';

export function travelAndSettingsScenarios(test) {
  test('a trip takes its minutes plus the buffer, with the defaults from Settings @dev', async ({
    app,
  }) => {
    await app.open({
      storage: stored(plan({ location: 'Old Town' }), { preferences: { bufferMin: 0 } }),
    });
    await app.tap('Settings');
    await app.fill('Default buffer in minutes', '10');
    await app.fill('Step lead time in minutes', '7');
    await app.tap('Walk');
    await app.restart();
    await app.tap(/^Dinner,/);
    await app.tap('Add travel');
    await app.holds('To', 'Old Town');
    await app.fill('Travel minutes', '25');
    await app.sees('25 + 10 buffer = 35 min');
    await app.tap('Save');
    await app.offers('Walk to Old Town, 17:25–18:00, 35 min, reminder 7 min ahead');
    await app.sees('Start by 16:50');
  });

  test('when the estimate fails, typed minutes still save', async ({ app }) => {
    await openDinner(app);
    await app.tap('Add travel');
    await app.fill('From', '12 Elm Street');
    await app.fill('To', 'Airport');
    await app.tap('Estimate');
    await app.sees("Couldn't get a route estimate — enter minutes manually");
    await app.tap('Save');
    await app.sees('Enter how many minutes the trip takes.');
    await app.fill('Travel minutes', '40');
    await app.tap('Save');
    await showsRows(app, 'Drive to Airport, 17:10–18:00');
  });

  test('Dark takes effect at once and stays after a restart', async ({ app }) => {
    await app.open();
    await app.tap('Settings');
    await app.eventually(app.isDark, false);
    await app.tap('Dark');
    await app.eventually(app.isDark, true);
    await app.restart();
    await app.eventually(app.isDark, true);
    await app.tap('New plan');
    await app.eventually(app.isDark, true);
  });

  test('the deadline lead and the clock format reach an active plan at once', async ({ app }) => {
    await openDinner(app);
    await app.tap('Activate');
    await app.tap('Back');
    await app.tap('Settings');
    await app.offers('Notifications, Allowed');
    await app.fill('Deadline lead time in minutes', '60');
    await app.tap('24-hour clock');
    await hasPendingAt(app, '17:00', '17:25', '17:45');
    await app.eventually(async () => (await app.pending())[0].title, 'Dinner at 6:00 PM');
  });

  test('a setting past its range is refused, and the old value stays', async ({ app }) => {
    await app.open();
    await app.tap('Settings');
    for (const typed of ['1', '12', '121']) await app.fill('Default buffer in minutes', typed);
    await app.sees('Use whole minutes, from 0 to 120. It is still 10.');
    await app.holds('Default buffer in minutes', '121');
  });
}
