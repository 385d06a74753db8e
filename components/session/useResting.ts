import { useEffect, useState } from 'react';

const REST_AFTER_MS = 4000;

/** Whether a dimmed screen has gone untouched for a while, and the call that wakes it. */
export function useResting(mayRest: boolean) {
  const [touches, setTouches] = useState(0);
  const [restedAfter, setRestedAfter] = useState<number | null>(null);

  useEffect(() => {
    if (!mayRest) return;
    const timer = setTimeout(() => setRestedAfter(touches), REST_AFTER_MS);
    return () => {
      clearTimeout(timer);
      setRestedAfter(null);
    };
  }, [mayRest, touches]);

  return { isResting: mayRest && restedAfter === touches, wake: () => setTouches(touches + 1) };
}
