import * as fc from 'fast-check';

import { shiftDay } from '@/lib/practice/days';
import { resultOf } from '@/lib/practice/result';
import { streakOn } from '@/lib/practice/streak';

const MONDAY = '2027-03-15';

/** `earlier` has the seconds of the days before the session's, latest first. */
function after(durationSec, earlier, { alreadySec = 0, today = MONDAY } = {}) {
  const days = Object.fromEntries(earlier.map((sec, back) => [shiftDay(MONDAY, -1 - back), sec]));
  days[MONDAY] = alreadySec + durationSec;
  return { days, ...resultOf({ day: MONDAY, durationSec }, days, 5, today) };
}

test.each([
  [64, [], {}, ['Counted today', null, '4 more min today starts a streak']],
  [299, [300], {}, ['Counted today', '1-day streak', '1 more min today adds a day']],
  [304, [], {}, ['You met your goal', '1-day streak', 'It starts here']],
  [64, [300, 300], { alreadySec: 250 }, ['You met your goal', '3-day streak', 'Up from 2']],
  [64, [300], { alreadySec: 300 }, ['Counted today', '2-day streak', 'Today already counts']],
  [64, [300], { today: '2027-03-16' }, ['Counted on Monday', null, '5 min today starts a streak']],
])('%i s after %j, with %j, says %j', (seconds, earlier, options, words) => {
  const { headline, streak, change } = after(seconds, earlier, options);
  expect([headline, streak, change]).toEqual(words);
});

test('the streak is always the one that Home shows', () => {
  const seconds = fc.integer({ min: 30, max: 600 });
  fc.assert(
    fc.property(seconds, fc.array(seconds), fc.nat(2), (durationSec, earlier, daysLater) => {
      const today = shiftDay(MONDAY, daysLater);
      const { days, streak } = after(durationSec, earlier, { today });
      const { current } = streakOn(today, days, 5);
      expect(streak).toBe(current > 0 ? `${current}-day streak` : null);
    }),
  );
});
