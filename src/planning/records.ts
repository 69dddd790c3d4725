// These schemas give the types and check what is read from storage.
import * as v from 'valibot';

import { limits } from '@/constants/limits';
import { isKnownZone } from '@/helpers/zone';

const id = v.pipe(v.string(), v.nonEmpty());
const datetime = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);
const between = (min: number, max: number) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
const margin = between(0, limits.marginMinutes);
const degrees = v.nullable(v.number());
const travelMode = v.picklist(['drive', 'walk', 'transit']);

export const PlanSchema = v.object({
  id,
  title: v.string(),
  targetAt: datetime,
  location: v.nullable(v.string()),
  status: v.picklist(['draft', 'active', 'past']),
  createdAt: datetime,
  updatedAt: datetime,
  templateId: v.nullable(id),
  /** The zone that the target was picked in. */
  zone: v.fallback(v.optional(v.pipe(v.string(), v.check(isKnownZone))), undefined),
});

const TravelInfoSchema = v.object({
  originLabel: v.string(),
  originLat: degrees,
  originLon: degrees,
  destLabel: v.string(),
  destLat: degrees,
  destLon: degrees,
  mode: travelMode,
  estimateMin: v.nullable(between(0, limits.stepMinutes)),
  manualOverride: v.boolean(),
  bufferMin: margin,
  estimatedAt: v.nullable(datetime),
});

export const StepSchema = v.pipe(
  v.object({
    id,
    planId: v.nullable(id),
    templateId: v.nullable(id),
    order: v.number(),
    name: v.string(),
    kind: v.picklist(['activity', 'travel']),
    durationMin: between(1, limits.stepMinutes),
    remind: v.boolean(),
    leadMin: margin,
    travel: v.nullish(TravelInfoSchema),
  }),
  v.check((step) => step.planId !== null || step.templateId !== null),
);

export const TemplateSchema = v.object({
  id,
  name: v.string(),
  createdAt: datetime,
  /** The source plan's clock time and location, kept only to fill in New Plan. */
  clockTime: v.optional(between(0, 24 * 60 - 1)),
  location: v.nullish(v.string()),
});

export const ScheduledReminderSchema = v.object({
  id,
  planId: id,
  stepId: v.nullable(id),
  fireAt: datetime,
  notificationId: v.string(),
});

export const PreferencesSchema = v.object({
  appearance: v.optional(v.picklist(['system', 'light', 'dark']), 'system'),
  travelMode: v.optional(travelMode, 'drive'),
  bufferMin: v.optional(margin, 10),
  leadMin: v.optional(margin, 0),
  deadlineLeadMin: v.optional(margin, 10),
  use24h: v.optional(v.boolean(), true),
  exactAlarmsOffered: v.optional(v.boolean()),
});

export type Plan = v.InferOutput<typeof PlanSchema>;
export type Step = v.InferOutput<typeof StepSchema>;
export type TravelInfo = v.InferOutput<typeof TravelInfoSchema>;
export type TravelMode = TravelInfo['mode'];
export type Template = v.InferOutput<typeof TemplateSchema>;
export type ScheduledReminder = v.InferOutput<typeof ScheduledReminderSchema>;
export type Preferences = v.InferOutput<typeof PreferencesSchema>;
