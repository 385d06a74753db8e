import { dayOf, daysFrom, startOf } from '@/lib/practice/days';

import { widgetViewAt, type WidgetSource, type WidgetView } from '../view';

/** A day's practice shows for seven days, and on the eighth it has left the dots. */
const DAYS_SHOWN = 7;

/**
 * A view for now and for each midnight at which it changes. iOS shows the last one for ever, so
 * once the week is empty the view names no day.
 */
export function entriesFor(source: WidgetSource, now: Date): { date: Date; view: WidgetView }[] {
  const practised = typeof source === 'string' ? [] : Object.keys(source.days);
  const withDots = new Set(practised.flatMap((day) => daysFrom(day, DAYS_SHOWN)));
  const changes = new Set(practised.flatMap((day) => daysFrom(day, DAYS_SHOWN + 1)));
  const today = dayOf(now);
  const midnights = [...changes]
    .filter((day) => day > today)
    .sort()
    .map(startOf);

  return [now, ...midnights].map((date) => ({
    date,
    view: widgetViewAt(source, date, !withDots.has(dayOf(date))),
  }));
}
