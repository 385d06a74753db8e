import { BADGE_CODES, type BadgeCode, type Day } from '@/types/records';

import { monthOf } from './periods';
import type { SecondsByDay } from './streak';

interface Totals {
  sessions: number;
  longestStreak: number;
  journalEntries: number;
}

export const BADGES: Record<BadgeCode, { title: string; of: keyof Totals; needs: number }> = {
  'first-session': { title: 'First session', of: 'sessions', needs: 1 },
  'streak-7': { title: '7-day streak', of: 'longestStreak', needs: 7 },
  'streak-30': { title: '30-day streak', of: 'longestStreak', needs: 30 },
  'sessions-100': { title: '100 sessions', of: 'sessions', needs: 100 },
  'journal-10': { title: '10 journal entries', of: 'journalEntries', needs: 10 },
};

export const badgesFor = (totals: Totals): BadgeCode[] =>
  BADGE_CODES.filter((code) => totals[BADGES[code].of] >= BADGES[code].needs);

const CHALLENGE_DAYS = 20;

/** Any recorded session makes a practice day, whether or not it meets the goal. */
export function monthlyChallenge(today: Day, seconds: SecondsByDay) {
  const { title, days } = monthOf(today);
  return { month: title, done: days.filter((day) => seconds[day]).length, needs: CHALLENGE_DAYS };
}
