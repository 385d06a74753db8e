import { badges } from './badgeStore';
import { drafts, journal } from './journalStore';
import { patterns } from './patternStore';
import { reminders } from './reminderStore';
import { checkpoints, sessions } from './sessionStore';
import { goal, settings } from './settingsStore';

/** The app cannot open without these: their defaults would pass for the user's choices. */
export const NEEDED_TO_OPEN = [settings, goal];

/** These are small. The rest grow with the years, and load behind the first screen. */
export const READ_BEFORE_FIRST_SCREEN = [
  ...NEEDED_TO_OPEN,
  patterns,
  reminders,
  badges,
  checkpoints,
];

export const ALL_COLLECTIONS = [...READ_BEFORE_FIRST_SCREEN, sessions, journal, drafts];

export const SYNCED_COLLECTIONS = [sessions, journal, patterns, reminders, badges, goal];
