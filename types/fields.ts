// The checks that stored records are made of.
import * as v from 'valibot';

import type { Range } from './limits';

export type Schema<T> = v.GenericSchema<unknown, T>;

export const numberIn = ({ min, max, decimals }: Range) =>
  v.pipe(
    v.number(),
    v.check((value) => value >= min && value <= max),
    v.check((value) => decimals !== undefined || Number.isInteger(value)),
  );

export const wholeNumber = numberIn({ min: 0, max: Number.MAX_SAFE_INTEGER });

/** A name, label or id. The bound keeps a record from elsewhere from filling a storage key. */
export const shortText = v.pipe(v.string(), v.maxLength(200));
export const requiredText = v.pipe(shortText, v.nonEmpty());

// Hermes's Date.parse takes any month or hour and rolls it over, so the shapes hold the ranges.
const DATE = String.raw`\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])`;
const TIME = String.raw`([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}`;

/** UTC, in one fixed shape, so that instants sort as text. */
export const instant = v.pipe(v.string(), v.regex(new RegExp(`^${DATE}T${TIME}Z$`)));

/** Older than any edit, so that a built-in value never wins a merge. */
export const NEVER_EDITED = '1970-01-01T00:00:00.000Z';

export const day = v.pipe(
  v.string(),
  v.regex(new RegExp(`^${DATE}$`)),
  // 30 February would roll over into March.
  v.check((text) => new Date(text).getUTCDate() === Number(text.slice(8))),
);

/** What every record has. */
export const ROW_FIELDS = { id: requiredText, updatedAt: instant, writtenAt: v.optional(instant) };
