import { sampleData } from '../../dev/sampleData';
import { NEW_YORK, june, numbered, plan, stored, template } from '../support/records';

const granted = { 'dev:phone': JSON.stringify({ permission: 'granted' }) };

/** Walks through every screen and sheet, and calls `visit` with a name at each. */
export const tours = {
  async empty(app, visit) {
    await app.open();
    await visit('plans');
    await app.tap('Templates');
    await visit('templates');
    await app.tap('Settings');
    await visit('settings');
    await app.text(/^Countback \d/).scrollIntoViewIfNeeded();
    await visit('settings-end');
    await app.tap('Plans');
    await app.tap('New plan');
    await visit('new-plan');
    await app.tap('Pick a date');
    await visit('calendar');
    await app.tap('Today');
    await app.tap('Pick from a clock');
    await visit('clock');
    await app.fill('Title', 'Dinner');
    await app.tap('Save');
    await visit('editor');
    await app.tap('Add activity');
    await visit('step-sheet');
    await app.tap('Close');
    await app.tap('Add travel');
    await app.tap('Estimate');
    await visit('travel-sheet');
  },

  async full(app, visit) {
    const now = june(10, '17:02:20');
    await app.open({
      now,
      storage: { ...stored(sampleData(Date.parse(now), NEW_YORK)), ...granted },
    });
    await visit('plans');
    await app.tap('Past');
    await visit('past');
    await app.tap('Current');
    await app.tap(/^In progress/);
    await visit('detail');
    await app.tap('Delete');
    await visit('confirmation');
    await app.answer('Cancel');
    await app.tap('Edit');
    await visit('editor');
    await app.tap(/^Shower,/);
    await app.tap('Move up');
    await visit('step-sheet');
    await app.tap('Close');
    await visit('undo');
    await app.tap(/^Transit to Old Town,/);
    await app.fill('From', '40.68, -73.97');
    await app.fill('To', '40.74, -73.99');
    await app.tap('Estimate');
    await visit('travel-sheet');
    await app.tap('Save');
    await app.tap('Back');
    await visit('leaving');
    await app.answer('Leave as draft');
    await app.tap(/^Flight to Lisbon,/);
    await visit('flight');
    await app.tap('Save as template');
    await visit('template-name');
    await app.tap('Close');
    await app.tap('Back');
    await app.tap('Templates');
    await app.seesNo(/^Kept as a draft/);
    await visit('templates');
    await app.tap('Use School run');
    await visit('use-template');
    await app.tap('Close');
    await app.tap(/^Sourdough,/);
    await visit('template-editor');
  },

  async extremes(app, visit) {
    const long = (length) =>
      'Collect Grandmother Wilhelmina from the international arrivals hall in Terminal 5'.slice(
        0,
        length,
      );
    const steps = [[long(60), 1440], ['W'.repeat(60), 95], ...numbered(48, 5)];
    const fields = {
      title: long(80),
      location: long(80),
      targetAt: june(11, '15:00'),
      zone: 'America/Los_Angeles',
    };
    const storage = stored(
      plan({ ...fields, status: 'active', steps }),
      template({ name: long(40), steps }),
      {
        preferences: { use24h: false },
      },
    );
    await app.open({ storage: { ...storage, reminders: '[{"id' }, refusesPermission: true });
    await visit('notices');
    await app.tap('Dismiss');
    await app.control(/^Collect Grandmother/).scrollIntoViewIfNeeded();
    await visit('plans');
    await app.tap(/^In progress/);
    await visit('detail');
    await app.tap('Edit');
    await visit('editor');
    await app.fill('Quick add', 'Step');
    await visit('suggestions');
    await app.fill('Quick add', 'One more 5');
    await app.submit('Quick add');
    await visit('refusal');
    await app.tap('Back');
    await app.answer('Leave as draft');
    await app.tap('Templates');
    await visit('templates');
    await app.tap(/^Use /);
    await app.tap('Pick from a clock');
    await visit('use-template');
  },
};

/** Waits until sheets and the tab pill have stopped moving. */
export const settle = (page) => page.waitForTimeout(500);

/** A browser has no text size setting that reaches the app, so this scales each size by 1.5. */
export async function withLargeText(page, look) {
  const rules = Array.from(
    { length: 40 },
    (_, size) => `[class~="text-[${size}px]"] { font-size: ${size * 1.5}px !important }`,
  );
  const style = await page.addStyleTag({ content: rules.join('\n') });
  const seen = await look();
  await style.evaluate((element) => element.remove());
  return seen;
}
