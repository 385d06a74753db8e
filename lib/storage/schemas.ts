import * as v from 'valibot';

import { LIMITS, type Range } from '@/types/limits';
import {
  BADGE_CODES,
  END_MODES,
  MOODS,
  TRACK_IDS,
  TRIGGERS,
  type Badge,
  type Goal,
  type JournalEntry,
  type Pattern,
  type Reminder,
  type Session,
  type Settings,
  type Tombstone,
} from '@/types/records';

export type Schema<T> = v.GenericSchema<unknown, T>;

export const numberIn = ({ min, max, decimals }: Range) =>
  v.pipe(
    v.number(),
    v.check((value) => value >= min && value <= max && (!!decimals || Number.isInteger(value))),
  );
export const tally = numberIn({ min: 0, max: Number.MAX_SAFE_INTEGER });

// Hermes's Date.parse takes any month or hour and rolls it over, so the shapes hold the ranges.
const DATE = String.raw`\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])`;
const TIME = String.raw`([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}`;

// One fixed shape, so that instants sort as text.
const instant = v.pipe(v.string(), v.regex(new RegExp(`^${DATE}T${TIME}Z$`)));
export const day = v.pipe(
  v.string(),
  v.regex(new RegExp(`^${DATE}$`)),
  // 30 February would roll over into March.
  v.check((text) => new Date(text).getUTCDate() === Number(text.slice(8))),
);

const nonEmpty = v.pipe(v.string(), v.nonEmpty());
const row = { id: nonEmpty, updatedAt: instant };

const rhythm = {
  inhale: numberIn(LIMITS.inhale),
  hold1: numberIn(LIMITS.hold1),
  exhale: numberIn(LIMITS.exhale),
  hold2: numberIn(LIMITS.hold2),
  secondsPerCount: numberIn(LIMITS.secondsPerCount),
};

export const tombstoneSchema: Schema<Tombstone> = v.object({
  ...row,
  deleted: v.literal(true),
  healthSampleId: v.nullish(v.string()),
});

export const patternSchema: Schema<Pattern> = v.pipe(
  v.object({
    ...row,
    ...rhythm,
    name: nonEmpty,
    isBuiltIn: v.boolean(),
    endMode: v.picklist(END_MODES),
    endValue: v.number(),
    trackId: v.nullable(v.picklist(TRACK_IDS)),
    haptics: v.boolean(),
    createdAt: instant,
  }),
  v.check(({ endMode, endValue }) => v.is(numberIn(LIMITS[endMode]), endValue)),
);

export const sessionSchema: Schema<Session> = v.object({
  ...row,
  patternId: nonEmpty,
  patternSnapshot: v.object(rhythm),
  day,
  startedAt: instant,
  endedAt: instant,
  durationSec: tally,
  cycles: tally,
  completed: v.boolean(),
  calmRating: v.nullable(numberIn(LIMITS.rating)),
  healthSynced: v.boolean(),
  healthSampleId: v.nullable(v.string()),
});

/** Drafts share it, so the text's length is the form's concern. */
export const journalEntrySchema: Schema<JournalEntry> = v.object({
  ...row,
  sessionId: v.nullable(v.string()),
  text: v.string(),
  mood: v.picklist(MOODS),
  stress: numberIn(LIMITS.rating),
  createdAt: instant,
});

export const goalSchema: Schema<Goal> = v.object({
  ...row,
  dailyMinutes: numberIn(LIMITS.dailyMinutes),
});

const reminder = {
  ...row,
  label: v.string(),
  enabled: v.boolean(),
  awaitingPermission: v.boolean(),
  osNotificationId: v.nullable(v.string()),
};

export const place = {
  lat: numberIn(LIMITS.lat),
  lng: numberIn(LIMITS.lng),
  radiusM: numberIn(LIMITS.radiusM),
  trigger: v.picklist(TRIGGERS),
};

export const reminderSchema: Schema<Reminder> = v.variant('kind', [
  v.object({
    ...reminder,
    kind: v.literal('time'),
    time: v.pipe(v.string(), v.isoTime()),
    weekdays: v.pipe(v.array(numberIn({ min: 0, max: 6 })), v.nonEmpty()),
  }),
  v.object({ ...reminder, ...place, kind: v.literal('location') }),
]);

export const badgeSchema: Schema<Badge> = v.object({
  ...row,
  code: v.picklist(BADGE_CODES),
  earnedAt: instant,
  reportedToNetwork: v.boolean(),
});

export const settingsSchema: Schema<Settings> = v.object({
  ...row,
  disclaimerAcceptedAt: v.nullable(instant),
  hapticsOn: v.boolean(),
  musicVolume: numberIn({ min: 0, max: 1, decimals: 2 }),
  phaseTonesOn: v.boolean(),
  settleInOn: v.boolean(),
  healthSyncOn: v.boolean(),
  healthSyncSince: v.nullable(instant),
  cloudSyncOn: v.boolean(),
  gameOn: v.boolean(),
  proUnlocked: v.boolean(),
  defaultPatternId: nonEmpty,
});
