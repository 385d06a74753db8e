import * as RadioGroup from '@rn-primitives/radio-group';

import { chipClasses, ChipFace, ChipGrid, type ChipsProps } from './Chips';
import { Labelled } from './Labelled';

interface Props<T> extends ChipsProps<T> {
  value: T | null;
  onChange(value: T): void;
}

/** Pick one. */
export function Choice<T>({ options, value, onChange, perRow, ...labelling }: Props<T>) {
  return (
    <Labelled {...labelling}>
      <RadioGroup.Root
        aria-label={labelling.label}
        value={String(options.findIndex((option) => option.value === value))}
        onValueChange={(index) => onChange(options[Number(index)]!.value)}
      >
        <ChipGrid perRow={perRow}>
          {options.map((option, index) => (
            <RadioGroup.Item
              key={option.label}
              value={String(index)}
              testID={option.testID}
              aria-label={option.spoken ?? option.label}
              className={chipClasses(option.value === value)}
            >
              <ChipFace option={option} isChosen={option.value === value} />
            </RadioGroup.Item>
          ))}
        </ChipGrid>
      </RadioGroup.Root>
    </Labelled>
  );
}
