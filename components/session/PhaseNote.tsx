import { Text } from '@/components/ui/Text';
import { isLastCycle, PHASE_GUIDANCE } from '@/lib/breathing/phaseWords';
import type { LiveSession } from '@/stores/liveSessionStore';
import { useSessions } from '@/stores/sessionStore';

import { LiveText } from './LiveText';
import { lineOf, type StageLayout } from './stageLayout';

const GUIDED_SESSIONS = 3;
/** The longest hint's width, in times its font size. */
const LONGEST_HINT = 11;

function noteOf({ status, settleMs, moment, timeline }: LiveSession, isBeginner: boolean) {
  if (status !== 'running' || settleMs > 0) return '';
  if (isBeginner && moment.cycle === 1) return PHASE_GUIDANCE[moment.phase];
  return isLastCycle(moment, timeline) ? 'Last cycle' : '';
}

/** Under the square: how to do the phase, for a beginner, or that the end is near. */
export function PhaseNote({ layout: { noteSize, width } }: { layout: StageLayout }) {
  const isBeginner = useSessions(
    ({ status, records }) => status === 'whole' && records.length < GUIDED_SESSIONS,
  );
  // The room is kept for the longest, so that the square never changes size with the note.
  const lines = isBeginner ? Math.ceil((LONGEST_HINT * noteSize) / width) : 1;
  const line = lineOf(noteSize);
  return (
    <Text
      testID="session-note"
      allowFontScaling={false}
      className="text-center"
      style={{ ...line, minHeight: lines * line.lineHeight }}
    >
      <LiveText of={(live) => noteOf(live, isBeginner)} />
    </Text>
  );
}
