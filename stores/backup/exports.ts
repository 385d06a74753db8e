// The files that the user can take out of the app.
import { journalText } from '@/lib/journal/exportText';
import { dayOf } from '@/lib/practice/days';
import { shareFile } from '@/lib/services/files';
import { backupText } from '@/lib/storage/backupFile';
import { ASIDE_PREFIX, recordLines } from '@/lib/storage/format';
import { listKeys, readKeys } from '@/lib/storage/keys';

import { currentDrafts, journal } from '../journalStore';
import { sessions } from '../sessionStore';
import { changeSettings } from '../settingsStore';
import { isEverythingRead, runFileTask, showProgress, stepperFor } from './fileTask';
import { BACKUP_PARTS } from './parts';

const FAILED = 'The file could not be made. Free some storage space and try again.';
const INCOMPLETE =
  'No file was made: some of your data could not be read, so it would be incomplete.';

export const backUp = () =>
  runFileTask('backup', FAILED, async () => {
    if (!(await isEverythingRead())) return INCOMPLETE;
    const createdAt = new Date().toISOString();
    const contents = BACKUP_PARTS.map((part) => ({ name: part.name, records: part.records() }));
    const inSteps = stepperFor('Backing up', contents.flatMap(({ records }) => records).length);

    const tables = [];
    for (const { name, records } of contents) {
      tables.push({ name, lines: (await inSteps(records, recordLines)).join(',\n') });
    }
    showProgress('Choose where to keep it');
    const name = `box-breath-backup-${dayOf(Date.now())}.json`;
    await shareFile({ name, type: 'json', text: backupText(createdAt, tables) });
    void changeSettings({ lastBackupAt: createdAt });
    return null;
  });

export const exportJournal = () =>
  runFileTask('export', FAILED, async () => {
    if (!(await isEverythingRead())) return INCOMPLETE;
    const drafts = currentDrafts();
    if (journal.all().length + drafts.length === 0) return 'The journal has no entries yet.';
    const text = journalText(journal.all(), drafts, sessions.find);
    await shareFile({ name: `journal-${dayOf(Date.now())}.txt`, type: 'text', text });
    return null;
  });

/** Damaged values as they were found, so that their words can be recovered by hand. */
export const exportSetAside = () =>
  runFileTask('export', FAILED, async () => {
    const keys = (await listKeys()).filter((key) => key.startsWith(ASIDE_PREFIX));
    const texts = await readKeys(keys);
    const blocks = keys.map((key, index) => `${key}\n${texts[index] ?? '(could not be read)'}\n`);
    await shareFile({ name: 'set-aside-data.txt', type: 'text', text: blocks.join('\n') });
    return null;
  });
