import { dayOf } from '@/lib/practice/days';
import type { JournalEntry, Session } from '@/types/records';
import { APP_NAME } from '@/utils/identity';
import { newestFirst } from '@/utils/order';
import { capitalised, clockText, timeOfDay } from '@/utils/words';

export const JOURNAL_HEADING = `${APP_NAME} journal`;

export const moodAndStressText = ({ mood, stress }: JournalEntry) =>
  `${capitalised(mood)} · Stress ${stress} of 5`;

/** The whole journal as plain text, oldest first and drafts last, with the words exactly as written. */
export function journalText(
  entries: readonly JournalEntry[],
  drafts: readonly JournalEntry[],
  sessionWithId: (id: string) => Session | undefined,
): string {
  function blockOf(entry: JournalEntry): string {
    const at = new Date(entry.createdAt);
    const session = entry.sessionId === null ? undefined : sessionWithId(entry.sessionId);
    const heading = [
      `${dayOf(at)} ${timeOfDay(at.getHours(), at.getMinutes())}`,
      moodAndStressText(entry),
      ...(session ? [`After a ${clockText(session.durationSec)} session`] : []),
    ];
    return `${heading.join(' · ')}\n${entry.text}\n`;
  }

  const blocksOf = (some: readonly JournalEntry[]) =>
    newestFirst(some, 'createdAt').reverse().map(blockOf);
  const draftBlocks = blocksOf(drafts).map((block) => `Draft, not saved · ${block}`);
  return [`${JOURNAL_HEADING}\n`, ...blocksOf(entries), ...draftBlocks].join('\n');
}
