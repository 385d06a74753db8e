import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { phasesText } from '@/lib/breathing/phaseWords';
import { timelineOf } from '@/lib/breathing/timeline';
import { useDefaultPattern } from '@/stores/patternStore';

import { SquarePicture } from './SquarePicture';

/** Box breathing in ten seconds, with the chosen pattern's times. */
export function HowItWorks({ hasPicture = true }: { hasPicture?: boolean }) {
  const phases = phasesText(timelineOf(useDefaultPattern()));
  return (
    <View className="max-w-sm shrink grow flex-row flex-wrap items-center justify-center gap-2">
      {hasPicture && (
        <View className="w-20 items-center">
          <SquarePicture size={68} />
        </View>
      )}
      <Text className="shrink grow basis-[10rem] text-sm">
        {`Box breathing: follow the dot. ${phases}.`}
      </Text>
    </View>
  );
}
