import { overlongError, plainNumerals, type Reading } from '@/utils/input';
import { timeOfDay } from '@/utils/words';

/** Reads "7:30", "07.30", "0730", "19h30", "7 pm" and the like as HH:MM. */
export function readTime(typed: string): Reading<string> {
  const overlong = overlongError(typed);
  if (overlong) return overlong;
  const text = plainNumerals(typed).toLowerCase().replace(/\s+/g, '');
  const parts = /^(\d{1,2})[:.,h]?(\d\d)?(?:([ap])\.?(?:m\.?)?)?$/.exec(text);
  const [, hours, minutes = '0', half] = parts ?? [];
  const isOnTheClock = half ? Number(hours) >= 1 && Number(hours) <= 12 : Number(hours) <= 23;
  if (!isOnTheClock || Number(minutes) > 59) {
    return { error: 'Enter a time from 00:00 to 23:59, such as 7:30 or 7:30 pm.' };
  }
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  return { value: timeOfDay(hour, Number(minutes)) };
}

export const partsOfTime = (time: string) => ({
  hour: Number(time.slice(0, 2)),
  minute: Number(time.slice(3)),
});
