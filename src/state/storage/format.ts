import * as v from 'valibot';

import {
  PlanSchema,
  PreferencesSchema,
  ScheduledReminderSchema,
  StepSchema,
  TemplateSchema,
  type Preferences,
} from '@/planning/records';

export const FORMAT = 1;

/** What could be kept of a stored value, and whether that was all of it. */
interface Salvage<T> {
  value: T;
  isWhole: boolean;
}

function records<T extends { id: string }>(schema: v.GenericSchema<unknown, T>) {
  return (json: unknown = []): Salvage<T[]> => {
    if (!Array.isArray(json)) return { value: [], isWhole: false };
    const sound = new Map<string, T>();
    for (const record of json) {
      const { success, output } = v.safeParse(schema, record);
      if (success && !sound.has(output.id)) sound.set(output.id, output);
    }
    return { value: [...sound.values()], isWhole: sound.size === json.length };
  };
}

function preferences(json: unknown = {}): Salvage<Preferences> {
  const isObject = typeof json === 'object' && json !== null && !Array.isArray(json);
  const entries = isObject ? Object.entries(json) : [];
  const sound = entries.filter(([name, value]) => v.is(PreferencesSchema, { [name]: value }));
  return {
    value: v.parse(PreferencesSchema, Object.fromEntries(sound)),
    isWhole: isObject && sound.length === entries.length,
  };
}

const readers = {
  plans: records(PlanSchema),
  steps: records(StepSchema),
  templates: records(TemplateSchema),
  reminders: records(ScheduledReminderSchema),
  preferences,
};

export type CollectionName = keyof typeof readers;
export type Stored = { [Name in CollectionName]: ReturnType<(typeof readers)[Name]>['value'] };

export const collectionNames = Object.keys(readers) as CollectionName[];

export interface Contents {
  stored: Stored;
  /** The original text of each collection that could not be kept whole. */
  damaged: Map<CollectionName, string>;
}

function parseOrNull(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Keeps every record that is sound. A collection with no text is as on a fresh install. */
export function decode(texts: Partial<Record<CollectionName, string>>): Contents {
  const damaged: Contents['damaged'] = new Map();
  const entries = collectionNames.map((name) => {
    const text = texts[name];
    if (text === undefined) return [name, readers[name]().value];
    const { value, isWhole } = readers[name](parseOrNull(text));
    if (!isWhole) damaged.set(name, text);
    return [name, value];
  });
  return { stored: Object.fromEntries(entries) as Stored, damaged };
}
