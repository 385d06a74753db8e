// What a backup holds, table by table.
import * as v from 'valibot';

import { isCurrentDraft } from '@/lib/journal/drafts';
import { isDuplicate, isWanted } from '@/lib/reminders/rules';
import { TABLES } from '@/lib/storage/tables';
import { sharedPart } from '@/lib/sync/merge';
import { type JournalEntry, type Row } from '@/types/records';
import { preferencesSchema } from '@/types/settings';
import { counted } from '@/utils/words';

import { badges } from '../badgeStore';
import { stampAfter } from '../collection';
import { currentDrafts, drafts, journal } from '../journalStore';
import { patterns } from '../patternStore';
import { reminders } from '../reminderStore';
import { sessions } from '../sessionStore';
import { goal, settings } from '../settingsStore';
import { asRestored, partFor, type BackupPart } from './part';

const preferencesOf = (record: Row) => v.parse(preferencesSchema, record);

/** A draft must not vanish behind the entry that a backup brings back. */
function keepDraftsAhead(entries: Row[]) {
  const overtaken = entries.flatMap((entry) => {
    const draft = drafts.find(entry.id);
    const isCurrentNow = draft && isCurrentDraft(draft, journal.rowWithId(entry.id));
    const isOvertaken = isCurrentNow && !isCurrentDraft(draft, entry);
    return isOvertaken ? [{ ...draft, updatedAt: stampAfter(entry) }] : [];
  });
  return drafts.put(overtaken);
}

function aheadOfDeletion(draft: JournalEntry): Row {
  const entry = journal.rowWithId(draft.id);
  return isCurrentDraft(draft, entry) ? draft : { ...draft, updatedAt: stampAfter(entry) };
}

/** In the order of restoring. Badges come before what earns them, which would earn them anew. */
export const BACKUP_PARTS: BackupPart[] = [
  partFor(TABLES.badges, badges, { describe: (count) => counted(count, 'badge') }),
  partFor(TABLES.goal, goal, { describe: () => 'your goal' }),
  partFor(TABLES.patterns, patterns, { describe: (count) => counted(count, 'pattern') }),
  partFor(TABLES.settings, settings, {
    describe: () => 'your preferences',
    records: () => [preferencesOf(settings.get())],
    adapt: (record) => ({ ...settings.get(), ...preferencesOf(record) }),
  }),
  partFor(TABLES.reminders, reminders, {
    describe: (count) => counted(count, 'reminder'),
    records: () => reminders.all().map((each) => sharedPart({ ...each, enabled: isWanted(each) })),
    isUnwanted: (reminder) => isDuplicate(reminder, reminders.all()),
    // Whether it waits for a permission is worked out anew.
    adapt: (reminder) => ({ ...asRestored(reminder, reminders), awaitingPermission: false }),
  }),
  partFor(TABLES.sessions, sessions, { describe: (count) => counted(count, 'session') }),
  partFor(TABLES.drafts, drafts, {
    describe: (count) => counted(count, 'draft'),
    records: currentDrafts,
    isUnwanted: (draft) => !isCurrentDraft(draft, journal.find(draft.id)),
    adapt: aheadOfDeletion,
  }),
  partFor(TABLES.journal, journal, {
    describe: (count) => counted(count, 'journal entry', 'journal entries'),
    beforeRestoring: keepDraftsAhead,
  }),
];
