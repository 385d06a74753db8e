import { TextInput, type TextInputProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { usePalette } from '@/lib/theme/usePalette';

import { Labelled, type Labelling } from './Labelled';

export function Field(props: Labelling & TextInputProps) {
  const { label, hideLabel, hint, error, className, ...input } = props;
  return (
    <Labelled {...{ label, hideLabel, hint, error, className }}>
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        placeholderTextColor={usePalette().subtle}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={twMerge(
          'min-h-12 rounded-lg border bg-card px-3 py-2 text-base text-foreground ios:leading-tight',
          error ? 'border-danger' : 'border-outline',
          // A long entry scrolls inside the field, which keeps the caret above the keyboard.
          input.multiline && 'h-40',
        )}
        {...input}
      />
    </Labelled>
  );
}
