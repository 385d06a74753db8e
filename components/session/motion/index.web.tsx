// Motion in a browser, whose compositor runs it without the JavaScript thread.
import { useLayoutEffect, useRef } from 'react';
import { View, type ViewStyle } from 'react-native';

import { watchPosition } from '@/stores/liveSessionStore';

import { FADE_MS, type LayerProps, type Look, type Motion } from './types';

export const useReducedMotion = () => matchMedia('(prefers-reduced-motion: reduce)').matches;

function cssOf({ opacity, transform }: Look): Keyframe {
  if (!transform) return { opacity };
  const steps = transform.flatMap((step) => Object.entries(step));
  const unitOf = (name: string) => (name.startsWith('translate') ? 'px' : '');
  return { transform: steps.map(([name, value]) => `${name}(${value}${unitOf(name)})`).join(' ') };
}

function animate(element: HTMLElement, { lookAt, keyPositionsMs, durationMs, repeats }: Motion) {
  const offsetOf = (ms: number) => (ms === keyPositionsMs.at(-1) ? 1 : ms / durationMs);
  const keyframes = keyPositionsMs.map((ms) => ({ ...cssOf(lookAt(ms)), offset: offsetOf(ms) }));
  const iterations = repeats ? Infinity : 1;
  return element.animate(keyframes, { duration: durationMs, iterations, fill: 'both' });
}

export function Moving({ motion, ...props }: LayerProps & { motion: Motion }) {
  const view = useRef<View>(null);

  useLayoutEffect(() => {
    const animation = animate(view.current as unknown as HTMLElement, motion);
    const stopWatching = watchPosition(({ originMs, positionMs }) => {
      // A document's timeline is `performance.now`, the session's own clock.
      if (originMs !== null) {
        animation.startTime = originMs;
      } else {
        animation.pause();
        animation.currentTime = positionMs;
      }
    });
    return () => {
      stopWatching();
      animation.cancel();
    };
  }, [motion]);

  return <View ref={view} {...props} />;
}

const FADES = { transitionProperty: 'opacity', transitionDuration: `${FADE_MS}ms` } as ViewStyle;

export function Fading({ opacity, style, ...props }: LayerProps & { opacity: number }) {
  return <View style={[style, FADES, { opacity }]} {...props} />;
}
