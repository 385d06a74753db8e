import type { Day, Session } from '@/types/records';
import { streakText } from '@/utils/words';

import { weekdayName, weekdayOf } from './days';
import { progressOn, type Progress } from './progress';
import { NO_STREAK, type SecondsByDay } from './streak';

/** The streak as Home has it. `before` is what it was, if this session has added a day. */
function streakWords({ streak, mark, minutes, goalMinutes }: Progress, before: number | null) {
  const toGo = `${goalMinutes - minutes} ${mark === 'some' ? 'more ' : ''}min today`;
  if (streak.current === 0) return { streak: null, change: `${toGo} starts a streak` };

  const days = streakText(streak.current);
  if (before === 0) return { streak: days, change: 'It starts here' };
  if (before !== null) return { streak: days, change: `Up from ${before}` };
  return { streak: days, change: mark === 'met' ? 'Today already counts' : `${toGo} adds a day` };
}

/** What a session did for the day on which it started. `days` includes it. */
export function resultOf(session: Session, days: SecondsByDay, goalMinutes: number, today: Day) {
  const { day, durationSec } = session;
  const daysWithout = { ...days, [day]: (days[day] ?? 0) - durationSec };
  const before = progressOn(day, daysWithout, goalMinutes, NO_STREAK);
  const progress = progressOn(day, days, goalMinutes, NO_STREAK);
  const hasJustMetGoal = progress.mark === 'met' && before.mark !== 'met';

  const when = day === today ? 'today' : `on ${weekdayName(weekdayOf(day))}`;
  const goalMet = day === today ? 'You met your goal' : `You met your goal ${when}`;
  const progressToday = progressOn(today, days, goalMinutes, NO_STREAK);
  return {
    progress,
    when,
    headline: hasJustMetGoal ? goalMet : `Counted ${when}`,
    ...streakWords(progressToday, hasJustMetGoal ? before.streak.current : null),
  };
}
