import type { Pattern } from '@/types/records';
import { clockText } from '@/utils/words';

import { patternLengthText } from './patterns';
import { timelineOf } from './timeline';

const QUICK_MINUTES = [1, 3, 10];

/** The lengths on offer for one session, shortest first. The pattern's own has the value null. */
export function lengthChoices(pattern: Pattern) {
  const isInMinutes = pattern.endMode === 'minutes';
  const { totalMs } = timelineOf(pattern);
  const own = {
    value: null,
    minutes: isInMinutes ? pattern.endValue : totalMs / 60_000,
    label: isInMinutes ? patternLengthText(pattern) : clockText(Math.round(totalMs / 1000)),
    name: isInMinutes ? String(pattern.endValue) : 'own',
  };
  const quick = QUICK_MINUTES.map((minutes) => ({
    value: minutes,
    minutes,
    label: `${minutes} min`,
    name: String(minutes),
  }));
  const others = quick.filter(({ label }) => label !== own.label);
  return [own, ...others].sort((a, b) => a.minutes - b.minutes);
}
