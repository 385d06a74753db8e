import { PHASES, type Pattern, type Phase, type Rhythm } from '@/types/records';

interface Span {
  phase: Phase;
  /** From the start of the cycle. */
  startMs: number;
  durationMs: number;
  /** The sides of the square that the dot travels: 0 is the inhale's, going clockwise. */
  firstSide: number;
  sides: number;
}

/** A pattern laid out in whole milliseconds, so that no rounding builds up over a session. */
export interface Timeline {
  spans: Span[];
  countMs: number;
  cycleMs: number;
  cycles: number;
  totalMs: number;
}

export interface Moment {
  phase: Phase;
  /** How many phases came before this one in the session. */
  step: number;
  /** Counts down to 1. */
  count: number;
  /** From 1. */
  cycle: number;
  intoPhaseMs: number;
  /** Through the phase, from 0 to 1. */
  progress: number;
  /** Round the square, from 0 to 1. */
  lap: number;
  remainingMs: number;
}

const countMsOf = (rhythm: Rhythm) => Math.round(rhythm.secondsPerCount * 1000);

export const cycleMsOf = (rhythm: Rhythm) =>
  PHASES.reduce((sum, phase) => sum + rhythm[phase], 0) * countMsOf(rhythm);

export function timelineOf(pattern: Rhythm & Pick<Pattern, 'endMode' | 'endValue'>): Timeline {
  const countMs = countMsOf(pattern);
  const spans: Span[] = [];
  let startMs = 0;
  PHASES.forEach((phase, side) => {
    const durationMs = pattern[phase] * countMs;
    const previous = spans.at(-1);
    if (durationMs > 0) spans.push({ phase, startMs, durationMs, firstSide: side, sides: 1 });
    // The breath before a skipped hold carries the dot along that side too, so it never jumps.
    else if (previous) previous.sides += 1;
    startMs += durationMs;
  });

  const cycleMs = cycleMsOf(pattern);
  const cycles =
    pattern.endMode === 'cycles'
      ? pattern.endValue
      : Math.ceil((pattern.endValue * 60_000) / cycleMs);
  return { spans, countMs, cycleMs, cycles, totalMs: cycles * cycleMs };
}

/** Everything a session shows or signals, at a place in its timeline. */
export function momentAt(timeline: Timeline, positionMs: number): Moment {
  'worklet';
  const { spans, countMs, cycleMs, cycles, totalMs } = timeline;
  const atMs = Math.min(Math.max(positionMs, 0), totalMs);
  const cyclesDone = Math.min(Math.floor(atMs / cycleMs), cycles - 1);
  const intoCycleMs = atMs - cyclesDone * cycleMs;

  let index = spans.length - 1;
  while (spans[index]!.startMs > intoCycleMs) index -= 1;
  const span = spans[index]!;
  const intoPhaseMs = intoCycleMs - span.startMs;
  const progress = intoPhaseMs / span.durationMs;

  return {
    phase: span.phase,
    step: cyclesDone * spans.length + index,
    count: Math.max(1, Math.ceil((span.durationMs - intoPhaseMs) / countMs)),
    cycle: cyclesDone + 1,
    intoPhaseMs,
    progress,
    lap: (span.firstSide + span.sides * progress) / 4,
    remainingMs: totalMs - atMs,
  };
}

/** The next place at which the count or the seconds left change. */
export function nextChangeMs({ countMs, totalMs }: Timeline, positionMs: number): number {
  const nextCountMs = (Math.floor(positionMs / countMs) + 1) * countMs;
  const nextSecondMs = totalMs - (Math.ceil((totalMs - positionMs) / 1000) - 1) * 1000;
  return Math.min(nextCountMs, nextSecondMs);
}

export const isLastPhase = ({ step }: Moment, { cycles, spans }: Timeline) =>
  step === cycles * spans.length - 1;
