import { Platform, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Text } from '@/components/ui/Text';
import { PHASE_LABELS } from '@/lib/breathing/phaseWords';
import { useLiveSession, type LiveSession } from '@/stores/liveSessionStore';
import { useIsVoiceOn } from '@/stores/soundStore';

import { lineOf, type StageLayout } from './stageLayout';

function labelOf({ status, settleMs, moment }: LiveSession) {
  if (status === 'waiting') return '';
  return settleMs > 0 ? 'Settle in' : PHASE_LABELS[moment.phase];
}

function countOf({ status, settleMs, moment }: LiveSession) {
  if (status === 'waiting') return '';
  return settleMs > 0 ? Math.ceil(settleMs / 1000) : moment.count;
}

/** Apart from the label, so that each second renders only this. */
function Count({ fontSize }: { fontSize: number }) {
  const count = useLiveSession(({ live }) => (live ? countOf(live) : ''));
  return (
    <Text
      testID="session-count"
      allowFontScaling={false}
      className="font-light text-link"
      style={[lineOf(fontSize), { fontVariant: ['tabular-nums'] }]}
    >
      {count}
    </Text>
  );
}

export function PhaseReadout({ layout, isHidden }: { layout: StageLayout; isHidden: boolean }) {
  const label = useLiveSession(({ live }) => (live ? labelOf(live) : ''));
  // Phones announce the phase by a call. A browser needs a live region, unless the voice speaks.
  const isLiveRegion = !useIsVoiceOn() && Platform.OS === 'web';

  return (
    <View
      aria-hidden={isHidden}
      className={twMerge(
        'absolute items-center',
        !layout.areWordsInside && 'top-0 flex-row gap-3',
        isHidden && 'opacity-0',
      )}
    >
      <Text
        testID="session-phase"
        aria-live={isLiveRegion ? 'assertive' : undefined}
        allowFontScaling={false}
        className="font-medium tracking-wide"
        style={lineOf(layout.labelSize)}
      >
        {label}
      </Text>
      <Count fontSize={layout.countSize} />
    </View>
  );
}
