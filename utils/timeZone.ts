import { DAY_MS } from './units';

/** Twice the 32 spans of time that Hermes caches, each further from the last than a span reaches. */
const FAR_DATES = 64;
const DAYS_APART = 40;

/**
 * Makes Date follow a change of time zone. Hermes caches the zone's offsets, and asks the system
 * only about a date that it has not cached. Another standard offset there resets its cache. Two
 * zones that differ only in summer time do not, so this asks about enough dates to empty it.
 */
export function refreshTimeZone(): void {
  for (let count = 0; count < FAR_DATES; count += 1) {
    new Date(count * DAYS_APART * DAY_MS).getTimezoneOffset();
  }
}
