import { june, numbered, plan, stored } from '../support/records';
import { hasStored, newPlan, openDinner, quickAdd, showsRows } from './moves';

export function timelineScenarios(test) {
  test('a fresh install is empty', async ({ app }) => {
    await app.open();
    await app.sees('No plans yet');
    await app.tap('Templates');
    await app.sees('Save a plan as a template to reuse it.');
  });

  test('steps count back from the target, and are there after a restart @dev', async ({ app }) => {
    await app.open();
    await newPlan(app, 'Dinner', '6pm');
    await app.sees('Start by 18:00');
    await quickAdd(app, 'Shower 20');
    await app.tap('Add activity');
    await app.fill('Name', 'Dress');
    await app.fill('Minutes', '15');
    await app.sees('Start by 17:25');
    await app.tap('Save');
    await showsRows(app, 'Shower, 17:25–17:45', 'Dress, 17:45–18:00');

    await app.restart();
    await app.tap('Dinner, Thu, Jun 10 at 18:00, Start by 17:25, Draft · reminders off');
    await showsRows(app, 'Shower, 17:25–17:45', 'Dress, 17:45–18:00');
    await app.sees('Start by 17:25');
  });

  test('a step moves without a drag, and Undo moves it back', async ({ app }) => {
    await openDinner(app);
    await app.tap(/^Dress,/);
    await app.tap('Move up');
    await app.sees('Position: 1 of 2, 17:25–17:40');
    await app.tap('Close');
    await showsRows(app, 'Dress, 17:25–17:40', 'Shower, 17:40–18:00');
    await app.tap('Undo');
    await showsRows(app, 'Shower, 17:25–17:45', 'Dress, 17:45–18:00');
  });

  test('Undo brings a deleted step back to its place', async ({ app }) => {
    await openDinner(app);
    await app.tap(/^Shower,/);
    await app.tap('Delete');
    await app.sees('Start by 17:45');
    await app.tap('Undo');
    await showsRows(app, 'Shower, 17:25–17:45', 'Dress, 17:45–18:00');
  });

  test('steps keep their length across the spring clock change', async ({ app }) => {
    const steps = [
      ['Pack', 30],
      ['Drive', 45],
    ];
    await app.open({
      now: '2027-03-14T03:00Z',
      storage: stored(plan({ targetAt: '2027-03-14T07:30:00.000Z', steps })),
    });
    await app.sees('Pack in 3 h 15 min');
    await app.tap(/^Dinner,/);
    await showsRows(app, 'Pack, 01:15–01:45', 'Drive, 01:45–03:30');
    await app.sees('Clocks go forward 1 h');
  });

  test('a time that spring skips moves forward, with a notice', async ({ app }) => {
    await app.open({ now: '2027-03-14T03:00Z' });
    await app.tap('New plan');
    await app.fill('Time', '2:30');
    await app.sees('Clocks skip 02:30 on that day, so the target moves to 03:30.');
  });

  test('the two 01:30s of autumn are told apart', async ({ app }) => {
    const steps = [
      ['Pack', 60],
      ['Drive', 60],
    ];
    await openDinner(app, { targetAt: '2027-11-07T07:30:00.000Z', steps });
    await showsRows(app, 'Pack, 01:30 (1st)–01:30 (2nd)', 'Drive, 01:30 (2nd)–02:30');
    await app.sees('Clocks go back 1 h');
  });

  test('a start on the day before names its day', async ({ app }) => {
    const steps = [
      ['Walk', 30],
      ['Queue', 15],
    ];
    await openDinner(app, { targetAt: '2028-01-01T05:20:00.000Z', steps });
    await app.sees('Start by Fri 23:35');
    await showsRows(app, 'Walk, Fri 23:35–Sat 00:05', 'Queue, Sat 00:05–00:20');
    await app.sees('Saturday, Jan 1');
  });

  test('noon and midnight read 12:00 on a 12-hour clock', async ({ app }) => {
    await openDinner(app, { targetAt: june(11, '12:15') }, { preferences: { use24h: false } });
    await showsRows(app, 'Shower, 11:40 AM–12:00 PM');
    await app.tap(/change details$/);
    await app.fill('Time', '00:15');
    await app.tap('Save');
    await showsRows(app, 'Shower, Thu 11:40 PM–Fri 12:00 AM');
  });

  test('an evening picked in Los Angeles stays on its day @dev', async ({ app }) => {
    await app.open({ now: june(2, '12:00'), zone: 'America/Los_Angeles' });
    await app.tap('New plan');
    await app.fill('Title', 'Concert');
    await app.tap('Pick a date');
    await app.tap('10');
    await app.fill('Time', '20:00');
    await app.tap('Save');
    await app.offers(/^Concert, Thu, Jun 10 at 20:00/);
    await hasStored(app, 'plans', 'targetAt', ['2027-06-11T03:00:00.000Z']);
  });

  test('a time can be picked without typing', async ({ app }) => {
    await app.open({ storage: stored({ preferences: { use24h: false } }) });
    await app.tap('New plan');
    await app.tap('Pick from a clock');
    await app.tap('AM');
    await app.tap('6:00 AM');
    await app.tap('6:10 AM');
    await app.sees('Tomorrow at 6:10 AM');
  });

  test('48 hours fit, and one more minute is refused', async ({ app }) => {
    await openDinner(app, { steps: [] }, { now: june(7, '12:00') });
    await quickAdd(app, 'Soak 1440', 'Dry 24h', 'Fold 1');
    await app.sees('A plan can take at most 48 hours. This is 1 min over.');
    await app.holds('Quick add', 'Fold 1');
    await app.tap(/^Soak,/);
    await app.holds('Hours', '24');
    await app.tap('Save');
    await app.sees('2 steps · 48 h');
    await app.sees('Start by Tue 18:00');
  });

  test('a 51st step is refused', async ({ app }) => {
    await openDinner(app, { steps: numbered(50, 5) });
    await quickAdd(app, 'One more 5');
    await app.sees('A plan can have at most 50 steps.');
    await app.holds('Quick add', 'One more 5');
  });

  test('midnight moves Tomorrow to Today while the app is open', async ({ app }) => {
    await app.open({ now: june(9, '23:58'), storage: stored(plan()) });
    await app.sees('Tomorrow');
    await app.setTime(june(10, '00:01'));
    await app.sees('Today');
    await app.tap('New plan');
    await app.fill('Title', 'Lunch');
    await app.tap('Tomorrow');
    await app.fill('Time', '12');
    await app.tap('Save');
    await hasStored(app, 'plans', 'targetAt', [june(10, '18:00'), june(11, '12:00')]);
  });

  test('a time that has passed means tomorrow, unless Today was picked', async ({ app }) => {
    await app.open();
    await app.tap('New plan');
    await app.fill('Title', 'Run');
    await app.fill('Time', '7');
    await app.hasChosen('Tomorrow');
    await app.tap('Today');
    await app.tap('Save');
    await app.sees('That time has passed. Pick a target in the future.');
    await hasStored(app, 'plans', 'title', []);
  });

  test('a form says what is wrong, and asks before it drops what was typed', async ({ app }) => {
    await app.open();
    await newPlan(app, ' ', '25:00');
    await app.sees('Enter a title.');
    await app.sees('That is not a time. Try 18:00 or 6:00 PM.');
    await app.fill('Title', 'x'.repeat(81));
    await app.sees('Use at most 80 characters. This has 81.');
    await app.tap('Close');
    await app.answer('Cancel');
    await app.holds('Time', '25:00');
    await app.tap('Close');
    await app.answer('Discard');
    await app.sees('No plans yet');
  });

  test('quick add shows its reading, keeps what it refuses, and opens a bare name', async ({
    app,
  }) => {
    await openDinner(app, { steps: [] });
    await app.fill('Quick add', 'Proof 1h30');
    await app.sees('Proof · 1 h 30 min');
    await quickAdd(app, 'Nap 25h');
    await app.sees('A step takes 1 to 1440 whole minutes (up to 24 h).');
    await app.holds('Quick add', 'Nap 25h');
    await quickAdd(app, 'Shower');
    await app.holds('Name', 'Shower');
    await app.fill('Name', 'Bus 42');
    await app.tap('45 min');
    await app.tap('Shorter');
    await app.tap('Save');
    await showsRows(app, 'Bus 42, 17:20–18:00');
  });

  test('pasted lines add a step each, and a bad one stays to be mended', async ({ app }) => {
    await openDinner(app, { steps: [] });
    await app.fill('Quick add', '- Shower 20\n- Nap 0\n\n- Dress 15\n');
    await showsRows(app, 'Shower, 17:25–17:45', 'Dress, 17:45–18:00');
    await app.holds('Quick add', '- Nap 0');
  });

  test('a step left in quick add is not dropped without a question', async ({ app }) => {
    await openDinner(app);
    await app.fill('Quick add', 'Drive 30');
    await app.tap('Activate');
    await app.sees('“Drive 30” is still in Quick add.');
    await app.answer('Cancel');
    await app.tap('Back');
    await app.answer('Go on without it');
    await app.offers(/^Dinner,.*Start by 17:25, Draft/);
  });

  test('Enter goes from field to field, and saves from the last', async ({ app }) => {
    await app.open();
    await app.tap('New plan');
    await app.fill('Title', 'Lunch');
    await app.submit('Title');
    await app.fill('Time', '14');
    await app.submit('Location');
    await app.sees('Start by 14:00');
  });

  test('a name used before is offered with its last duration', async ({ app }) => {
    await app.open({ storage: stored(plan()) });
    await newPlan(app, 'Party', '21:00');
    await app.fill('Quick add', 'sh');
    await app.tap('Shower · 20 min');
    await showsRows(app, 'Shower, 20:40–21:00');
  });

  test('a draft whose target passes stays open and asks for a new one', async ({ app }) => {
    await openDinner(app);
    await app.setTime(june(10, '18:01'));
    await app.tap('The target has passed. Pick a new one.');
    await app.hasChosen('Tomorrow');
    await app.fill('Time', '19:00');
    await app.tap('Save');
    await app.offers(/^Dinner, Today at 19:00/);
    await hasStored(app, 'plans', 'status', ['draft']);
  });
}
