import { View } from 'react-native';

import type { Range } from '@/types/limits';
import { steppedNumber } from '@/utils/input';

import { Button } from './Button';
import { Input } from './Input';
import { Labelled, type Labelling } from './Labelled';

interface Props extends Labelling {
  range: Range;
  step?: number;
  /** As typed, which may be no number yet. */
  value: string;
  onChangeText(text: string): void;
}

/** A number that can be typed, or stepped by thumb. */
export function Stepper({ range, step = 1, value, onChangeText, ...labelling }: Props) {
  const { label, error } = labelling;
  const stepButton = (verb: string, icon: 'minus' | 'plus', by: number) => (
    <Button
      repeats
      size="icon"
      variant="outline"
      className="w-11 rounded-lg"
      icon={icon}
      label={`${verb} ${label.toLowerCase()}`}
      onPress={() => onChangeText(steppedNumber(value, by, range))}
    />
  );
  return (
    <Labelled hint={`${range.min} to ${range.max}`} {...labelling}>
      <View className="flex-row gap-0.5">
        {stepButton('Decrease', 'minus', -step)}
        <Input
          label={label}
          isInvalid={!!error}
          inputMode={range.decimals ? 'decimal' : 'numeric'}
          selectTextOnFocus
          className="w-11 grow px-0 text-center"
          value={value}
          onChangeText={onChangeText}
        />
        {stepButton('Increase', 'plus', step)}
      </View>
    </Labelled>
  );
}
