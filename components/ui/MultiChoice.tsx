import { Pressable, View } from 'react-native';

import { chipClasses, ChipFace, ChipGrid, type ChipsProps } from './Chips';
import { Labelled } from './Labelled';

interface Props<T> extends ChipsProps<T> {
  value: T[];
  onChange(values: T[]): void;
}

/** Pick any. */
export function MultiChoice<T>(props: Props<T>) {
  const { options, value: values, onChange, perRow, ...labelling } = props;
  const toggle = (value: T) =>
    onChange(values.includes(value) ? values.filter((each) => each !== value) : [...values, value]);
  return (
    <Labelled {...labelling}>
      <View role="group" aria-label={labelling.label}>
        <ChipGrid perRow={perRow}>
          {options.map((option) => (
            <Pressable
              key={option.label}
              role="checkbox"
              aria-label={option.spoken ?? option.label}
              aria-checked={values.includes(option.value)}
              className={chipClasses(values.includes(option.value))}
              onPress={() => toggle(option.value)}
            >
              <ChipFace option={option} isChosen={values.includes(option.value)} />
            </Pressable>
          ))}
        </ChipGrid>
      </View>
    </Labelled>
  );
}
