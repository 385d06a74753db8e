import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { DayMark } from '@/lib/practice/progress';

import { DayDot } from './DayDot';

interface Props {
  week: { letter: string; mark: DayMark }[];
  dotSize: number;
  spoken: string;
}

/** The last seven days, ending today. */
export const WeekDots = ({ week, dotSize, spoken }: Props) => (
  <View accessible role="img" aria-label={spoken} className="w-full flex-row">
    {week.map(({ letter, mark }, index) => (
      <View key={index} className="flex-1 items-center gap-1">
        <DayDot mark={mark} size={dotSize} />
        <Text className={`text-xs ${index === 6 ? 'font-bold' : 'text-subtle'}`}>{letter}</Text>
      </View>
    ))}
  </View>
);
