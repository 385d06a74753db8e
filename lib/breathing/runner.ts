import { momentAt, nextChangeMs, type Moment, type Timeline } from './timeline';

/** A cue later than this would mislead, so it is dropped. Half of the shortest phase. */
export const CUE_GRACE_MS = 250;
const LONGEST_PAUSE_MS = 30 * 60_000;
/** After a longer pause the breath is lost, so its cycle begins again. */
const LONGEST_SHORT_PAUSE_MS = 30_000;
export const SETTLE_IN_MS = 3000;

export interface Clock {
  /** Monotonic milliseconds. */
  now(): number;
  /** Milliseconds that go on while the device sleeps. They time pauses only. */
  nowWithSleep(): number;
  /** Returns a function that cancels the call. */
  after(delayMs: number, call: () => void): () => void;
}

/** How far a session has come. */
export interface Reach {
  /** The place in the timeline. */
  positionMs: number;
  /** The same, plus the time that was breathed twice. */
  practisedMs: number;
}

export interface Tick extends Reach {
  running: boolean;
  /** What is left of settling in. */
  settleMs: number;
  /** While the position moves, it is the clock's time less this. Null while it stands still. */
  originMs: number | null;
  moment: Moment;
  /** True once at the start of each phase. */
  cue: boolean;
}

interface RunnerOptions {
  timeline: Timeline;
  clock: Clock;
  /** How long to settle in. Asked at the start, and again after a long pause. */
  settleInMs(): number;
  onTick(tick: Tick): void;
  /** Called exactly once. */
  onEnd(reach: Reach, isUnwell: boolean): void;
}

export type Runner = ReturnType<typeof createRunner>;

/** Drives a timeline from one clock. Each timer aims at an absolute deadline, so none drifts. */
export function createRunner({ timeline, clock, settleInMs, onTick, onEnd }: RunnerOptions) {
  /** Where the last pause left it. */
  let held = { positionMs: 0, settleMs: 0 };
  /** While running: when the position moves on from there, which is once settling in is over. */
  let movesAt: number | null = null;
  let pausedSince: number | null = null;
  let repeatedMs = 0;
  let lastStep = -1;
  let ended = false;
  let cancelTimer = () => {};

  function read() {
    if (movesAt === null) return held;
    const movedMs = clock.now() - movesAt;
    if (movedMs < 0) return { positionMs: held.positionMs, settleMs: -movedMs };
    return { positionMs: Math.min(held.positionMs + movedMs, timeline.totalMs), settleMs: 0 };
  }

  const reachAt = (positionMs: number) => ({ positionMs, practisedMs: positionMs + repeatedMs });

  function halt() {
    cancelTimer();
    held = read();
    movesAt = null;
  }

  function stop({ isUnwell = false } = {}) {
    if (ended) return;
    ended = true;
    halt();
    onEnd(reachAt(held.positionMs), isUnwell);
  }

  /** Tells where it stands, and while running sets the timer for the next change. */
  function tick() {
    const { positionMs, settleMs } = read();
    if (positionMs >= timeline.totalMs) return stop();
    const moment = momentAt(timeline, positionMs);
    const running = movesAt !== null;
    const originMs = movesAt !== null && settleMs === 0 ? movesAt - held.positionMs : null;
    const isNewPhase = originMs !== null && moment.step > lastStep;
    if (isNewPhase) lastStep = moment.step;

    if (running) {
      const nextSecondMs = settleMs % 1000 || 1000;
      const delayMs = settleMs > 0 ? nextSecondMs : nextChangeMs(timeline, positionMs) - positionMs;
      cancelTimer = clock.after(Math.ceil(delayMs), tick);
    }
    const cue = isNewPhase && moment.intoPhaseMs <= CUE_GRACE_MS;
    onTick({ ...reachAt(positionMs), running, settleMs, originMs, moment, cue });
  }

  function beginCycle() {
    const intoCycleMs = held.positionMs % timeline.cycleMs;
    repeatedMs += intoCycleMs;
    held = { positionMs: held.positionMs - intoCycleMs, settleMs: settleInMs() };
    lastStep = -1;
  }

  const isPausedForOver = (ms: number) =>
    pausedSince !== null && clock.nowWithSleep() - pausedSince > ms;

  /** Timers stand still in the background, so callers also ask on the way back. */
  function stopIfAbandoned() {
    if (isPausedForOver(LONGEST_PAUSE_MS)) stop();
  }

  return {
    stop,
    stopIfAbandoned,

    /** Starts, or resumes: mid-phase after a short pause, and at the inhale after a long one. */
    run() {
      stopIfAbandoned();
      if (ended || movesAt !== null) return;
      cancelTimer();
      const isFirstRun = pausedSince === null;
      if (isFirstRun || isPausedForOver(LONGEST_SHORT_PAUSE_MS)) beginCycle();
      pausedSince = null;
      movesAt = clock.now() + held.settleMs;
      tick();
    },

    pause() {
      if (movesAt === null) return;
      halt();
      pausedSince = clock.nowWithSleep();
      cancelTimer = clock.after(LONGEST_PAUSE_MS + 1, stop);
      tick();
    },
  };
}
