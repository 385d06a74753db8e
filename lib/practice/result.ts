import type { Day, Session } from '@/types/records';
import { streakText } from '@/utils/words';

import { weekdayName, weekdayOf } from './days';
import { progressOn } from './progress';
import { NO_STREAK, type SecondsByDay } from './streak';
import { wordsFor } from './words';

/** What a session did for the day on which it started. `days` includes it. */
export function resultOf(session: Session, days: SecondsByDay, goalMinutes: number, today: Day) {
  const { day, durationSec } = session;
  const daysWithout = { ...days, [day]: (days[day] ?? 0) - durationSec };
  const before = progressOn(day, daysWithout, goalMinutes, NO_STREAK);
  const progress = progressOn(day, days, goalMinutes, NO_STREAK);

  const when = day === today ? 'today' : `on ${weekdayName(weekdayOf(day))}`;
  const minutes = `${progress.minutes} of ${goalMinutes} min ${when}`;
  const hasJustMetGoal = progress.mark === 'met' && before.mark !== 'met';
  // "2 min to go" would be untrue of a day that is over.
  const usualHeadline = day === today ? wordsFor(progress, true).note : `Counted ${when}`;
  return {
    progress,
    when,
    headline: hasJustMetGoal ? 'You met your goal' : usualHeadline,
    streak: streakText(progress.streak.current),
    change: `${hasJustMetGoal ? `Up from ${before.streak.current}` : 'No change'} · ${minutes}`,
  };
}
