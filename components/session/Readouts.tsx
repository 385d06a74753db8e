import { Platform, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { PHASE_LABELS } from '@/lib/breathing/patterns';
import { useLiveSession, type LiveSession } from '@/stores/liveSessionStore';
import { clockText } from '@/utils/words';

const EVEN_DIGITS = { fontVariant: ['tabular-nums' as const] };

/** Each piece of text subscribes by itself, so a tick renders only what changed. */
const useLiveText = (select: (live: LiveSession) => string | number) =>
  useLiveSession(({ live }) => (live ? select(live) : ''));

export function PhaseReadout({ squareSize }: { squareSize: number }) {
  const label = useLiveText(({ status, elapsedMs, moment }) => {
    if (status === 'waiting') return '';
    return elapsedMs < 0 ? 'Settle in' : PHASE_LABELS[moment.phase];
  });
  const count = useLiveText(({ status, elapsedMs, moment }) => {
    if (status === 'waiting') return '';
    return elapsedMs < 0 ? Math.ceil(-elapsedMs / 1000) : moment.count;
  });
  // Sized by the square that holds them; they are large at any text setting.
  const sized = (share: number) => {
    const fontSize = Math.round(squareSize * share);
    return { fontSize, lineHeight: Math.round(fontSize * 1.2) };
  };

  return (
    <View className="absolute items-center">
      <Text
        testID="session-phase"
        // Phones announce the phase by a call; a browser needs a live region.
        aria-live={Platform.OS === 'web' ? 'assertive' : undefined}
        allowFontScaling={false}
        className="font-medium tracking-wide"
        style={sized(0.085)}
      >
        {label}
      </Text>
      <Text
        testID="session-count"
        allowFontScaling={false}
        className="font-light text-link"
        style={[sized(0.17), EVEN_DIGITS]}
      >
        {count}
      </Text>
    </View>
  );
}

export function TimeReadout() {
  const time = useLiveText(({ status, moment }) => {
    const left = `${clockText(Math.ceil(moment.remainingMs / 1000))} left`;
    return status === 'paused' ? `Paused · ${left}` : left;
  });
  const cycle = useLiveText(
    ({ moment, timeline }) => `Cycle ${moment.cycle} of ${timeline.cycles}`,
  );
  return (
    <View className="items-center">
      <Text variant="strong" testID="session-time" className="text-center" style={EVEN_DIGITS}>
        {time}
      </Text>
      <Text variant="subtle" testID="session-cycle" style={EVEN_DIGITS}>
        {cycle}
      </Text>
    </View>
  );
}
