import type { Badge } from '@/types/records';

export interface Standing {
  name: string;
  badges: number;
}

export interface GameNetwork {
  /** Reporting a badge twice counts it once. */
  report(badge: Badge): Promise<void>;
  /** Best first. */
  leaderboard(): Promise<Standing[]>;
}
