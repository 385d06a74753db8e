import { Field } from '@/components/ui/Field';

import type { TimeFieldProps } from './TimeField';

export const TimeField = ({ value, onChange, error }: TimeFieldProps) => (
  <Field
    label="Time"
    hint="Such as 7:30 or 9 pm."
    value={value}
    onChangeText={onChange}
    error={error}
  />
);
