import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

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
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {error ? <Text variant="error">{error}</Text> : hint && <Text variant="subtle">{hint}</Text>}
    </View>
  );
}
