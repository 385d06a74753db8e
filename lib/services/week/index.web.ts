const MONDAY = 1;

type Locale = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

/** expo-localization would pass on the browser's number as it is, where 7 is Sunday. */
export function firstWeekday(): number {
  const locale: Locale = new Intl.Locale(new Intl.DateTimeFormat().resolvedOptions().locale);
  return (locale.getWeekInfo?.().firstDay ?? MONDAY) % 7;
}
