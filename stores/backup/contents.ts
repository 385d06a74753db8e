// What a backup holds, table by table.
import * as v from 'valibot';

import { hasSameContent } from '@/lib/journal/drafts';
import { isDuplicate, isWanted } from '@/lib/reminders/rules';
import { TABLES } from '@/lib/storage/tables';
import { isPreferred, sharedPart } from '@/lib/sync/merge';
import { withRestoredPreferences } from '@/lib/sync/preferences';
import type { JournalEntry } from '@/types/records';
import { PREFERENCE_NAMES, preferencesSchema, type Settings } from '@/types/settings';
import { counted } from '@/utils/words';

import { badges } from '../badgeStore';
import { currentDrafts, drafts, journal } from '../journalStore';
import { patterns } from '../patternStore';
import { reminders } from '../reminderStore';
import { sessions } from '../sessionStore';
import { goal, settings } from '../settingsStore';
import { backupTable, type Backup, type BackupTable } from './table';

const withPreferencesOf = (record: Settings) =>
  withRestoredPreferences(settings.get(), record, settings.defaults);

/** The settings are one record, whose preferences are merged one by one. */
const preferences: BackupTable = {
  ...backupTable(TABLES.settings, settings, {
    describe: () => 'your preferences',
    records: () => [v.parse(preferencesSchema, settings.get())],
  }),

  effectOf(record: Settings) {
    const before = settings.get();
    const after = withPreferencesOf(record);
    const names = [...PREFERENCE_NAMES, 'isMuted' as const];
    const changed = names.filter((name) => after[name] !== before[name]);
    if (changed.length === 0) return 'none';
    return changed.every((name) => before[name] === settings.defaults[name]) ? 'adds' : 'replaces';
  },

  restore: ([record]: [Settings]) => settings.put([withPreferencesOf(record)]),
};

/** Whether a backup's draft has since been saved here, as it was or in other words. */
function isFinished(draft: JournalEntry, backup: Backup) {
  const entry = journal.find(draft.id);
  if (!entry) return false;
  const entryThen = (backup.journal as JournalEntry[]).find(({ id }) => id === draft.id);
  const isRewritten = entry.text !== entryThen?.text && isPreferred(entry, draft);
  return isRewritten || hasSameContent(draft, entry);
}

export const BACKUP_TABLES: BackupTable[] = [
  backupTable(TABLES.badges, badges, { describe: (count) => counted(count, 'badge') }),
  backupTable(TABLES.goal, goal, { describe: () => 'your goal', noticed: 'dailyMinutes' }),
  backupTable(TABLES.patterns, patterns, { describe: (count) => counted(count, 'pattern') }),
  preferences,
  backupTable(TABLES.reminders, reminders, {
    describe: (count) => counted(count, 'reminder'),
    records: () => reminders.all().map((each) => sharedPart({ ...each, enabled: isWanted(each) })),
    isUnwanted: (reminder) => isDuplicate(reminder, reminders.all()),
    resets: { awaitingPermission: false },
  }),
  backupTable(TABLES.sessions, sessions, { describe: (count) => counted(count, 'session') }),
  backupTable(TABLES.drafts, drafts, {
    describe: (count) => counted(count, 'draft'),
    records: currentDrafts,
    isUnwanted: isFinished,
    noticed: 'text',
  }),
  backupTable(TABLES.journal, journal, {
    describe: (count) => counted(count, 'journal entry', 'journal entries'),
    noticed: 'text',
  }),
];
