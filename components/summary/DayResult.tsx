import { View } from 'react-native';

import { MinutesRing } from '@/components/progress/MinutesRing';
import { Loading } from '@/components/ui/Loading';
import { Text } from '@/components/ui/Text';
import { resultOf } from '@/lib/practice/result';
import { usePracticeDays, useToday } from '@/stores/progressStore';
import { useGoalMinutes } from '@/stores/settingsStore';
import type { Session } from '@/types/records';

/** What the session did for its own day, which after midnight is no longer today. */
export function DayResult({ session }: { session: Session }) {
  const today = useToday();
  const days = usePracticeDays();
  const goalMinutes = useGoalMinutes();
  if (!days) return <Loading />;

  const { progress, when, headline, streak, change } = resultOf(session, days, goalMinutes, today);
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-4">
      <MinutesRing progress={progress} when={when} size={92} />
      <View className="shrink grow basis-[8rem]">
        <Text variant="heading">{headline}</Text>
        {streak && <Text variant="strong">{streak}</Text>}
        <Text variant="subtle">{change}</Text>
      </View>
    </View>
  );
}
