import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Button } from './Button';
import { Text } from './Text';

interface Props {
  text: string;
  problem?: boolean;
  action?: { label: string; onPress(): void };
}

export const Banner = ({ text, problem, action }: Props) => (
  <View
    role={problem ? 'alert' : 'status'}
    className={twMerge(
      'flex-row flex-wrap items-center justify-end rounded-xl',
      problem ? 'bg-dangerTint' : 'bg-tint',
    )}
  >
    <Text className="shrink grow basis-[10rem] px-4 py-3 text-sm">{text}</Text>
    {action && <Button variant="quiet" {...action} />}
  </View>
);
