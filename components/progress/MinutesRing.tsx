import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Progress } from '@/lib/practice/progress';

import { Ring } from './Ring';

interface Props {
  progress: Progress;
  /** "today" */
  when: string;
  size: number;
  testID?: string;
}

/** A day's minutes against the goal. */
export function MinutesRing({
  progress: { minutes, goalMinutes, ring },
  when,
  size,
  testID,
}: Props) {
  const sized = (fontSize: number) => ({ fontSize, lineHeight: Math.round(fontSize * 1.15) });
  return (
    <Ring fraction={ring} size={size}>
      <View
        accessible
        aria-label={`${minutes} of ${goalMinutes} minutes ${when}`}
        role="group"
        className="items-center"
      >
        <Text
          testID={testID}
          allowFontScaling={false}
          className="font-semibold tracking-tight"
          style={sized(Math.round(size * 0.28))}
        >
          {minutes}
        </Text>
        <Text variant="subtle" allowFontScaling={false} style={sized(size < 110 ? 12 : 14)}>
          of {goalMinutes} min
        </Text>
      </View>
    </Ring>
  );
}
