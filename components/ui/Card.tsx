import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Text } from './Text';

export const Card = ({ className, ...props }: ViewProps) => (
  <View
    className={twMerge('gap-4 rounded-xl border border-border bg-card p-4', className)}
    {...props}
  />
);

export const SectionTitle = ({ children }: { children: string }) => (
  <Text role="heading" aria-level={2} kind="label" className="px-1 text-subtle">
    {children}
  </Text>
);

interface GroupProps {
  title?: string;
  note?: string | false;
  children: ReactNode;
}

/** Rows in one card, with lines between them. */
export const RowGroup = ({ title, note, children }: GroupProps) => (
  <View className="gap-2">
    {title && <SectionTitle>{title}</SectionTitle>}
    <Card className="gap-0 overflow-hidden p-0">
      {Children.toArray(children).map((row, index) => (
        <View key={index} className={index > 0 ? 'border-t border-border' : ''}>
          {row}
        </View>
      ))}
    </Card>
    {note && (
      <Text kind="subtle" className="px-1">
        {note}
      </Text>
    )}
  </View>
);
