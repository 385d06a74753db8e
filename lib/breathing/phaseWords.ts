import type { Phase } from '@/types/records';

import type { Moment, Timeline } from './timeline';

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
