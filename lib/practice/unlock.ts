import { CLASSIC } from '@/lib/breathing/patterns';
import { FREE_TRACK } from '@/lib/breathing/tracks';
import type { Pattern, Reminder, TrackId } from '@/types/records';

export type Feature =
  | { pattern: Pick<Pattern, 'isBuiltIn'> }
  | { track: TrackId | null }
  | { reminder: Reminder['kind'] };

export const OWN_PATTERN: Feature = { pattern: { isBuiltIn: false } };

/** The one rule for what needs Pro: custom patterns, the extra tracks and location reminders. */
export function isLocked(feature: Feature, proUnlocked: boolean): boolean {
  if (proUnlocked) return false;
  if ('pattern' in feature) return !feature.pattern.isBuiltIn;
  if ('track' in feature) return feature.track !== null && feature.track !== FREE_TRACK;
  return feature.reminder === 'location';
}

/** Classic, as edited or as built in, then the user's own in the order they were made. */
export function withClassic(stored: readonly Pattern[]): [Pattern, ...Pattern[]] {
  const own = stored.filter(({ id }) => id !== CLASSIC.id);
  return [
    stored.find(({ id }) => id === CLASSIC.id) ?? CLASSIC,
    ...own.sort((a, b) => a.createdAt.localeCompare(b.createdAt)),
  ];
}

/** What Start runs. A deleted or locked choice falls back to Classic, a locked track to the free one. */
export function startablePattern(stored: readonly Pattern[], chosenId: string, pro: boolean) {
  const patterns = withClassic(stored);
  const pattern =
    patterns.find((each) => each.id === chosenId && !isLocked({ pattern: each }, pro)) ??
    patterns[0];
  return isLocked({ track: pattern.trackId }, pro) ? { ...pattern, trackId: FREE_TRACK } : pattern;
}
