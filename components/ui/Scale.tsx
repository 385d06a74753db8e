import { View } from 'react-native';

import { Button } from './Button';
import type { Option } from './Chips';
import { Choice } from './Choice';
import { Text } from './Text';

interface Props {
  label: string;
  /** What 1 and 5 mean. */
  ends: [string, string];
  value: number | null;
  onChange(value: number): void;
  /** For a scale that may be left unanswered. */
  onClear?(): void;
}

/** From 1 to 5, with both ends named. */
export function Scale({ label, ends: [lowest, highest], value, onChange, onClear }: Props) {
  const options: Option<number>[] = [1, 2, 3, 4, 5].map((step) => ({
    value: step,
    label: String(step),
    spoken: `${step} of 5`,
  }));
  return (
    <View className="gap-1">
      <Choice label={label} options={options} value={value} onChange={onChange} />
      <View className="flex-row items-start justify-between gap-2">
        <Text variant="subtle" aria-label={`1 is ${lowest}`} className="shrink">
          {lowest}
        </Text>
        {onClear && value !== null && (
          <Button variant="quiet" label="Clear" className="-mb-4 min-h-11 py-0" onPress={onClear} />
        )}
        <Text variant="subtle" aria-label={`5 is ${highest}`} className="shrink text-right">
          {highest}
        </Text>
      </View>
    </View>
  );
}
