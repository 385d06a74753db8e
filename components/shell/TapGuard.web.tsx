import { useEffect, type ReactNode } from 'react';

import { dropsTap, noteTap } from '@/utils/doubleTap';

import { useNewScreenGuard } from './useNewScreenGuard';

function stopIfRepeated(click: MouseEvent) {
  // A key or a screen reader also makes a click, which has no count and no place.
  if (click.detail === 0) return;
  const tap = { x: click.clientX, y: click.clientY, atMs: click.timeStamp };
  if (dropsTap(tap)) click.stopPropagation();
  else noteTap(tap);
}

/** Makes a guarded double tap one tap. In a browser a control acts on the click, so that stops. */
export function TapGuard({ children }: { children: ReactNode }) {
  useNewScreenGuard();
  useEffect(() => {
    window.addEventListener('click', stopIfRepeated, { capture: true });
    return () => window.removeEventListener('click', stopIfRepeated, { capture: true });
  }, []);
  return children;
}
