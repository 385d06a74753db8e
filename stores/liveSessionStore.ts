import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { createRunner, SETTLE_IN_MS, type Runner, type Tick } from '@/lib/breathing/runner';
import { momentAt, timelineOf, type Moment, type Timeline } from '@/lib/breathing/timeline';
import {
  sessionRecord,
  sessionStart,
  SHORTEST_RECORDED_SEC,
  type SessionStart,
} from '@/lib/practice/record';
import { deviceClock } from '@/lib/services/clock';
import type { Pattern, Session, TrackId } from '@/types/records';

import { dismissNotice } from './noticeStore';
import { defaultPattern } from './patternStore';
import { checkpoints, recordSession } from './sessionStore';
import { settings } from './settingsStore';

const CHECKPOINT_EVERY_MS = 5000;

export interface LiveSession {
  pattern: Pattern;
  timeline: Timeline;
  /** 'waiting' until the screen is visible. */
  status: 'waiting' | 'running' | 'paused';
  /** Negative while settling in. */
  elapsedMs: number;
  moment: Moment;
  /** How many phase cues have fallen due. */
  cueCount: number;
}

export interface Outcome {
  session: Session;
  unwell: boolean;
}

export const useLiveSession = create<{ live: LiveSession | null; outcome: Outcome | null }>(() => ({
  live: null,
  outcome: null,
}));

export const isRunning = (live: LiveSession | null) => live?.status === 'running';

/** Whether a phase's cue has fallen due since `before`. */
export const isNewCue = (live: LiveSession, before: LiveSession | null) =>
  live.cueCount > (before?.cueCount ?? 0);

let runner: Runner | null = null;
let stoppingUnwell = false;

function update(changes: (live: LiveSession) => Partial<LiveSession>) {
  useLiveSession.setState(({ live }) => ({ live: live && { ...live, ...changes(live) } }));
}

/** Readies the default pattern, unless a session is open. `minutes` is for this session only. */
export function openSession(minutes?: number) {
  if (runner) return;
  const saved = defaultPattern();
  const pattern: Pattern = minutes ? { ...saved, endMode: 'minutes', endValue: minutes } : saved;
  const timeline = timelineOf(pattern);
  const leadInMs = settings.get().settleInOn ? SETTLE_IN_MS : 0;
  let started: SessionStart | undefined;
  let lastCheckpoint = { step: -1, elapsedMs: -Infinity };

  /** The wall clock is read once, at the first breath. */
  function startOfPractice(practisedMs: number) {
    started ??= sessionStart(randomUUID(), pattern, Math.round(Date.now() - practisedMs));
    return started;
  }

  function onTick({ running, elapsedMs, moment, cue }: Tick) {
    const status = running ? 'running' : 'paused';
    update(({ cueCount }) => ({ status, elapsedMs, moment, cueCount: cueCount + (cue ? 1 : 0) }));
    if (elapsedMs < 0) return;

    const start = startOfPractice(elapsedMs);
    const isDue =
      !running ||
      moment.step !== lastCheckpoint.step ||
      elapsedMs - lastCheckpoint.elapsedMs >= CHECKPOINT_EVERY_MS;
    if (isDue && elapsedMs >= SHORTEST_RECORDED_SEC * 1000) {
      lastCheckpoint = { step: moment.step, elapsedMs };
      void checkpoints.put([sessionRecord(start, elapsedMs)]);
    }
  }

  function onEnd(practisedMs: number) {
    const session = sessionRecord(startOfPractice(practisedMs), practisedMs);
    runner = null;
    void recordSession(session);
    // It may have come up since this session opened, as the history loaded.
    dismissNotice('interrupted');
    useLiveSession.setState({ live: null, outcome: { session, unwell: stoppingUnwell } });
  }

  dismissNotice('interrupted');
  stoppingUnwell = false;
  runner = createRunner({ timeline, clock: deviceClock, leadInMs, onTick, onEnd });
  const elapsedMs = runner.elapsedMs();
  const moment = momentAt(timeline, elapsedMs);
  useLiveSession.setState({
    live: { pattern, timeline, status: 'waiting', elapsedMs, moment, cueCount: 0 },
  });
}

export const runSession = () => runner?.run();
export const pauseSession = () => runner?.pause();
export const stopSession = () => runner?.stop();
export const stopIfAbandoned = () => runner?.stopIfAbandoned();

export const changeLiveTrack = (trackId: TrackId | null) =>
  update(({ pattern }) => ({ pattern: { ...pattern, trackId } }));

/** The time practised at this instant, for the animation to start from. */
export const elapsedNowMs = () => runner?.elapsedMs() ?? 0;

export function stopUnwell() {
  stoppingUnwell = true;
  stopSession();
}
