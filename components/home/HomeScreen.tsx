import { router } from 'expo-router';
import { useState } from 'react';

import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { lengthChoices } from '@/lib/breathing/lengthChoices';
import { countsText } from '@/lib/breathing/patterns';
import { openSession } from '@/stores/liveSessionStore';
import { useDefaultPattern } from '@/stores/patternStore';
import type { Pattern } from '@/types/records';
import { APP_NAME } from '@/utils/identity';

import { TodayCard } from './TodayCard';

function StartFooter({ pattern }: { pattern: Pattern }) {
  /** Null for the pattern's own length. */
  const [minutes, setMinutes] = useState<number | null>(null);
  const options = lengthChoices(pattern).map(({ value, label, name }) => ({
    value,
    label,
    testID: `home-length-${name}`,
  }));
  // The pattern's own length may since have become the one that was chosen.
  const chosen = options.some(({ value }) => value === minutes) ? minutes : null;

  function start() {
    openSession(chosen ?? undefined);
    router.navigate('/session');
    setMinutes(null);
  }

  return (
    <>
      <Choice
        hideLabel
        label="Length of this session"
        options={options}
        value={chosen}
        onChange={setMinutes}
      />
      <Button label="Start" icon="play" size="large" testID="home-start" onPress={start} />
    </>
  );
}

export function HomeScreen() {
  const pattern = useDefaultPattern();
  return (
    <Screen title={APP_NAME} variant="tab" isCompact footer={<StartFooter pattern={pattern} />}>
      <TodayCard />
      <RowGroup>
        <Row
          icon="wind"
          title={`${pattern.name} ${countsText(pattern)}`}
          detail="Choose a pattern"
          onPress={() => router.navigate('/patterns')}
          aside={
            <Button
              size="icon"
              variant="quiet"
              icon="sliders"
              label="Change pace and length"
              onPress={() => router.navigate({ pathname: '/pattern', params: { id: pattern.id } })}
            />
          }
        />
      </RowGroup>
    </Screen>
  );
}
