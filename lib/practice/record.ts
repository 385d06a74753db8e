import type { Reach } from '@/lib/breathing/runner';
import { timelineOf } from '@/lib/breathing/timeline';
import type { Day, Pattern, Session } from '@/types/records';

import { dayOf, utcOffsetMinAt } from './days';

export const SHORTEST_RECORDED_SEC = 30;

export interface SessionStart {
  id: string;
  pattern: Pattern;
  startedAtMs: number;
  day: Day;
  utcOffsetMin: number;
}

/** A session that starts at this instant, in the zone that the device is in. */
export const sessionStart = (id: string, pattern: Pattern, startedAtMs: number): SessionStart => ({
  id,
  pattern,
  startedAtMs,
  day: dayOf(startedAtMs),
  utcOffsetMin: utcOffsetMinAt(startedAtMs),
});

/** The record of a session that has come this far. Paused time is no part of it. */
export function sessionRecord(start: SessionStart, { positionMs, practisedMs }: Reach): Session {
  const { inhale, hold1, exhale, hold2, secondsPerCount } = start.pattern;
  const { cycleMs, totalMs } = timelineOf(start.pattern);
  const durationSec = Math.floor(practisedMs / 1000);
  const endedAt = new Date(start.startedAtMs + durationSec * 1000).toISOString();
  return {
    id: start.id,
    patternId: start.pattern.id,
    patternSnapshot: { inhale, hold1, exhale, hold2, secondsPerCount },
    day: start.day,
    startedAt: new Date(start.startedAtMs).toISOString(),
    endedAt,
    utcOffsetMin: start.utcOffsetMin,
    durationSec,
    cycles: Math.floor(positionMs / cycleMs),
    completed: positionMs >= totalMs,
    calmRating: null,
    healthSynced: false,
    healthSampleId: null,
    updatedAt: endedAt,
  };
}

export const isLongEnough = (session: Session) => session.durationSec >= SHORTEST_RECORDED_SEC;
