/** A local calendar day, as YYYY-MM-DD. */
export type Day = string;

export interface Row {
  id: string;
  updatedAt: string;
}

/** What stays of a deleted record, so that sync and the health store hear of the deletion. */
export interface Tombstone extends Row {
  deleted: true;
  /** A health sample that has yet to be removed. */
  healthSampleId?: string | null;
}

export const isTombstone = (row: Row): row is Tombstone => 'deleted' in row;

export const PHASES = ['inhale', 'hold1', 'exhale', 'hold2'] as const;
export type Phase = (typeof PHASES)[number];

export type Rhythm = Record<Phase, number> & { secondsPerCount: number };

export const END_MODES = ['minutes', 'cycles'] as const;
export type EndMode = (typeof END_MODES)[number];

export const TRACK_IDS = ['still-water', 'dusk', 'high-air'] as const;
export type TrackId = (typeof TRACK_IDS)[number];

export interface Pattern extends Row, Rhythm {
  name: string;
  isBuiltIn: boolean;
  endMode: EndMode;
  endValue: number;
  trackId: TrackId | null;
  haptics: boolean;
  createdAt: string;
}

export interface Session extends Row {
  patternId: string;
  patternSnapshot: Rhythm;
  /** The local day on which it started, kept so that travel never rewrites history. */
  day: Day;
  startedAt: string;
  endedAt: string;
  durationSec: number;
  cycles: number;
  completed: boolean;
  calmRating: number | null;
  healthSynced: boolean;
  healthSampleId: string | null;
}

export const MOODS = ['calm', 'stressed', 'focused', 'anxious', 'tired'] as const;
export type Mood = (typeof MOODS)[number];

export interface JournalEntry extends Row {
  sessionId: string | null;
  text: string;
  mood: Mood;
  stress: number;
  createdAt: string;
}

export interface Goal extends Row {
  dailyMinutes: number;
}

interface ReminderBase extends Row {
  label: string;
  enabled: boolean;
  /** Disabled only because a permission was refused; it turns on once that is granted. */
  awaitingPermission: boolean;
  /** The handle under which this device has it scheduled, or null while it is inactive. */
  osNotificationId: string | null;
}

export interface TimeReminder extends ReminderBase {
  kind: 'time';
  /** HH:MM, local. */
  time: string;
  /** 0 is Sunday. */
  weekdays: number[];
}

export const TRIGGERS = ['enter', 'exit'] as const;

export interface LocationReminder extends ReminderBase {
  kind: 'location';
  lat: number;
  lng: number;
  radiusM: number;
  trigger: (typeof TRIGGERS)[number];
}

export type Reminder = TimeReminder | LocationReminder;

export const BADGE_CODES = [
  'first-session',
  'streak-7',
  'streak-30',
  'sessions-100',
  'journal-10',
] as const;
export type BadgeCode = (typeof BADGE_CODES)[number];

export interface Badge extends Row {
  code: BadgeCode;
  earnedAt: string;
  reportedToNetwork: boolean;
}

export interface Settings extends Row {
  disclaimerAcceptedAt: string | null;
  hapticsOn: boolean;
  musicVolume: number;
  phaseTonesOn: boolean;
  settleInOn: boolean;
  healthSyncOn: boolean;
  /** Sessions that end from this instant on are written to the health store. */
  healthSyncSince: string | null;
  cloudSyncOn: boolean;
  gameOn: boolean;
  proUnlocked: boolean;
  defaultPatternId: string;
}

export interface Streak {
  current: number;
  longest: number;
  /** The latest day that met the goal. */
  lastDay: Day | null;
}
