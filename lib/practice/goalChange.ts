import type { Day } from '@/types/records';
import { counted } from '@/utils/words';

import { streakOn, type SecondsByDay } from './streak';

/** What a new goal would cost the streaks, in words. Null if it lowers neither. */
export function costOfNewGoal(days: SecondsByDay | null, today: Day, from: number, to: number) {
  if (to <= from) return null;
  const wayBack = `Going back to ${counted(from, 'minute')} restores it, as no session is changed.`;
  if (!days) return `A goal applies to past days too, so your streak may fall. ${wayBack}`;

  const before = streakOn(today, days, from);
  const after = streakOn(today, days, to);
  if (after.current === before.current && after.longest === before.longest) return null;
  const current =
    after.current === before.current
      ? `stays at ${counted(before.current, 'day')}`
      : `goes from ${before.current} to ${counted(after.current, 'day')}`;
  const longest =
    after.longest === before.longest
      ? `stays at ${before.longest}`
      : `goes from ${before.longest} to ${after.longest}`;
  return `A goal applies to past days too. Your streak ${current}, and your longest ${longest}. ${wayBack}`;
}
