import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Text } from '@/components/ui/Text';
import type { WeekDot } from '@/lib/practice/words';

import { DayDot } from './DayDot';

interface Props {
  week: WeekDot[];
  dotSize: number;
  spoken: string;
}

/** The last seven days, ending today. */
export const WeekDots = ({ week, dotSize, spoken }: Props) => (
  <View accessible role="img" aria-label={spoken} className="w-full flex-row">
    {week.map(({ letter, mark, isToday }, index) => (
      <View key={index} className="flex-1 items-center gap-1">
        <DayDot mark={mark} size={dotSize} />
        <Text className={twMerge('text-xs', isToday ? 'font-bold' : 'text-subtle')}>{letter}</Text>
      </View>
    ))}
  </View>
);
