import { getCalendars } from 'expo-localization';

/** The day on which the device's weeks start. 0 is Sunday, where both systems count from 1. */
export const firstWeekday = () => (getCalendars()[0]?.firstWeekday ?? 2) - 1;
