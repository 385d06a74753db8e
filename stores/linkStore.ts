import { create } from 'zustand';

import { isLongEnough } from '@/lib/practice/record';
import { routeOfLink, type LinkedRoute } from '@/utils/links';

import { openSession, stopIfAbandoned, useLiveSession } from './liveSessionStore';
import { tellSaved } from './sessionStore';

/** Where a link leads. While a session is open, every link returns to it. */
export function destinationOf(link: string): LinkedRoute {
  const route = routeOfLink(link);
  if (!useLiveSession.getState().live) return route;
  stopIfAbandoned();
  const { live, outcome } = useLiveSession.getState();
  if (live) return '/session';

  // The session was left paused long ago. Start means a new one, not the old one's summary.
  if (outcome && isLongEnough(outcome.session)) tellSaved(outcome.session);
  if (route === '/session') openSession();
  return route;
}

/** A route waits here while there is no navigator: during loading, and behind the safety notice. */
export const useLink = create<{ pending: LinkedRoute | null }>(() => ({ pending: null }));

/** For the widget's links and reminder taps alike. */
export const followLink = (link: string) => useLink.setState({ pending: destinationOf(link) });

export function takePendingRoute(): LinkedRoute | null {
  const { pending } = useLink.getState();
  useLink.setState({ pending: null });
  return pending;
}
