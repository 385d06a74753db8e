// Each record's shape, once. A field that is added later declares its default with v.optional.
import * as v from 'valibot';

import { day, instant, numberIn, requiredText, ROW_FIELDS, shortText, wholeNumber } from './fields';
import { LIMITS } from './limits';

/** A local calendar day, as YYYY-MM-DD. */
export type Day = string;

export interface Row {
  id: string;
  updatedAt: string;
  /** When its content was written, if a restore or a merge has moved `updatedAt` on since. */
  writtenAt?: string;
}

/** What stays of a deleted record, so that sync and the health store hear of the deletion. */
export const tombstoneSchema = v.object({
  ...ROW_FIELDS,
  deleted: v.literal(true),
  /** A health sample that has yet to be removed. */
  healthSampleId: v.nullish(shortText),
});
export type Tombstone = v.InferOutput<typeof tombstoneSchema>;

export const isTombstone = (row: Row): row is Tombstone => 'deleted' in row;

export const PHASES = ['inhale', 'hold1', 'exhale', 'hold2'] as const;
export type Phase = (typeof PHASES)[number];

const rhythmSchema = v.object({
  inhale: numberIn(LIMITS.inhale),
  hold1: numberIn(LIMITS.hold1),
  exhale: numberIn(LIMITS.exhale),
  hold2: numberIn(LIMITS.hold2),
  secondsPerCount: numberIn(LIMITS.secondsPerCount),
});
export type Rhythm = v.InferOutput<typeof rhythmSchema>;

export const END_MODES = ['minutes', 'cycles'] as const;

export const TRACK_IDS = ['still-water', 'dusk', 'high-air'] as const;
export type TrackId = (typeof TRACK_IDS)[number];

export const patternSchema = v.pipe(
  v.object({
    ...ROW_FIELDS,
    ...rhythmSchema.entries,
    name: requiredText,
    isBuiltIn: v.boolean(),
    endMode: v.picklist(END_MODES),
    endValue: v.number(),
    trackId: v.nullable(v.picklist(TRACK_IDS)),
    haptics: v.boolean(),
    createdAt: instant,
  }),
  v.check(({ endMode, endValue }) => v.is(numberIn(LIMITS[endMode]), endValue)),
);
export type Pattern = v.InferOutput<typeof patternSchema>;

/** Minutes ahead of UTC where the record was made. Null in a record of an earlier format. */
const utcOffsetMin = v.optional(v.nullable(numberIn(LIMITS.utcOffsetMin)), null);

export const sessionSchema = v.object({
  ...ROW_FIELDS,
  patternId: requiredText,
  patternSnapshot: rhythmSchema,
  /** The local day on which it started, kept so that travel never rewrites history. */
  day,
  startedAt: instant,
  endedAt: instant,
  utcOffsetMin,
  durationSec: wholeNumber,
  cycles: wholeNumber,
  completed: v.boolean(),
  calmRating: v.nullable(numberIn(LIMITS.rating)),
  healthSynced: v.boolean(),
  /** Set as it is recorded, if health sync is on. */
  healthSampleId: v.nullable(shortText),
});
export type Session = v.InferOutput<typeof sessionSchema>;

export const MOODS = ['calm', 'stressed', 'focused', 'anxious', 'tired'] as const;
export type Mood = (typeof MOODS)[number];

/** Drafts share it, so an entry's shorter limit is the form's concern. */
export const journalEntrySchema = v.object({
  ...ROW_FIELDS,
  sessionId: v.nullable(shortText),
  text: v.pipe(v.string(), v.maxLength(LIMITS.draftLength.max)),
  mood: v.picklist(MOODS),
  stress: numberIn(LIMITS.rating),
  createdAt: instant,
  utcOffsetMin,
});
export type JournalEntry = v.InferOutput<typeof journalEntrySchema>;

const REMINDER_FIELDS = {
  ...ROW_FIELDS,
  label: shortText,
  enabled: v.boolean(),
  /** Disabled only because the system does not allow it yet; it turns on once it does. */
  awaitingPermission: v.boolean(),
  /** The handle under which this device has it scheduled, or null while it is inactive. */
  osNotificationId: v.nullable(v.string()),
};

const timeReminderSchema = v.object({
  ...REMINDER_FIELDS,
  kind: v.literal('time'),
  /** HH:MM, local. */
  time: v.pipe(v.string(), v.isoTime()),
  /** 0 is Sunday. */
  weekdays: v.pipe(v.array(numberIn({ min: 0, max: 6 })), v.nonEmpty(), v.maxLength(7)),
});
export type TimeReminder = v.InferOutput<typeof timeReminderSchema>;

export const TRIGGERS = ['enter', 'exit'] as const;

export const PLACE_FIELDS = {
  lat: numberIn(LIMITS.lat),
  lng: numberIn(LIMITS.lng),
  radiusM: numberIn(LIMITS.radiusM),
  trigger: v.picklist(TRIGGERS),
};

const locationReminderSchema = v.object({
  ...REMINDER_FIELDS,
  ...PLACE_FIELDS,
  kind: v.literal('location'),
});
export type LocationReminder = v.InferOutput<typeof locationReminderSchema>;

export const reminderSchema = v.variant('kind', [timeReminderSchema, locationReminderSchema]);
export type Reminder = v.InferOutput<typeof reminderSchema>;

export const BADGE_CODES = [
  'first-session',
  'streak-7',
  'streak-30',
  'sessions-100',
  'journal-10',
] as const;
export type BadgeCode = (typeof BADGE_CODES)[number];

export const badgeSchema = v.object({
  ...ROW_FIELDS,
  code: v.picklist(BADGE_CODES),
  earnedAt: instant,
  utcOffsetMin,
  reportedToNetwork: v.boolean(),
});
export type Badge = v.InferOutput<typeof badgeSchema>;

export const streakSchema = v.object({
  current: wholeNumber,
  longest: wholeNumber,
  /** The latest day that met the goal. */
  lastDay: v.nullable(day),
});
export type Streak = v.InferOutput<typeof streakSchema>;
