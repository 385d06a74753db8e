import { Platform } from 'react-native';

import { FREE_TRACK } from '@/lib/breathing/patterns';
import { musicPlayer } from '@/lib/services/music';
import { PHASES } from '@/types/records';
import { DEFAULT_VOLUME } from '@/types/settings';

import { useDevice } from '../deviceStore';
import {
  isNewCue,
  isRunning,
  pauseSession,
  useLiveSession,
  type LiveSession,
  type Outcome,
} from '../liveSessionStore';
import { settings } from '../settingsStore';

/** The longer one outlasts the chime. */
const FADE_MS = { completed: 4000, stopped: 600 };

/** On iOS a loop mixes with other apps' music. On Android it would lower it. */
const SILENCE_COSTS_NOTHING = Platform.OS === 'ios';

const volume = () => settings.get().musicVolume || DEFAULT_VOLUME;

/** Only a playing sound hears of a call, so silence plays when there is no music. */
function matchLoop(live: LiveSession) {
  const phaseTonesOn = settings.get().cueSound === 'tones';
  if (!isRunning(live)) musicPlayer.pause();
  else if (live.musicOn) musicPlayer.play(live.pattern.trackId ?? FREE_TRACK, volume());
  else if (phaseTonesOn || SILENCE_COSTS_NOTHING) musicPlayer.play('silence', volume());
  else musicPlayer.pause();
}

function follow(live: LiveSession, before: LiveSession | null) {
  const phaseTonesOn = settings.get().cueSound === 'tones';
  const isCue = isNewCue(live, before);
  if (isCue && phaseTonesOn) musicPlayer.playTone(live.moment.phase, volume());
  // Again at each cue: a browser refuses audio until the first tap, and a phone during a call.
  if (isCue || live.status !== before?.status || live.musicOn !== before.musicOn) matchLoop(live);
  if (!before && phaseTonesOn) musicPlayer.prepareTones([...PHASES, 'chime'], volume());
}

function finish({ session, unwell }: Outcome) {
  if (session.completed && settings.get().cueSound === 'tones')
    musicPlayer.playTone('chime', volume());
  musicPlayer.stop(unwell ? 0 : FADE_MS[session.completed ? 'completed' : 'stopped']);
}

/** Music and tones follow the session, and whatever stops them pauses it. */
export function connectSessionSound() {
  musicPlayer.onInterrupted(pauseSession);

  useLiveSession.subscribe(({ live, outcome }, { live: before }) => {
    if (live) follow(live, before);
    else if (before && outcome) finish(outcome);
  });

  // Timers stand still in the background, so a fade would never end.
  useDevice.subscribe(({ inFront }) => {
    if (!inFront && !useLiveSession.getState().live) musicPlayer.stop(0);
  });
}
