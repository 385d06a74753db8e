import { useState } from 'react';
import { View } from 'react-native';

import { WaitingForHistory } from '@/components/progress/WaitingForHistory';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { type Option } from '@/components/ui/Chips';
import { Choice } from '@/components/ui/Choice';
import { Figure } from '@/components/ui/Figure';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { periodOf, type PeriodKind } from '@/lib/practice/periods';
import { wholeMinutes } from '@/lib/practice/streak';
import { usePracticeDays, useProgress } from '@/stores/progressStore';
import { useSessions } from '@/stores/sessionStore';

import { Calendar } from './Calendar';
import { MinutesChart } from './MinutesChart';

const KINDS: Option<PeriodKind>[] = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
];

interface PagerProps {
  title: string;
  of: string;
  back: number;
  onChange(back: number): void;
}

const Pager = ({ title, of, back, onChange }: PagerProps) => (
  <View className="-m-2 flex-row items-center">
    <Button
      size="icon"
      variant="quiet"
      icon="chevron-left"
      label={`Previous ${of}`}
      repeats
      onPress={() => onChange(back + 1)}
    />
    <Text variant="strong" className="flex-1 text-center">
      {title}
    </Text>
    <Button
      size="icon"
      variant="quiet"
      icon="chevron-right"
      label={`Next ${of}`}
      disabled={back === 0}
      repeats
      onPress={() => onChange(back - 1)}
    />
  </View>
);

export function Overview() {
  const progress = useProgress();
  const seconds = usePracticeDays();
  const count = useSessions((state) => state.records.length);
  const [chart, setChart] = useState({ kind: 'week' as PeriodKind, back: 0 });
  const [monthsBack, setMonthsBack] = useState(0);
  if (!seconds || !progress) return <WaitingForHistory />;

  const { today, goalMinutes, streak } = progress;
  const period = periodOf(chart.kind, today, chart.back);
  const month = periodOf('month', today, monthsBack);
  const totalSec = Object.values(seconds).reduce((sum, each) => sum + each, 0);

  return (
    <View className="gap-4 pb-2">
      <Card>
        <View className="flex-row">
          <Figure testID="stats-sessions" label="Sessions" value={count} />
          <Figure label="Minutes" value={wholeMinutes(totalSec)} />
        </View>
        <View className="flex-row">
          <Figure label="Current streak" value={streak.current} />
          <Figure label="Longest streak" value={streak.longest} />
        </View>
      </Card>
      <Card>
        <Choice
          hideLabel
          label="Chart period"
          options={KINDS}
          value={chart.kind}
          onChange={(kind) => setChart({ kind, back: 0 })}
        />
        <Pager
          title={period.title}
          of={`${chart.kind} in the chart`}
          back={chart.back}
          onChange={(back) => setChart({ ...chart, back })}
        />
        <MinutesChart {...{ period, seconds, goalMinutes }} />
        {count === 0 && (
          <Text className="text-center">
            No sessions yet. Start one from Home and it shows here.
          </Text>
        )}
      </Card>
      <Card>
        <Pager
          title={month.title}
          of="month in the calendar"
          back={monthsBack}
          onChange={setMonthsBack}
        />
        <Calendar {...{ month, today, seconds, goalMinutes }} />
      </Card>
      {count > 0 && <SectionTitle>History</SectionTitle>}
    </View>
  );
}
