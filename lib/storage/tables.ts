import {
  badgeSchema,
  journalEntrySchema,
  patternSchema,
  reminderSchema,
  sessionSchema,
} from '@/types/records';
import { goalSchema, settingsSchema } from '@/types/settings';

import type { Migration } from './format';

const tonesBecomeCueSound: Migration = ({ phaseTonesOn, ...rest }) =>
  phaseTonesOn === true ? { ...rest, cueSound: 'tones' } : rest;

/**
 * What each table holds. A migration stands under the format that brought it in, and turns a
 * record of the format before into one of that format. A field with a default needs none.
 */
export const TABLES = {
  settings: { name: 'settings', schema: settingsSchema, migrations: { 2: tonesBecomeCueSound } },
  goal: { name: 'goal', schema: goalSchema },
  patterns: { name: 'patterns', schema: patternSchema },
  reminders: { name: 'reminders', schema: reminderSchema },
  badges: { name: 'badges', schema: badgeSchema },
  sessions: { name: 'sessions', schema: sessionSchema },
  checkpoints: { name: 'checkpoints', schema: sessionSchema },
  journal: { name: 'journal', schema: journalEntrySchema },
  drafts: { name: 'drafts', schema: journalEntrySchema },
} as const;
