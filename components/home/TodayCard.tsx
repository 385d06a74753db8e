import { useWindowDimensions, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Ring } from '@/components/progress/Ring';
import { WeekDots } from '@/components/progress/WeekDots';
import { Card } from '@/components/ui/Card';
import { Message } from '@/components/ui/Message';
import { Text } from '@/components/ui/Text';
import { weekdayName, weekdayOf } from '@/lib/practice/days';
import { MARK_WORDS, weekDotsOf, wordsFor } from '@/lib/practice/words';
import { useProgress } from '@/stores/progressStore';
import { streakText } from '@/utils/words';

/** Below this height the streak goes beside the ring, which keeps the pattern in view. */
const SHORT_SCREEN = 720;

export function TodayCard() {
  const progress = useProgress();
  const { height } = useWindowDimensions();
  if (!progress) return <Message icon="database" title="Totals wait for your whole history" />;

  const { minutes, goalMinutes, ring, streak, week, hasSessions } = progress;
  const isShort = height < SHORT_SCREEN;
  const size = isShort ? 124 : Math.round(Math.min(220, height * 0.45 - 190));
  const days = week.map((each) => ({ ...each, weekday: weekdayOf(each.day) }));

  return (
    <Card className="grow items-center justify-evenly">
      <View
        className={twMerge(
          'w-full items-center justify-center',
          isShort ? 'flex-row flex-wrap gap-2' : 'gap-5',
        )}
      >
        <Ring fraction={ring} size={size}>
          <View
            accessible
            aria-label={`${minutes} of ${goalMinutes} minutes today`}
            role="group"
            className="items-center"
          >
            <Text
              testID="home-minutes"
              allowFontScaling={false}
              className="font-semibold tracking-tight"
              style={{ fontSize: Math.round(size * 0.28), lineHeight: Math.round(size * 0.32) }}
            >
              {minutes}
            </Text>
            <Text maxFontSizeMultiplier={1.3} className="text-[14px] leading-[18px] text-subtle">
              of {goalMinutes} min
            </Text>
          </View>
        </Ring>
        <View className={twMerge('max-w-full items-center', isShort && 'grow basis-[7.5rem]')}>
          <Text variant="heading" testID="home-streak" className="text-center">
            {streakText(streak.current)}
          </Text>
          <Text variant="subtle" className="text-center">
            {hasSessions
              ? wordsFor(progress, hasSessions).note
              : 'No sessions yet – start your first'}
          </Text>
        </View>
      </View>
      <WeekDots
        dotSize={22}
        week={weekDotsOf(progress)}
        spoken={days
          .map((each) => `${weekdayName(each.weekday)}: ${MARK_WORDS[each.mark]}`)
          .join('. ')}
      />
    </Card>
  );
}
