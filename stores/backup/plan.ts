// What restoring a backup will do here, and the words that say so.
import { dayText, wallClockOf } from '@/lib/practice/dates';
import { isLocked } from '@/lib/practice/unlock';
import type { BackupFile } from '@/lib/storage/backupFile';
import type { JournalEntry, Pattern, Reminder, Row } from '@/types/records';
import { counted, listText } from '@/utils/words';

import { drafts, journal } from '../journalStore';
import { settings } from '../settingsStore';
import { BACKUP_TABLES } from './contents';
import { withProgress } from './fileTask';
import type { Backup, Effect } from './table';

const MOST_DAYS_NAMED = 5;

export interface Plan {
  /** By table, the records that are to be added or will replace one here. */
  taken: Backup;
  /** For each effect, phrases such as "3 sessions". */
  phrases: Record<Exclude<Effect, 'none'>, string[]>;
  damaged: number;
}

export async function planFor({ tables, format }: BackupFile): Promise<Plan> {
  const mapBatches = withProgress('Checking the file', Object.values(tables).flat().length);
  const plan: Plan = { taken: {}, phrases: { adds: [], replaces: [], keeps: [] }, damaged: 0 };
  const backup: Backup = {};
  for (const { name, valid } of BACKUP_TABLES) {
    const candidates = tables[name] ?? [];
    backup[name] = (await mapBatches(candidates, (some) => valid(some, format))).flat();
    plan.damaged += candidates.length - backup[name].length;
  }

  for (const { name, effectOf, describe } of BACKUP_TABLES) {
    const records: Record<Effect, Row[]> = { adds: [], replaces: [], keeps: [], none: [] };
    for (const record of backup[name]!) records[effectOf(record, backup)].push(record);
    plan.taken[name] = [...records.adds, ...records.replaces];
    for (const effect of ['adds', 'replaces', 'keeps'] as const) {
      if (records[effect].length > 0) plan.phrases[effect].push(describe(records[effect].length));
    }
  }
  return plan;
}

const paragraph = (sentences: (string | false)[]) => sentences.filter(Boolean).join(' ');

/** The days of the entries and drafts here whose text will be replaced by another. */
function daysOfLostWords({ taken }: Plan): string[] {
  const lost = [journal, drafts].flatMap(({ name, find }) =>
    (taken[name] as JournalEntry[]).flatMap(({ id, text }) => {
      const local = find(id);
      return local && local.text !== text ? [local] : [];
    }),
  );
  const days = [...new Set(lost.map((each) => wallClockOf(each.createdAt, each.utcOffsetMin).day))];
  const named = days.slice(0, MOST_DAYS_NAMED).map((day) => dayText(day, 'date'));
  const others = days.length - named.length;
  return others > 0 ? [...named, counted(others, 'other day')] : named;
}

const leftOutText = ({ phrases: { keeps }, damaged }: Plan) =>
  paragraph([
    keeps.length > 0 && `It keeps this device’s newer version of ${listText(keeps)}.`,
    damaged > 0 && `${counted(damaged, 'damaged record')} in the file cannot be restored.`,
  ]);

export const nothingNewText = (plan: Plan) =>
  paragraph(['Nothing in this backup is missing here.', leftOutText(plan)]);

export function questionText(plan: Plan): string {
  const { adds, replaces } = plan.phrases;
  const days = daysOfLostWords(plan);
  const replacing = paragraph([
    replaces.length > 0 && `It replaces ${listText(replaces)} with the backup’s version.`,
    days.length > 0 &&
      `The words written here for ${listText(days)} will be lost. To keep them, cancel and export the journal first.`,
  ]);
  const adding = paragraph([adds.length > 0 && `It adds ${listText(adds)}.`, leftOutText(plan)]);
  if (!replacing) return `${adding} Nothing here is removed.`;
  return `${replacing}\n\n${adding}`.trim();
}

export function resultText({ taken }: Plan): string {
  const { proUnlocked } = settings.get();
  const patterns = (taken.patterns as Pattern[]).filter(
    (pattern) =>
      isLocked({ pattern }, proUnlocked) || isLocked({ track: pattern.trackId }, proUnlocked),
  );
  const switchedOn = (taken.reminders as Reminder[]).filter(({ enabled }) => enabled);
  const places = switchedOn.filter(({ kind }) => isLocked({ reminder: kind }, proUnlocked));
  const ringing = switchedOn.length - places.length;
  const needingPro = [
    ...(patterns.length > 0 ? [counted(patterns.length, 'pattern')] : []),
    ...(places.length > 0 ? [counted(places.length, 'reminder')] : []),
  ];
  return paragraph([
    'The backup is restored.',
    needingPro.length > 0 && `Unlock Pro again to use ${listText(needingPro)}.`,
    ringing > 0 && `${counted(ringing, 'reminder')} will start ringing, if this device allows it.`,
  ]);
}
