// Android hands over a task's first link again whenever it recreates the Activity. So the widget's
// Start link carries a token, which works once.
import * as v from 'valibot';
import { create } from 'zustand';

import { createCache } from '@/lib/storage/cache';
import { TAPS_KEY } from '@/lib/storage/format';
import { reportAndUse } from '@/utils/failures';
import { tokenOfLink } from '@/utils/links';

import { follow } from './listeners/follow';
import { settings } from './settingsStore';

/** Far more than a task in Recents outlives. */
const TAPS_KEPT = 200;

const cache = createCache(TAPS_KEY, v.object({ token: v.string() }));

/** The taps whose links have arrived, latest last. Empty until one arrives in this run. */
export const useTaps = create(() => ({ taps: [] as { token: string }[] }));

/** Uses up the link's token. Resolves to false if it was used before; a plain link always works. */
export async function claimLink(link: string): Promise<boolean> {
  const token = tokenOfLink(link);
  if (token === null) return true;

  let { taps } = useTaps.getState();
  if (taps.length === 0) taps = await cache.read().catch(reportAndUse([]));
  const isNew = taps.every((tap) => tap.token !== token);
  // A replayed token moves to the end, so that it is kept for as long as Android replays it.
  const others = taps.filter((tap) => tap.token !== token);
  useTaps.setState({ taps: [...others, { token }].slice(-TAPS_KEPT) });
  return isNew;
}

/** A first-launch app stores nothing. After "Delete all data" the taps are stored again. */
export function connectTaps() {
  follow([useTaps, settings], async () => {
    const { taps } = useTaps.getState();
    const hasAccepted = settings.get().disclaimerAcceptedAt !== null;
    if (hasAccepted && taps.length > 0) await cache.write(taps);
  });
}
