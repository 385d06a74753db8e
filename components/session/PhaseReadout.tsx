import { Platform, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Text } from '@/components/ui/Text';
import { isLastCycle, PHASE_GUIDANCE, PHASE_LABELS } from '@/lib/breathing/phaseWords';
import { useLiveSession, type LiveSession } from '@/stores/liveSessionStore';
import { useSessions } from '@/stores/sessionStore';
import { useIsVoiceOn } from '@/stores/soundStore';

const GUIDED_SESSIONS = 3;

function labelOf({ status, settleMs, moment }: LiveSession) {
  if (status === 'waiting') return '';
  return settleMs > 0 ? 'Settle in' : PHASE_LABELS[moment.phase];
}

function countOf({ status, settleMs, moment }: LiveSession) {
  if (status === 'waiting') return '';
  return settleMs > 0 ? Math.ceil(settleMs / 1000) : moment.count;
}

function noteOf({ status, settleMs, moment, timeline }: LiveSession, isBeginner: boolean) {
  if (status === 'waiting' || settleMs > 0) return '';
  if (isBeginner && moment.cycle === 1) return PHASE_GUIDANCE[moment.phase];
  return isLastCycle(moment, timeline) ? 'Last cycle' : '';
}

/** Sized by the square that holds it, so it is large at any text setting. */
function textSize(squareSize: number, share: number) {
  const fontSize = Math.max(12, Math.round(squareSize * share));
  return {
    fontSize,
    lineHeight: Math.round(fontSize * 1.2),
    minHeight: Math.round(fontSize * 1.2),
  };
}

/** Apart from the label, so that each second renders only this. */
function Count({ squareSize }: { squareSize: number }) {
  const count = useLiveSession(({ live }) => (live ? countOf(live) : ''));
  return (
    <Text
      testID="session-count"
      allowFontScaling={false}
      className="font-light text-link"
      style={[textSize(squareSize, 0.16), { fontVariant: ['tabular-nums'] }]}
    >
      {count}
    </Text>
  );
}

export function PhaseReadout({ squareSize, isHidden }: { squareSize: number; isHidden: boolean }) {
  const isBeginner = useSessions(
    ({ status, records }) => status === 'whole' && records.length < GUIDED_SESSIONS,
  );
  const label = useLiveSession(({ live }) => (live ? labelOf(live) : ''));
  const note = useLiveSession(({ live }) => (live ? noteOf(live, isBeginner) : ''));
  // Phones announce the phase by a call. A browser needs a live region, unless the voice speaks.
  const isLiveRegion = !useIsVoiceOn() && Platform.OS === 'web';

  return (
    <View
      aria-hidden={isHidden}
      className={twMerge('absolute items-center', isHidden && 'opacity-0')}
    >
      <Text
        testID="session-phase"
        aria-live={isLiveRegion ? 'assertive' : undefined}
        allowFontScaling={false}
        className="font-medium tracking-wide"
        style={textSize(squareSize, 0.085)}
      >
        {label}
      </Text>
      <Count squareSize={squareSize} />
      <Text
        testID="session-note"
        variant="subtle"
        allowFontScaling={false}
        style={textSize(squareSize, 0.04)}
      >
        {note}
      </Text>
    </View>
  );
}
