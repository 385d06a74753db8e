import { router } from 'expo-router';

import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { countsText, paceAndLengthText } from '@/lib/breathing/patterns';
import { useDefaultPattern } from '@/stores/patternStore';
import { APP_NAME } from '@/utils/identity';

import { TodayCard } from './TodayCard';

export function HomeScreen() {
  const pattern = useDefaultPattern();
  return (
    <Screen
      title={APP_NAME}
      variant="tab"
      footer={
        <Button
          label="Start"
          icon="play"
          size="large"
          testID="home-start"
          onPress={() => router.navigate('/session')}
        />
      }
    >
      <TodayCard />
      <RowGroup>
        <Row
          icon="wind"
          title={`${pattern.name} ${countsText(pattern)}`}
          detail="Choose a pattern"
          onPress={() => router.navigate('/patterns')}
        />
        <Row
          icon="clock"
          title={paceAndLengthText(pattern)}
          detail="Change pace and length"
          onPress={() => router.navigate({ pathname: '/pattern', params: { id: pattern.id } })}
        />
      </RowGroup>
    </Screen>
  );
}
