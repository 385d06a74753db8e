import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useLeaveGuard } from '@/components/shell/useLeaveGuard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { goal, useGoalMinutes } from '@/stores/settingsStore';
import { LIMITS } from '@/types/limits';
import { readNumber } from '@/utils/typed';
import { counted } from '@/utils/words';

export function GoalCard() {
  const minutes = useGoalMinutes();
  const [typed, setTyped] = useState<string | null>(null);
  const reading = readNumber(typed ?? String(minutes), LIMITS.dailyMinutes);
  useLeaveGuard(reading.value !== minutes);

  function save() {
    if (reading.value === undefined) return;
    if (reading.value !== minutes) void goal.change({ dailyMinutes: reading.value });
    setTyped(null);
    Keyboard.dismiss();
  }

  return (
    <Card>
      <Field
        label="Daily goal in minutes"
        inputMode="numeric"
        value={typed ?? String(minutes)}
        onChangeText={setTyped}
        onSubmitEditing={save}
        error={reading.error}
        hint={`A day joins your streak at ${counted(minutes, 'minute')}. A new goal applies to past days too.`}
      />
      {typed !== null && <Button label="Save goal" onPress={save} />}
    </Card>
  );
}
