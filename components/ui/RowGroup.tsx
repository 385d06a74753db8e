import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Card } from './Card';
import { SectionTitle } from './SectionTitle';
import { Text } from './Text';

interface Props {
  title?: string;
  note?: string | false;
  children: ReactNode;
}

/** Rows in one card, with lines between them. */
export const RowGroup = ({ title, note, children }: Props) => (
  <View className="gap-2">
    {title && <SectionTitle>{title}</SectionTitle>}
    <Card className="gap-0 overflow-hidden p-0">
      {Children.toArray(children).map((row, index) => (
        <View key={index} className={twMerge(index > 0 && 'border-t border-border')}>
          {row}
        </View>
      ))}
    </Card>
    {note && (
      <Text variant="subtle" className="px-1">
        {note}
      </Text>
    )}
  </View>
);
