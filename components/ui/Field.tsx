import type { TextInputProps } from 'react-native';

import { Input } from './Input';
import { Labelled, type Labelling } from './Labelled';

export function Field(props: Labelling & TextInputProps) {
  const { label, hideLabel, hint, error, className, ...input } = props;
  return (
    <Labelled label={label} hideLabel={hideLabel} hint={hint} error={error} className={className}>
      <Input label={label} isInvalid={!!error} {...input} />
    </Labelled>
  );
}
