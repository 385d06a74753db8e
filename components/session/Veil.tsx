import { StyleSheet } from 'react-native';
import Animated, { type CSSStyle } from 'react-native-reanimated';

import { usePalette } from '@/lib/theme/usePalette';

const FADES: CSSStyle = { transitionProperty: 'opacity', transitionDuration: '400ms' };

/** Fades whatever lies under it into the background, and lets every touch through. */
export function Veil({ opacity }: { opacity: number }) {
  const { background } = usePalette();
  return (
    <Animated.View
      testID="session-veil"
      pointerEvents="none"
      style={[StyleSheet.absoluteFill, { backgroundColor: background, opacity }, FADES]}
    />
  );
}
