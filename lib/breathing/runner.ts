import { momentAt, nextChangeMs, type Moment, type Timeline } from './timeline';

/** A cue later than this would mislead, so it is dropped. Half of the shortest phase. */
export const CUE_GRACE_MS = 250;
const LONGEST_PAUSE_MS = 30 * 60_000;
export const SETTLE_IN_MS = 3000;

export interface Clock {
  /** Monotonic milliseconds. */
  now(): number;
  /** Milliseconds that go on while the device sleeps. They time pauses only. */
  nowWithSleep(): number;
  /** Returns a function that cancels the call. */
  after(delayMs: number, call: () => void): () => void;
}

export interface Tick {
  running: boolean;
  /** Time practised; negative while settling in. */
  elapsedMs: number;
  moment: Moment;
  /** True once at the start of each phase. */
  cue: boolean;
}

interface RunnerOptions {
  timeline: Timeline;
  clock: Clock;
  leadInMs: number;
  onTick(tick: Tick): void;
  /** Called exactly once. */
  onEnd(practisedMs: number): void;
}

export type Runner = ReturnType<typeof createRunner>;

/** Drives a timeline from one clock. Each timer aims at an absolute deadline, so none drifts. */
export function createRunner({ timeline, clock, leadInMs, onTick, onEnd }: RunnerOptions) {
  /** The time practised up to the last pause. Settling in comes before zero. */
  let bankedMs = leadInMs > 0 ? -leadInMs : 0;
  let runningSince: number | null = null;
  let pausedSince: number | null = null;
  let lastStep = -1;
  let ended = false;
  let cancelTimer = () => {};

  const elapsedMs = () =>
    Math.min(timeline.totalMs, bankedMs + (runningSince === null ? 0 : clock.now() - runningSince));

  function halt() {
    cancelTimer();
    bankedMs = elapsedMs();
    runningSince = null;
  }

  function stop() {
    if (ended) return;
    ended = true;
    halt();
    onEnd(Math.max(0, bankedMs));
  }

  function tick() {
    const atMs = elapsedMs();
    if (atMs >= timeline.totalMs) return stop();
    const moment = momentAt(timeline, atMs);
    const isNewPhase = atMs >= 0 && moment.step > lastStep;
    if (isNewPhase) lastStep = moment.step;

    cancelTimer = clock.after(Math.ceil(nextChangeMs(timeline, atMs) - atMs), tick);
    const cue = isNewPhase && moment.intoPhaseMs <= CUE_GRACE_MS;
    onTick({ running: true, elapsedMs: atMs, moment, cue });
  }

  /** Timers stand still in the background, so callers also ask on the way back. */
  function stopIfAbandoned() {
    if (pausedSince !== null && clock.nowWithSleep() - pausedSince > LONGEST_PAUSE_MS) stop();
  }

  return {
    elapsedMs,
    stop,
    stopIfAbandoned,

    /** Starts, or resumes mid-phase. */
    run() {
      stopIfAbandoned();
      if (ended || runningSince !== null) return;
      cancelTimer();
      pausedSince = null;
      runningSince = clock.now();
      tick();
    },

    pause() {
      if (runningSince === null) return;
      halt();
      if (bankedMs >= timeline.totalMs) return stop();
      pausedSince = clock.nowWithSleep();
      cancelTimer = clock.after(LONGEST_PAUSE_MS + 1, stop);
      const moment = momentAt(timeline, bankedMs);
      onTick({ running: false, elapsedMs: bankedMs, moment, cue: false });
    },
  };
}
