import { Keyboard } from 'react-native';

import { SaveFooter } from '@/components/shell/SaveFooter';
import { useForm } from '@/components/shell/useForm';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { changeGoal, useGoalMinutes } from '@/stores/settingsStore';
import { LIMITS } from '@/types/limits';
import { readForm, readNumber } from '@/utils/input';
import { counted } from '@/utils/words';

const readGoalForm = ({ minutes }: { minutes: string }) =>
  readForm({ minutes: readNumber(minutes, LIMITS.dailyMinutes) });

export function GoalCard() {
  const goalMinutes = useGoalMinutes();
  const form = useForm({ initial: { minutes: String(goalMinutes) }, read: readGoalForm });

  const save = () =>
    form.submit(({ minutes }) => {
      if (minutes !== goalMinutes) void changeGoal(minutes);
      form.startOver({ minutes: String(minutes) });
      Keyboard.dismiss();
    });

  return (
    <Card>
      <Field
        label="Daily goal in minutes"
        inputMode="numeric"
        value={form.values.minutes}
        onChangeText={form.setter('minutes')}
        onSubmitEditing={save}
        error={form.errors.minutes}
        hint={`A day joins your streak at ${counted(goalMinutes, 'minute')}. A new goal applies to past days too.`}
      />
      {form.isChanged && <SaveFooter form={form} label="Save goal" onSave={save} />}
    </Card>
  );
}
