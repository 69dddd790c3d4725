import { june, plan, stored, template } from '../support/records';
import { hasPendingAt, hasStored, openDinner, quickAdd, showsRows } from './moves';

async function saveAsTemplate(app, name) {
  await app.tap('Save as template');
  await app.fill('Template name', name);
  await app.tap('Save');
}

async function planFrom(app, name, title) {
  await app.tap('Templates');
  await app.tap(`Use ${name}`);
  await app.fill('Title', title);
  await app.tap('Save');
}

async function setMinutes(app, row, minutes) {
  await app.tap(row);
  await app.fill('Minutes', minutes);
  await app.tap('Save');
}

export function templateScenarios(test) {
  test('a template gives a new plan its steps, and deleting it changes nothing in that plan @dev', async ({
    app,
  }) => {
    const rows = ['Wake, 17:15–17:25', 'Shower, 17:25–17:45', 'Dress, 17:45–18:00'];
    await openDinner(app, {
      steps: [
        ['Wake', 10],
        ['Shower', 20],
        ['Dress', 15],
      ],
    });
    await saveAsTemplate(app, 'Morning');
    await app.tap('Back');
    await app.tap('New plan');
    await app.fill('Title', 'Interview');
    await app.tap(/^Morning/);
    await app.holds('Title', 'Interview');
    await app.sees('Today at 18:00 · Start by 17:15');
    await app.tap('Save');
    await showsRows(app, ...rows);
    await app.tap('Activate');
    await app.tap('Back');

    await app.tap('Templates');
    await app.tap('Morning, 3 steps · 45 min: Wake, Shower, Dress');
    await app.tap('Delete template');
    await app.sees('Plans made from this template are kept.');
    await app.answer('Delete');
    await app.sees('Save a plan as a template to reuse it.');

    await app.restart();
    await hasPendingAt(app, '17:15', '17:25', '17:45', '17:50');
    await hasStored(app, 'plans', 'templateId', [null, null]);
    await hasStored(app, 'steps', 'templateId', Array(6).fill(null));
    await app.tap(/^Interview,/);
    await app.tap('Edit');
    await showsRows(app, ...rows);
  });

  test('three taps lead from the Templates tab to reminders set', async ({ app }) => {
    await app.open({ storage: stored(template({ location: 'Old Town' })) });
    await app.tap('Templates');
    for (const tap of ['Use Evening', 'Save', 'Activate']) await app.tap(tap);
    await hasPendingAt(app, '17:25', '17:45', '17:50');
    await app.sees('Today at 18:00 · Old Town');
    await hasStored(app, 'plans', 'title', ['Evening']);
  });

  test('Use offers the first day on which the whole routine is ahead', async ({ app }) => {
    await app.open({ now: june(10, '17:30'), storage: stored(template()) });
    await app.tap('Templates');
    await app.tap('Use Evening');
    await app.sees('Tomorrow at 18:00 · Start by 17:25');
  });

  test('using a template twice for one day says so', async ({ app }) => {
    await app.open({ storage: stored(template(), plan({ title: 'Evening' })) });
    await app.tap('Templates');
    await app.tap('Use Evening');
    await app.sees('You already have “Evening” at this time.');
    await app.tap('Tomorrow');
    await app.seesNo(/^You already have/);
  });

  test('a template and the plans made from it change apart', async ({ app }) => {
    await app.open({ storage: stored(template()) });
    await planFrom(app, 'Evening', 'Two');
    await app.tap('Back');
    await planFrom(app, 'Evening', 'One');
    await setMinutes(app, /^Shower,/, '30');
    await app.tap('Back');
    await app.tap('Templates');
    await app.tap(/^Evening,/);
    await setMinutes(app, /^Dress,/, '5');
    await showsRows(app, 'Shower, 25 min before', 'Dress, 5 min before');

    await app.restart();
    await app.offers(/^One,.*Start by 17:15/);
    await app.offers(/^Two,.*Start by 17:25/);
    await planFrom(app, 'Evening', 'Three');
    await app.sees('Start by 17:35');
  });

  test('a taken name offers to replace that template, from a past plan too', async ({ app }) => {
    await app.open({
      now: june(12, '12:00'),
      storage: stored(plan({ steps: [['Nap', 40]] }), template()),
    });
    await app.tap('Past');
    await app.tap(/^Dinner,/);
    await saveAsTemplate(app, ' EVENING ');
    await app.answer('Replace');
    await app.tap('Back');
    await app.tap('Templates');
    await app.offers('EVENING, 1 step · 40 min: Nap');
    await hasStored(app, 'templates', 'id', ['evening']);
  });

  test('a template is duplicated and renamed, but not to a taken name', async ({ app }) => {
    await app.open({ storage: stored(template()) });
    await app.tap('Templates');
    await app.tap(/^Evening,/);
    await app.tap('Duplicate');
    await app.tap('Evening copy, Rename');
    await app.fill('Template name', 'evening');
    await app.tap('Save');
    await app.sees('You already have a template named “Evening”.');
    await app.fill('Template name', 'Late');
    await app.tap('Save');
    await quickAdd(app, 'Taxi 10');
    await app.tap('Back');
    await app.offers('Evening, 2 steps · 35 min: Shower, Dress');
    await app.offers('Late, 3 steps · 45 min: Shower, Dress, Taxi');
  });

  test('a template keeps at least one step', async ({ app }) => {
    await app.open({ storage: stored(template({ steps: [['Nap', 40]] })) });
    await app.tap('Templates');
    await app.tap(/^Evening,/);
    await app.tap(/^Nap,/);
    await app.tap('Delete');
    await app.sees('A template needs at least one step.');
    await hasStored(app, 'steps', 'name', ['Nap']);
  });
}
