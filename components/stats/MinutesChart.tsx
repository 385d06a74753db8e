import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { twMerge } from 'tailwind-merge';

import { Text } from '@/components/ui/Text';
import { dayText, weekdayInitial, weekdayOf } from '@/lib/practice/days';
import type { Period } from '@/lib/practice/periods';
import { wholeMinutes, type SecondsByDay } from '@/lib/practice/streak';
import { usePalette } from '@/lib/theme/usePalette';
import { counted } from '@/utils/words';

const HEIGHT = 128;

interface Props {
  period: Period;
  seconds: SecondsByDay;
  goalMinutes: number;
}

export function MinutesChart({ period: { days, title }, seconds, goalMinutes }: Props) {
  const palette = usePalette();
  const practised = days.filter((day) => seconds[day]);
  const values = days.map((day) => seconds[day] ?? 0);
  const top = Math.max(goalMinutes * 60 * 1.25, ...values);
  const yOf = (value: number) => HEIGHT - (value / top) * HEIGHT;
  const slot = 100 / days.length;
  const total = wholeMinutes(values.reduce((sum, value) => sum + value, 0));
  const spoken = practised.map(
    (day) => `${dayText(day, 'EEEE d')}: ${counted(wholeMinutes(seconds[day]!), 'minute')}`,
  );
  const isWeek = days.length === 7;
  const goalY = yOf(goalMinutes * 60);

  return (
    <View className="gap-2">
      <View
        accessible
        role="img"
        aria-label={`Minutes a day, ${title}. ${spoken.join('. ') || 'No practice'}.`}
        className="gap-1"
      >
        <Svg width="100%" height={HEIGHT}>
          {values.map((value, index) => {
            const y = Math.min(yOf(value), HEIGHT - 3);
            return (
              <Rect
                key={index}
                x={`${(index + 0.2) * slot}%`}
                width={`${slot * 0.6}%`}
                y={y}
                height={HEIGHT - y}
                rx={isWeek ? 4 : 2}
                fill={value > 0 ? palette.accent : palette.border}
              />
            );
          })}
          <Line
            x1="0"
            x2="100%"
            y1={goalY}
            y2={goalY}
            stroke={palette.outline}
            strokeDasharray="4 4"
          />
        </Svg>
        <View className={twMerge('flex-row', isWeek ? 'justify-around' : 'justify-between')}>
          {(isWeek ? days : [days[0]!, days[Math.floor(days.length / 2)]!, days.at(-1)!]).map(
            (day) => (
              <Text key={day} className="text-xs text-subtle">
                {isWeek ? weekdayInitial(weekdayOf(day)) : dayText(day, 'd')}
              </Text>
            ),
          )}
        </View>
      </View>
      <Text variant="subtle" className="text-center">
        {total} min in all · dashed line: {goalMinutes} min goal
      </Text>
    </View>
  );
}
