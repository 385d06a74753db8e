import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import type { Day } from '@/types/records';

import { dayOf, daysFrom, dayText, shiftDay, startOf, WEEK_ORDER, weekdayOf } from './days';

export type PeriodKind = 'week' | 'month';

export interface Period {
  title: string;
  days: Day[];
}

const placeInWeek = (day: Day) => WEEK_ORDER.indexOf(weekdayOf(day));

/** The week or month that holds `today`, or the one `back` before it. */
export function periodOf(kind: PeriodKind, today: Day, back = 0): Period {
  if (kind === 'week') {
    const monday = shiftDay(today, -placeInWeek(today) - 7 * back);
    const title = `${dayText(monday, 'd MMM')} – ${dayText(shiftDay(monday, 6), 'd MMM yyyy')}`;
    return { title, days: daysFrom(monday, 7) };
  }
  const first = addMonths(startOf(`${today.slice(0, 7)}-01`), -back);
  const firstDay = dayOf(first);
  return { title: dayText(firstDay, 'MMMM yyyy'), days: daysFrom(firstDay, getDaysInMonth(first)) };
}

/** A month's days in rows of seven, with null for the cells outside it. */
export function calendarRows({ days }: Period): (Day | null)[][] {
  const lead = placeInWeek(days[0]!);
  return Array.from({ length: Math.ceil((lead + days.length) / 7) }, (_, row) =>
    WEEK_ORDER.map((_weekday, column) => days[row * 7 + column - lead] ?? null),
  );
}
