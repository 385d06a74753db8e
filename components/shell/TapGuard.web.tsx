import { useEffect, type ReactNode } from 'react';

import { isRepeat, noteTap } from '@/utils/doubleTap';

function stopIfRepeated(click: MouseEvent) {
  // A key or a screen reader also makes a click, which has no count and no place.
  if (click.detail === 0) return;
  const tap = { x: click.clientX, y: click.clientY, atMs: click.timeStamp };
  if (isRepeat(tap)) click.stopPropagation();
  noteTap(tap);
}

/** Makes a double tap one tap. In a browser a control acts on the click, so that is stopped. */
export function TapGuard({ children }: { children: ReactNode }) {
  useEffect(() => {
    window.addEventListener('click', stopIfRepeated, { capture: true });
    return () => window.removeEventListener('click', stopIfRepeated, { capture: true });
  }, []);
  return children;
}
