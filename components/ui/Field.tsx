import type { ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { usePalette } from '@/lib/theme/usePalette';

import { Text } from './Text';

export interface Labelling {
  label: string;
  /** For a control whose purpose is plain to see; screen readers still get the label. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

/** A control with its label above, and its hint or error below. */
export function Labelled(props: Labelling & { children: ReactNode }) {
  const { label, hideLabel, hint, error, className, children } = props;
  return (
    <View className={twMerge('gap-1.5', className)}>
      {!hideLabel && <Text kind="label">{label}</Text>}
      {children}
      {error ? <Text kind="error">{error}</Text> : hint && <Text kind="subtle">{hint}</Text>}
    </View>
  );
}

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
