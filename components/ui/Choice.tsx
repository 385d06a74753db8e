import * as RadioGroup from '@rn-primitives/radio-group';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Labelled, type Labelling } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface Option<T> {
  value: T;
  label: string;
  spoken?: string;
  icon?: IconName;
}

const CHIPS = 'flex-row flex-wrap gap-1.5';

const chipLook = (chosen: boolean) =>
  twMerge(
    'min-h-11 min-w-11 grow flex-row items-center justify-center gap-1.5 rounded-lg border px-2 py-1 active:opacity-70',
    chosen ? 'border-primary bg-primary' : 'border-border bg-card',
  );

const shareOfRow = (perRow?: number) =>
  perRow ? { minWidth: `${Math.ceil(100 / (perRow + 1))}%` as const } : undefined;

const ChipFace = ({ option, chosen }: { option: Option<unknown>; chosen: boolean }) => (
  <>
    {option.icon && <Icon name={option.icon} size={14} color={chosen ? 'onPrimary' : 'subtle'} />}
    <Text kind="label" className={chosen ? 'text-onPrimary' : ''}>
      {option.label}
    </Text>
  </>
);

interface Props<T, Value> extends Labelling {
  options: readonly Option<T>[];
  value: Value;
  /** At most this many in a row, for sets that would otherwise wrap unevenly. */
  perRow?: number;
}

/** Pick one. */
export function Choice<T>(props: Props<T, T | null> & { onChange(value: T): void }) {
  const { options, value, onChange, perRow, ...labelling } = props;
  return (
    <Labelled {...labelling}>
      <RadioGroup.Root
        aria-label={labelling.label}
        className={CHIPS}
        value={String(options.findIndex((option) => option.value === value))}
        onValueChange={(index) => onChange(options[Number(index)]!.value)}
      >
        {options.map((option, index) => (
          <RadioGroup.Item
            key={option.label}
            value={String(index)}
            aria-label={option.spoken ?? option.label}
            style={shareOfRow(perRow)}
            className={chipLook(option.value === value)}
          >
            <ChipFace option={option} chosen={option.value === value} />
          </RadioGroup.Item>
        ))}
      </RadioGroup.Root>
    </Labelled>
  );
}

/** Pick any. */
export function MultiChoice<T>(props: Props<T, T[]> & { onChange(values: T[]): void }) {
  const { options, value: values, onChange, perRow, ...labelling } = props;
  const toggle = (value: T) =>
    onChange(values.includes(value) ? values.filter((each) => each !== value) : [...values, value]);
  return (
    <Labelled {...labelling}>
      <View role="group" aria-label={labelling.label} className={CHIPS}>
        {options.map((option) => (
          <Pressable
            key={option.label}
            role="checkbox"
            aria-label={option.spoken ?? option.label}
            aria-checked={values.includes(option.value)}
            style={shareOfRow(perRow)}
            className={chipLook(values.includes(option.value))}
            onPress={() => toggle(option.value)}
          >
            <ChipFace option={option} chosen={values.includes(option.value)} />
          </Pressable>
        ))}
      </View>
    </Labelled>
  );
}

export const ONE_TO_FIVE: Option<number>[] = [1, 2, 3, 4, 5].map((value) => ({
  value,
  label: String(value),
  spoken: `${value} of 5`,
}));
