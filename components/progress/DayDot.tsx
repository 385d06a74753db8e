import { SvgXml } from 'react-native-svg';

import type { DayMark } from '@/lib/practice/progress';
import { usePalette } from '@/lib/theme/usePalette';
import { dotSvg } from '@/widgets/drawing';

export const DayDot = ({ mark, size }: { mark: DayMark; size: number }) => (
  <SvgXml xml={dotSvg(mark, usePalette())} width={size} height={size} />
);
