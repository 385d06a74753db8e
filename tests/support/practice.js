import { daysFrom, shiftDay } from '@/lib/practice/days';
import { sessionOn } from '@/scripts/history';

import { isOn, pass, startSession, tap, TODAY } from './app';

export const streakUntilYesterday = (days) =>
  daysFrom(shiftDay(TODAY, -days), days).map((day) => sessionOn(day, 300));

/** From Home to Summary. */
export async function breathe(seconds) {
  await startSession();
  await pass(seconds * 1000);
  if (isOn('session-stop')) await tap('session-stop');
}
