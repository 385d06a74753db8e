import { View, type ViewProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

export const Card = ({ className, ...props }: ViewProps) => (
  <View
    className={twMerge('gap-4 rounded-xl border border-border bg-card p-4', className)}
    {...props}
  />
);
