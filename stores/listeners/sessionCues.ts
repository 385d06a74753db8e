import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo } from 'react-native';

import { FREE_TRACK, PHASE_LABELS } from '@/lib/breathing/patterns';
import { pulse } from '@/lib/services/haptics';
import { musicPlayer } from '@/lib/services/music';
import { bestEffort, createQueue } from '@/utils/async';

import { useDevice } from '../deviceStore';
import {
  pauseSession,
  stopIfAbandoned,
  useLiveSession,
  type LiveSession,
  type Outcome,
} from '../liveSessionStore';
import { DEFAULT_VOLUME, settings } from '../settingsStore';

const FADE_MS = { completed: 3000, stopped: 600 };
const AWAKE_TAG = 'session';

type Live = LiveSession | null;

const isRunning = (live: Live) => live?.status === 'running';
const isAudible = (live: Live) => isRunning(live) && !!live?.musicOn;
const stepShown = (live: Live) =>
  live?.status === 'running' && live.elapsedMs >= 0 ? live.moment.step : null;

const inTurn = createQueue();
const keepAwake = (on: boolean) =>
  bestEffort(() => inTurn(() => (on ? activateKeepAwakeAsync : deactivateKeepAwake)(AWAKE_TAG)));

function signal(live: LiveSession, before: Live) {
  const { hapticsOn, phaseTonesOn, musicVolume } = settings.get();
  const { phase } = live.moment;
  const isCue = live.cues > (before?.cues ?? 0);

  if (isCue && hapticsOn && live.pattern.haptics) pulse(phase);
  if (!before && phaseTonesOn) musicPlayer.prepareTones();
  if (isCue && phaseTonesOn) {
    musicPlayer.playTone(phase === 'inhale' || phase === 'exhale' ? phase : 'hold');
  }
  if (stepShown(live) !== null && stepShown(live) !== stepShown(before)) {
    AccessibilityInfo.announceForAccessibility(PHASE_LABELS[phase]);
  }

  // Asked for again at each cue: a browser refuses audio until the first tap.
  if (isAudible(live) && (isCue || !isAudible(before))) {
    musicPlayer.play(live.pattern.trackId ?? FREE_TRACK, musicVolume || DEFAULT_VOLUME);
  } else if (!isAudible(live) && isAudible(before)) {
    musicPlayer.pause();
  }
}

function signalEnd({ session, unwell }: Outcome) {
  musicPlayer.stop(unwell ? 0 : FADE_MS[session.completed ? 'completed' : 'stopped']);
  if (session.completed && settings.get().phaseTonesOn) musicPlayer.playTone('chime');
}

/** Haptics, sound, speech and the screen's wake lock follow the session; leaving the app pauses it. */
export function connectSessionCues() {
  useLiveSession.subscribe(({ live, outcome }, { live: before }) => {
    if (live) signal(live, before);
    else if (before && outcome) signalEnd(outcome);
    if (isRunning(live) !== isRunning(before)) void keepAwake(isRunning(live));
  });

  useDevice.subscribe(({ inFront }) => (inFront ? stopIfAbandoned() : pauseSession()));
}
