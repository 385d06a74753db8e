import { pickFile } from '@/lib/services/files';
import {
  BACKUP_PROBLEMS,
  LARGEST_BACKUP_MB,
  readBackup,
  type BackupFile,
} from '@/lib/storage/backupFile';
import type { Row } from '@/types/records';
import { wait } from '@/utils/async';
import { counted, listText } from '@/utils/words';

import { askUser } from '../questionStore';
import { requestAccessForWanted } from '../reminderStore';
import { isEverythingRead, runFileTask, showProgress, stepperFor } from './fileTask';
import type { BackupPart } from './part';
import { BACKUP_PARTS } from './parts';

const FAILED = 'The file could not be read. Save it on this device, then try again.';
const UNREAD = 'Nothing was restored: some of the data here could not be read to compare with.';

interface Plan {
  /** For each part, the records that are missing here or newer. */
  changes: { part: BackupPart; records: Row[] }[];
  damaged: number;
}

async function planFor({ tables, format }: BackupFile): Promise<Plan> {
  const inSteps = stepperFor('Checking the file', Object.values(tables).flat().length);
  const plan: Plan = { changes: [], damaged: 0 };
  for (const part of BACKUP_PARTS) {
    const candidates = tables[part.name] ?? [];
    const valid = (await inSteps(candidates, (some) => part.valid(some, format))).flat();
    plan.damaged += candidates.length - valid.length;
    const records = valid.filter((record) => part.effectOf(record) !== 'none');
    if (records.length > 0) plan.changes.push({ part, records });
  }
  return plan;
}

/** "3 sessions and 1 pattern", or nothing. */
function recordsText({ changes }: Plan, effect: 'added' | 'updated'): string {
  const phrases = changes.flatMap(({ part, records }) => {
    const count = records.filter((record) => part.effectOf(record) === effect).length;
    return count > 0 ? [part.describe(count)] : [];
  });
  return listText(phrases);
}

const damageText = ({ damaged }: Plan) =>
  damaged > 0 ? ` ${counted(damaged, 'damaged record')} in the file cannot be restored.` : '';

function askToRestore(plan: Plan) {
  const added = recordsText(plan, 'added');
  const updated = recordsText(plan, 'updated');
  const sentences = [
    added && `It adds ${added}.`,
    updated && `It brings a newer version of ${updated}.`,
    'Nothing here is removed.',
  ];
  return askUser({
    title: 'Restore this backup?',
    text: sentences.filter(Boolean).join(' ') + damageText(plan),
    confirmLabel: 'Restore',
    confirmTestID: 'backup-confirm',
    isHarmless: true,
  });
}

/** Resolves to false if the data was erased meanwhile. */
async function carryOut({ changes }: Plan): Promise<boolean> {
  const inSteps = stepperFor('Restoring', changes.flatMap(({ records }) => records).length);
  let isStored = true;
  for (const { part, records } of changes) {
    await inSteps(records, async (some) => (isStored &&= await part.restore(some)));
  }
  return isStored;
}

export const restoreBackup = () =>
  runFileTask('restore', FAILED, async () => {
    const picked = await pickFile(LARGEST_BACKUP_MB * 1_000_000);
    if (picked === 'cancelled') return null;
    if (picked === 'tooLarge') return BACKUP_PROBLEMS.tooLarge;
    showProgress('Reading the file…');
    await wait(0);
    const backup = readBackup(picked);
    if (!backup.value) return backup.error;
    if (!(await isEverythingRead())) return UNREAD;

    const plan = await planFor(backup.value);
    if (plan.changes.length === 0)
      return `Nothing in this backup is missing here.${damageText(plan)}`;
    showProgress(null);
    if (!(await askToRestore(plan)) || !(await carryOut(plan))) return null;
    void requestAccessForWanted();
    return 'The backup is restored.';
  });
