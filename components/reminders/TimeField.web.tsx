import { useState } from 'react';

import { Field } from '@/components/ui/Field';
import { timeText } from '@/lib/practice/dates';
import { readTime } from '@/lib/reminders/time';

import type { TimeFieldProps } from './TimeField';

/** Opens on the time as the list writes it, and then holds whatever is typed. */
export function TimeField({ value, onChange, error }: TimeFieldProps) {
  const [opening] = useState(() => readTime(value).value);
  return (
    <Field
      label="Time"
      hint="Such as 7:30 or 9 pm."
      defaultValue={opening ? timeText(opening) : value}
      onChangeText={onChange}
      error={error}
    />
  );
}
