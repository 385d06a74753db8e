// What Choice and MultiChoice share.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Icon, type IconName } from './Icon';
import type { Labelling } from './Labelled';
import { Text } from './Text';

export interface Option<T> {
  value: T;
  label: string;
  spoken?: string;
  icon?: IconName;
  testID?: string;
}

export interface ChipsProps<T> extends Labelling {
  options: readonly Option<T>[];
  /** Chips in each row. Without it they share one evenly, and with 'fit' by their labels' length. */
  perRow?: number | 'fit';
}

export const chipClasses = (isChosen: boolean) =>
  twMerge(
    'min-h-11 grow flex-row items-center justify-center gap-1.5 rounded-lg border px-1 py-1 active:opacity-70',
    isChosen ? 'border-2 border-link bg-tint px-[3px] py-[3px]' : 'border-border bg-card',
  );

export const ChipFace = ({ option, isChosen }: { option: Option<unknown>; isChosen: boolean }) => (
  <>
    {option.icon && <Icon name={option.icon} size={14} color={isChosen ? 'link' : 'subtle'} />}
    <Text variant="label" className={twMerge('shrink text-center', isChosen && 'text-link')}>
      {option.label}
    </Text>
  </>
);

/** Cells of one width, so that rows are even. Only a label too large for its cell widens it. */
export function ChipGrid({ perRow, children }: { perRow?: number | 'fit'; children: ReactNode[] }) {
  const shareOf = (count: number) => `${Math.floor(10_000 / count) / 100}%` as const;
  const cell =
    perRow === 'fit' ? { flexGrow: 1 } : { minWidth: shareOf(perRow ?? children.length) };
  return (
    <View className="-m-[3px] flex-row flex-wrap">
      {children.map((chip, index) => (
        <View key={index} className="max-w-full p-[3px]" style={cell}>
          {chip}
        </View>
      ))}
    </View>
  );
}
