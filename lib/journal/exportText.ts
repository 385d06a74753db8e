import { dayOf } from '@/lib/practice/days';
import type { JournalEntry, Session } from '@/types/records';
import { APP_NAME } from '@/utils/identity';
import { newestFirst } from '@/utils/order';
import { capitalised, clockText, timeOfDay } from '@/utils/words';

export const moodAndStressText = ({ mood, stress }: JournalEntry) =>
  `${capitalised(mood)} · Stress ${stress} of 5`;

/** The whole journal as plain text, oldest first, with each entry's words exactly as written. */
export function journalText(
  entries: readonly JournalEntry[],
  sessionWithId: (id: string) => Session | undefined,
): string {
  const blocks = newestFirst(entries, 'createdAt')
    .reverse()
    .map((entry) => {
      const at = new Date(entry.createdAt);
      const session = entry.sessionId === null ? undefined : sessionWithId(entry.sessionId);
      const heading = [
        `${dayOf(at)} ${timeOfDay(at.getHours(), at.getMinutes())}`,
        moodAndStressText(entry),
        ...(session ? [`After a ${clockText(session.durationSec)} session`] : []),
      ];
      return `${heading.join(' · ')}\n${entry.text}\n`;
    });
  return [`${APP_NAME} journal\n`, ...blocks].join('\n');
}
