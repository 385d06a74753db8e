import { useRef, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { isNear, isRepeat, noteTap, type Tap } from '@/utils/doubleTap';

// The touch's own time, because a busy thread may handle it much later.
const tapOf = ({ nativeEvent }: GestureResponderEvent): Tap => ({
  x: nativeEvent.pageX,
  y: nativeEvent.pageY,
  atMs: nativeEvent.timestamp,
});

/** Makes a double tap one tap, for every control inside: it takes the second touch for itself. */
export function TapGuard({ children }: { children: ReactNode }) {
  const touchStart = useRef<Tap | null>(null);

  function takesTouch(event: GestureResponderEvent) {
    touchStart.current = tapOf(event);
    return isRepeat(touchStart.current);
  }

  function noteUnlessDragged(event: GestureResponderEvent) {
    const touchEnd = tapOf(event);
    if (touchStart.current && isNear(touchStart.current, touchEnd)) noteTap(touchEnd);
  }

  return (
    <View
      className="flex-1"
      onStartShouldSetResponderCapture={takesTouch}
      onTouchEnd={noteUnlessDragged}
    >
      {children}
    </View>
  );
}
