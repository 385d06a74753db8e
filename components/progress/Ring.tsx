import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { usePalette } from '@/lib/theme/usePalette';
import { ringSvg } from '@/widgets/drawing';

interface Props {
  fraction: number;
  size: number;
  children: ReactNode;
}

export function Ring({ fraction, size, children }: Props) {
  const xml = ringSvg(fraction, size, Math.round(size / 13), usePalette());
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View aria-hidden className="absolute">
        <SvgXml xml={xml} width={size} height={size} />
      </View>
      {children}
    </View>
  );
}
