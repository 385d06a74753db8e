import { useRef, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { dropsTap, noteTap, type Tap } from '@/utils/doubleTap';

import { useNewScreenGuard } from './useNewScreenGuard';

// The touch's own time, because a busy thread may handle it much later.
const tapOf = ({ nativeEvent }: GestureResponderEvent): Tap => ({
  x: nativeEvent.pageX,
  y: nativeEvent.pageY,
  atMs: nativeEvent.timestamp,
});

/** Makes a guarded double tap one tap: it takes the second touch for itself. */
export function TapGuard({ children }: { children: ReactNode }) {
  const isDropped = useRef(false);
  useNewScreenGuard();

  function takesTouch(event: GestureResponderEvent) {
    isDropped.current = dropsTap(tapOf(event));
    return isDropped.current;
  }

  function endTouch(event: GestureResponderEvent) {
    if (!isDropped.current) noteTap(tapOf(event));
  }

  return (
    <View className="flex-1" onStartShouldSetResponderCapture={takesTouch} onTouchEnd={endTouch}>
      {children}
    </View>
  );
}
