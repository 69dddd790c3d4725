// Builds stored records by hand, so that no test leans on the code under test for its input.

export const NEW_YORK = 'America/New_York';

/** A clock time in New York in June 2027. */
export const june = (day, time) =>
  new Date(`2027-06-${String(day).padStart(2, '0')}T${time}-04:00`).toISOString();

export const NOON = june(10, '12:00');

export const step = (name, durationMin, more) => ({
  name,
  kind: 'activity',
  durationMin,
  remind: true,
  leadMin: 0,
  ...more,
});

function stepsOf(ownerId, ids, steps) {
  return steps.map((fields, order) => ({
    id: `${ownerId}-${order}`,
    planId: null,
    templateId: null,
    ...ids,
    order,
    ...step(...fields),
  }));
}

const showerAndDress = [
  ['Shower', 20],
  ['Dress', 15],
];

/** By default: dinner on Thursday June 10 at 18:00, after Shower 20 and Dress 15. */
export function plan({ id = 'dinner', steps = showerAndDress, ...fields } = {}) {
  const record = {
    id,
    title: 'Dinner',
    targetAt: june(10, '18:00'),
    location: null,
    status: 'draft',
    createdAt: june(1, '09:00'),
    updatedAt: june(1, '09:00'),
    templateId: null,
    zone: NEW_YORK,
    ...fields,
  };
  return { plans: [record], steps: stepsOf(id, { planId: id }, steps) };
}

export function template({ id = 'evening', steps = showerAndDress, ...fields } = {}) {
  const record = {
    id,
    name: 'Evening',
    createdAt: june(1, '09:00'),
    clockTime: 18 * 60,
    ...fields,
  };
  return { templates: [record], steps: stepsOf(id, { templateId: id }, steps) };
}

export const numbered = (count, minutes) =>
  Array.from({ length: count }, (_, index) => [`Step ${index + 1}`, minutes]);

/** Plans, templates and `{ preferences }`, as the text under each storage key. */
export function stored(...parts) {
  const list = (key) => JSON.stringify(parts.flatMap((part) => part[key] ?? []));
  const preferences = Object.assign({}, ...parts.map((part) => part.preferences));
  return {
    plans: list('plans'),
    steps: list('steps'),
    templates: list('templates'),
    preferences: JSON.stringify(preferences),
  };
}
