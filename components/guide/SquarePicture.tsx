import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { usePalette } from '@/lib/theme/usePalette';

/** The square in small, with the dot on its way up and an arrow on each other side. */
export function SquarePicture({ size }: { size: number }) {
  const { accent, link, tint } = usePalette();
  return (
    <View aria-hidden>
      <Svg viewBox="0 0 64 64" width={size} height={size} fill="none">
        <Rect
          x={7}
          y={7}
          width={50}
          height={50}
          rx={10}
          fill={tint}
          stroke={accent}
          strokeWidth={1.5}
        />
        <Path
          d="M7 48V28M30 3l4 4-4 4M53 30l4 4 4-4M34 53l-4 4 4 4"
          stroke={link}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={7} cy={28} r={4.5} fill={link} />
      </Svg>
    </View>
  );
}
