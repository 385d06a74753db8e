import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/lib/theme/palette';
import { usePalette } from '@/lib/theme/usePalette';

export type IconName = ComponentProps<typeof Feather>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decoration: the control around it carries the name. Its box is there before its font loads. */
export function Icon({ name, size = 20, color = 'foreground' }: Props) {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Feather name={name} size={size} color={usePalette()[color]} />
    </View>
  );
}
