import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { Period } from '@/lib/practice/periods';
import { useToday } from '@/stores/progressStore';

interface Props {
  period: Period;
  /** "week in the chart" */
  name: string;
  onStep(by: number): void;
}

export function PeriodStepper({ period, name, onStep }: Props) {
  const isLatest = period.days.includes(useToday());
  return (
    <View className="-m-2 flex-row items-center">
      <Button
        repeats
        size="icon"
        variant="quiet"
        icon="chevron-left"
        label={`Previous ${name}`}
        onPress={() => onStep(-1)}
      />
      <Text variant="strong" className="flex-1 text-center">
        {period.title}
      </Text>
      <Button
        repeats
        size="icon"
        variant="quiet"
        icon="chevron-right"
        label={`Next ${name}`}
        disabled={isLatest}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
