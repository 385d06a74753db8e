import type { Badge } from '@/types/records';

import type { GameNetwork } from './types';

/** Connects to nothing, so its only player is the user. */
export function createLocalGameNetwork(earned: () => readonly Badge[]): GameNetwork {
  const received = new Set<string>();
  // Its memory ends with the run, so badges reported in earlier runs count too.
  const isCounted = (badge: Badge) => received.has(badge.code) || badge.reportedToNetwork;
  return {
    report: async (badge) => void received.add(badge.code),
    leaderboard: async () => [{ name: 'You', badges: earned().filter(isCounted).length }],
  };
}
