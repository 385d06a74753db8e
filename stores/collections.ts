import { badges } from './badgeStore';
import { drafts, journal } from './journalStore';
import { patterns } from './patternStore';
import { reminders } from './reminderStore';
import { checkpoints, sessions } from './sessionStore';
import { goal, settings } from './settingsStore';

/** The app cannot open without these: their defaults would pass for the user's choices. */
export const ESSENTIAL = [settings.collection, goal.collection];
/** Small, and read before the first screen. */
export const SMALL = [...ESSENTIAL, patterns, reminders, badges, checkpoints, drafts];
/** These grow with the years, and load behind the first screen. */
export const HISTORY = [sessions, journal];
export const EVERY = [...SMALL, ...HISTORY];
export const SYNCED = [sessions, journal, patterns, reminders, badges, goal.collection];
