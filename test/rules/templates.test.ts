import * as fc from 'fast-check';

import { plan, step, stored, template } from '../support/records';
import { contentsOf, details, holdsFor, launchWith, relaunch } from '../support/stores';

const fromHere = {
  originLabel: 'Current location',
  originLat: 40.7,
  originLon: -74,
  destLabel: 'Airport',
  destLat: 40.6,
  destLon: -73.8,
  mode: 'transit',
  estimateMin: 25,
  manualOverride: true,
  bufferMin: 10,
  estimatedAt: null,
};
const tripFrom = (originLabel) => [
  'Train',
  35,
  { kind: 'travel', leadMin: 5, travel: { ...fromHere, originLabel } },
];

const contentOf = ({ steps }) => steps.map(({ id, planId, templateId, ...content }) => content);
const without = (contents, owner) => ({ ...contents, [owner]: undefined });

/** Each operation returns its subject, and what that should now be a copy of. */
const operations = {
  saveOrReplace({ actions, read }, { aPlan, name }) {
    actions.saveAsTemplate(aPlan, name);
    const { id } = read.templates().find((saved) => saved.name === name);
    return [`template:${id}`, `plan:${aPlan.id}`];
  },
  apply({ actions }, { aTemplate, name }) {
    const source = `template:${aTemplate.id}`;
    return [`plan:${actions.createPlan(details(name), source)}`, source];
  },
  editPlan: (store, { aPlan, number }) => edit(store, `plan:${aPlan.id}`, number),
  editTemplate: (store, { aTemplate, number }) => edit(store, `template:${aTemplate.id}`, number),
  rename({ actions }, { aTemplate, name }) {
    actions.renameTemplate(aTemplate, name);
    return [`template:${aTemplate.id}`];
  },
  duplicate: ({ actions }, { aTemplate }) => [
    `template:${actions.duplicateTemplate(aTemplate)}`,
    `template:${aTemplate.id}`,
  ],
  delete({ actions }, { aTemplate }) {
    actions.deleteTemplate(aTemplate.id);
    return [`template:${aTemplate.id}`];
  },
  async restart(store) {
    Object.assign(store, await relaunch(store));
    return [];
  },
};

function edit({ actions, read }, owner, number) {
  const { id } = read.steps(owner).at(-1);
  const edits = [
    () => actions.addStep(owner, step('Added', number + 1)),
    () => actions.updateStep(owner, id, step('Changed', number + 1)),
    () => actions.moveStep(owner, id, 0),
    () => read.steps(owner).length > 1 && actions.deleteStep(owner, id),
  ];
  edits[number % edits.length]();
  return [owner];
}

const anyOperation = fc.tuple(
  fc.constantFrom(...Object.keys(operations)),
  fc.nat(30),
  fc.constantFrom('Morning', 'MORNING', 'Evening', 'Gym'),
);

test('no operation changes anything but its own subject', () =>
  holdsFor(
    fc.asyncProperty(fc.array(anyOperation, { minLength: 5, maxLength: 25 }), async (history) => {
      const store = await launchWith(
        stored(plan({ steps: [['Pack', 10], tripFrom('Home')] }), template()),
      );
      for (const [operation, number, name] of history) {
        const pick = (records) => records[number % records.length];
        const aTemplate = pick(store.read.templates());
        const inputs = { aTemplate, aPlan: pick(store.read.agenda().current), name, number };
        const before = contentsOf(store);
        const [subject, source] = await operations[aTemplate ? operation : 'saveOrReplace'](
          store,
          inputs,
        );
        const after = contentsOf(store);

        if (aTemplate && operation === 'delete') {
          expect(after[subject]).toBeUndefined();
          for (const record of Object.values(before)) {
            if (record.templateId === aTemplate.id) record.templateId = null;
          }
        }
        expect(without(after, subject)).toEqual(without(before, subject));
        if (source) expect(contentOf(after[subject])).toEqual(contentOf(before[source]));
      }

      const reopened = await relaunch(store);
      reopened.close();
      const ids = Object.values(contentsOf(reopened)).flatMap(({ steps }) =>
        steps.map(({ id }) => id),
      );
      const storedIds = JSON.parse(store.device.disk.rows.get('steps')).map(({ id }) => id);
      const names = reopened.read.templates().map((saved) => saved.name.toLowerCase());
      expect(storedIds.sort()).toEqual([...new Set(ids)].sort());
      expect(names).toEqual([...new Set(names)]);
    }),
    200,
  ));

test('a template keeps a trip whole, except for where the user was standing', async () => {
  const { read, actions } = await launchWith(
    stored(plan({ steps: [tripFrom('Current location')] })),
  );
  actions.saveAsTemplate(read.plan('dinner'), 'Airport');
  const copy = actions.createPlan(details('Flight'), `template:${read.templates()[0].id}`);
  expect(read.steps(`plan:${copy}`)[0].travel).toEqual({
    ...fromHere,
    originLat: null,
    originLon: null,
  });
  expect(read.steps('plan:dinner')[0].travel).toEqual(fromHere);
});
