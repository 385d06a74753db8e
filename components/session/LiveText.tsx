import { useLiveSession, type LiveSession } from '@/stores/liveSessionStore';

/** Goes inside a Text. A tick then renders bare strings alone, which keeps the label on time. */
export function LiveText({ of }: { of(live: LiveSession): string }) {
  return useLiveSession(({ live }) => (live ? of(live) : ''));
}
