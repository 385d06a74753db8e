import { create } from 'zustand';

import { isLongEnough } from '@/lib/practice/record';
import { watchLinks } from '@/lib/services/links';
import { readUsedTaps } from '@/lib/storage/usedTaps';
import { createQueue } from '@/utils/async';
import { reportAndUse } from '@/utils/failures';
import { routeOfLink, tokenOfLink, type LinkedRoute } from '@/utils/links';

import { openSession, stopIfAbandoned, useLiveSession } from './liveSessionStore';
import { cancelQuestion } from './questionStore';
import { tellInterrupted } from './sessionStore';

/** Far more than a task in Recents outlives. */
const TAPS_KEPT = 200;

export const useLink = create(() => ({
  /** A route waits here while there is no navigator: during loading, and behind the safety notice. */
  pending: null as LinkedRoute | null,
  /** Tokens of Start links, latest last. Empty until one has arrived in this run. */
  usedTaps: [] as string[],
}));

/** Where a link leads. While a session is open, every link returns to it. */
function destinationOf(link: string): LinkedRoute {
  const route = routeOfLink(link);
  if (!useLiveSession.getState().live) return route;
  stopIfAbandoned();
  const { live, outcome } = useLiveSession.getState();
  if (live) return '/session';

  // The session was left paused long ago. Start means a new one, not the old one's summary.
  if (outcome && isLongEnough(outcome.session)) void tellInterrupted(outcome.session);
  if (route === '/session') openSession();
  return route;
}

/** For the widget's links and reminder taps alike. */
export function followLink(link: string) {
  cancelQuestion();
  useLink.setState({ pending: destinationOf(link) });
}

/** Android hands over a task's first link again whenever it recreates the Activity. */
async function followUnlessUsed(link: string, token: string) {
  const known = useLink.getState().usedTaps;
  const used = known.length > 0 ? known : await readUsedTaps().catch(reportAndUse([]));
  const others = used.filter((each) => each !== token);
  useLink.setState({ usedTaps: [...others, token].slice(-TAPS_KEPT) });
  if (others.length === used.length) followLink(link);
}

const inTurn = createQueue();
let isWatching = false;

/** Only a token needs the disk. Any other link is followed at once, unless it is behind one. */
export function connectLinks() {
  if (isWatching) return;
  isWatching = true;
  let linksInLine = 0;
  watchLinks((link) => {
    const token = tokenOfLink(link);
    if (token === null && linksInLine === 0) return followLink(link);
    linksInLine += 1;
    void inTurn(async () => {
      if (token === null) followLink(link);
      else await followUnlessUsed(link, token);
      linksInLine -= 1;
    });
  });
}

/** Resolves once every link that has arrived has been looked at. */
export const linksSettled = () => inTurn(async () => {});

export function takePendingRoute(): LinkedRoute | null {
  const { pending } = useLink.getState();
  useLink.setState({ pending: null });
  return pending;
}
