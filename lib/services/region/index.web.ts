import type { Region } from '@/lib/practice/dates';

const MONDAY = 1;

type Locale = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

/** In a browser, expo-localization knows no hour cycle, and passes on a 7 for Sunday. */
export function deviceRegion(): Region {
  const clock = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  const locale: Locale = new Intl.Locale(clock.locale);
  return {
    regionCode: locale.maximize().region ?? null,
    uses24hourClock: !clock.hour12,
    firstWeekday: (locale.getWeekInfo?.().firstDay ?? MONDAY) % 7,
  };
}
