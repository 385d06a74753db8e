import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { isLastCycle, PHASE_GUIDANCE } from '@/lib/breathing/phaseWords';
import type { LiveSession } from '@/stores/liveSessionStore';
import { useSessions } from '@/stores/sessionStore';

import { LiveText } from './LiveText';
import { LARGEST_TEXT_SCALE } from './stageLayout';

const GUIDED_SESSIONS = 3;
const LAST_CYCLE = 'Last cycle';
const NOTE = {
  className: 'text-center text-lg leading-tight',
  maxFontSizeMultiplier: LARGEST_TEXT_SCALE,
};

function noteOf({ status, settleMs, moment, timeline }: LiveSession, isBeginner: boolean) {
  if (status !== 'running' || settleMs > 0) return '';
  if (isBeginner && moment.cycle === 1) return PHASE_GUIDANCE[moment.phase];
  return isLastCycle(moment, timeline) ? LAST_CYCLE : '';
}

/** Under the square: how to do the phase, for a beginner, or that the end is near. */
export function PhaseNote() {
  const isBeginner = useSessions(
    ({ status, records }) => status === 'whole' && records.length < GUIDED_SESSIONS,
  );
  const longestNote = isBeginner ? PHASE_GUIDANCE.hold1 : LAST_CYCLE;
  return (
    <View className="w-full">
      {/* Unseen, it keeps the room, so that the square never changes size with the note. */}
      <Text aria-hidden {...NOTE} style={{ opacity: 0 }}>
        {longestNote}
      </Text>
      <View className="absolute w-full">
        <Text testID="session-note" {...NOTE}>
          <LiveText of={(live) => noteOf(live, isBeginner)} />
        </Text>
      </View>
    </View>
  );
}
