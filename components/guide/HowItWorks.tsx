import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

import { SquarePicture } from './SquarePicture';

/** Box breathing in ten seconds. */
export const HowItWorks = () => (
  <View className="w-full max-w-sm flex-row flex-wrap items-center justify-center gap-2">
    <View className="w-20 items-center">
      <SquarePicture size={68} />
    </View>
    <Text className="shrink grow basis-[10rem] text-sm">
      Follow the dot round the square. Breathe in, hold, breathe out and rest, for four counts each.
    </Text>
  </View>
);
