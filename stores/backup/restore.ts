import { pickFile } from '@/lib/services/files';
import type { PickedFile } from '@/lib/services/files/types';
import { BACKUP_PROBLEMS, LARGEST_BACKUP_MB, readBackup } from '@/lib/storage/backupFile';
import { wait } from '@/utils/async';

import { showNotice } from '../noticeStore';
import { askUser } from '../questionStore';
import { requestAccessForWanted } from '../reminderStore';
import { BACKUP_TABLES } from './contents';
import {
  attempt,
  readEverything,
  Refusal,
  showProgress,
  whileBusy,
  withProgress,
} from './fileTask';
import { nothingNewText, planFor, questionText, resultText, type Plan } from './plan';

const FAILED = 'The file could not be read. Save it on this device, then try again.';
const UNREAD = 'Nothing was restored: some of the data here could not be read to compare with.';

async function examine(file: PickedFile): Promise<Plan> {
  showProgress('Reading the file…');
  const bytes = await file.bytesUpTo(LARGEST_BACKUP_MB * 1_000_000);
  if (!bytes) throw new Refusal(BACKUP_PROBLEMS.tooLarge);
  // The progress is drawn before parsing takes the thread.
  await wait(0);
  const backup = readBackup(bytes);
  if (!backup.value) throw new Refusal(backup.error);
  await readEverything(UNREAD);

  const plan = await planFor(backup.value);
  if (Object.values(plan.taken).flat().length === 0) throw new Refusal(nothingNewText(plan));
  return plan;
}

/** Resolves to its writes without waiting for them, since a full disk may hold them up for long. */
async function carryOut({ taken }: Plan): Promise<Promise<boolean>[]> {
  const mapBatches = withProgress('Restoring', Object.values(taken).flat().length);
  const writes = [];
  for (const { name, restore } of BACKUP_TABLES) {
    writes.push(...(await mapBatches(taken[name]!, restore)));
  }
  return writes;
}

export const restoreBackup = () =>
  attempt(FAILED, async () => {
    const file = await pickFile();
    if (!file) return;
    const plan = await whileBusy('restore', () => examine(file));
    const isConfirmed = await askUser({
      title: 'Restore this backup?',
      text: questionText(plan),
      confirmLabel: 'Restore',
      confirmTestID: 'backup-confirm',
      isHarmless: plan.phrases.replaces.length === 0,
    });
    if (!isConfirmed) return;

    const writes = await whileBusy('restore', () => carryOut(plan));
    const isStored = (await Promise.all(writes)).every(Boolean);
    if (!isStored) return;
    showNotice(resultText(plan));
    void requestAccessForWanted();
  });
