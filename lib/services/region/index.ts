import { getCalendars, getLocales } from 'expo-localization';

import type { Region } from '@/lib/practice/dates';

export function deviceRegion(): Region {
  const [calendar] = getCalendars();
  return {
    regionCode: getLocales()[0]?.regionCode ?? null,
    uses24hourClock: calendar?.uses24hourClock ?? true,
    // Both systems count from 1 for Sunday.
    firstWeekday: (calendar?.firstWeekday ?? 2) - 1,
  };
}
