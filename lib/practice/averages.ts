import { cycleMsOf } from '@/lib/breathing/timeline';
import type { Day, Session } from '@/types/records';
import { unbroken } from '@/utils/words';

/** To one decimal. */
function meanOf(values: number[]): number {
  const total = values.reduce((sum, value) => sum + value, 0);
  return Math.round((10 * total) / values.length) / 10;
}

/** The average cycle and calm rating on those days, each session counting once. Null if none. */
export function averagesText(days: Day[], sessions: readonly Session[]): string | null {
  const shown = new Set(days);
  const practised = sessions.filter(({ day }) => shown.has(day));
  if (practised.length === 0) return null;

  const cyclesSec = practised.map(({ patternSnapshot }) => cycleMsOf(patternSnapshot) / 1000);
  const ratings = practised.flatMap(({ calmRating }) => calmRating ?? []);
  const cycle = `Average cycle ${unbroken(`${meanOf(cyclesSec)} s`)}`;
  return ratings.length === 0 ? cycle : `${cycle} · ${unbroken(`calm ${meanOf(ratings)} of 5`)}`;
}
