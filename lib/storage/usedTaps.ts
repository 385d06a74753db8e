import * as v from 'valibot';

import { createCache } from './cache';
import { TAPS_KEY } from './format';

const cache = createCache(TAPS_KEY, v.object({ token: v.string() }));

/** The tokens of the widget's Start links that have been followed. */
export const readUsedTaps = async () => (await cache.read()).map(({ token }) => token);

export const storeUsedTaps = (tokens: string[]) => cache.write(tokens.map((token) => ({ token })));
