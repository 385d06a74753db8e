import { NEVER_EDITED } from '@/types/fields';
import { PHASES, type Pattern, type Phase, type Rhythm, type TrackId } from '@/types/records';
import { CLASSIC_ID } from '@/types/settings';
import { clockText, counted, lengthText } from '@/utils/words';

import { timelineOf, type Moment, type Timeline } from './timeline';

export const PHASE_LABELS: Record<Phase, string> = {
  inhale: 'Inhale',
  hold1: 'Hold',
  exhale: 'Exhale',
  hold2: 'Pause',
};

/** How to do each phase, for a beginner. */
export const PHASE_GUIDANCE: Record<Phase, string> = {
  inhale: 'In through your nose',
  hold1: 'Hold gently, lungs full',
  exhale: 'Out slowly and softly',
  hold2: 'Rest, lungs empty',
};

export const CLOSING_WORDS = 'Breathe normally';

export const isLastCycle = (moment: Moment, { cycles }: Timeline) =>
  cycles > 1 && moment.cycle === cycles;

/** What the voice or a screen reader says as a phase begins. */
export function spokenCue(moment: Moment, timeline: Timeline): string {
  const label = PHASE_LABELS[moment.phase];
  return moment.phase === 'inhale' && isLastCycle(moment, timeline)
    ? `${label}. Last cycle`
    : label;
}

const TRACK_NAMES: Record<TrackId, string> = {
  'still-water': 'Still water',
  dusk: 'Dusk',
  'high-air': 'High air',
};
export const trackName = (track: TrackId | null) => (track ? TRACK_NAMES[track] : 'None');
export const FREE_TRACK: TrackId = 'still-water';

export const CLASSIC: Pattern = {
  id: CLASSIC_ID,
  name: 'Classic',
  isBuiltIn: true,
  inhale: 4,
  hold1: 4,
  exhale: 4,
  hold2: 4,
  secondsPerCount: 1,
  endMode: 'minutes',
  endValue: 5,
  trackId: FREE_TRACK,
  haptics: true,
  createdAt: NEVER_EDITED,
  updatedAt: NEVER_EDITED,
};

/** "4-7-8-0" */
export const countsText = (rhythm: Rhythm) => PHASES.map((phase) => rhythm[phase]).join('-');

/** The length as chosen: "5 min", or for cycles about the time they take. */
export function patternLengthText(pattern: Pattern): string {
  if (pattern.endMode === 'minutes') return `${pattern.endValue} min`;
  const { totalMs } = timelineOf(pattern);
  const unitMs = totalMs < 10 * 60_000 ? 1000 : 60_000;
  return lengthText(Math.round(totalMs / unitMs) * unitMs);
}

export function paceAndLengthText(pattern: Pattern): string {
  const length =
    pattern.endMode === 'cycles' ? counted(pattern.endValue, 'cycle') : patternLengthText(pattern);
  return `${pattern.secondsPerCount} s per count · ${length}`;
}

const QUICK_MINUTES = [1, 3, 10];

/** The lengths on offer for one session, shortest first. The pattern's own has the value null. */
export function lengthChoices(pattern: Pattern) {
  const isInMinutes = pattern.endMode === 'minutes';
  const { totalMs } = timelineOf(pattern);
  const own = {
    value: null,
    minutes: isInMinutes ? pattern.endValue : totalMs / 60_000,
    label: isInMinutes ? patternLengthText(pattern) : clockText(Math.round(totalMs / 1000)),
    name: isInMinutes ? String(pattern.endValue) : 'own',
  };
  const quick = QUICK_MINUTES.map((minutes) => ({
    value: minutes,
    minutes,
    label: `${minutes} min`,
    name: String(minutes),
  }));
  const others = quick.filter(({ label }) => label !== own.label);
  return [own, ...others].sort((a, b) => a.minutes - b.minutes);
}
