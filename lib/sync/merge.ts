import { isTombstone, type Row } from '@/types/records';
import { DAY_MS } from '@/utils/units';

const TOMBSTONE_LIFE_MS = 30 * DAY_MS;

/** Fields that describe this device and never sync, with their values for a record new to it. */
const DEVICE_FIELDS = {
  healthSynced: false,
  healthSampleId: null,
  osNotificationId: null,
  awaitingPermission: false,
  reportedToNetwork: false,
};

const isDeviceField = ([name]: [string, unknown]) => name in DEVICE_FIELDS;

/** The row without its device fields. */
export function sharedPart<T extends Row>(row: T): Row {
  const shared = Object.entries(row).filter((field) => !isDeviceField(field));
  return { id: row.id, updatedAt: row.updatedAt, ...Object.fromEntries(shared) };
}

/** Has every device field; the table's schema then drops those that its records lack. */
export function withDeviceFields(incoming: Row, local: Row | undefined): Row {
  const kept = Object.entries(local ?? {}).filter(isDeviceField);
  return { ...incoming, ...DEVICE_FIELDS, ...Object.fromEntries(kept) };
}

function canonical(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  return Object.entries(value)
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([name, field]) => [name, canonical(field)]);
}

/**
 * Whether `a` replaces `b`. The later edit wins; on a tie a deletion wins, and then the greater
 * content, so that every device picks the same one.
 */
export function supersedes(a: Row, b: Row): boolean {
  if (a.updatedAt !== b.updatedAt) return a.updatedAt > b.updatedAt;
  if (isTombstone(a) !== isTombstone(b)) return isTombstone(a);
  return JSON.stringify(canonical(sharedPart(a))) > JSON.stringify(canonical(sharedPart(b)));
}

/** Always later than the versions it replaces, even if the clock has been set back. */
export function editStamp(replaced: (Row | undefined)[], nowMs: number): string {
  const justAfter = replaced.map((row) => (row ? Date.parse(row.updatedAt) + 1 : 0));
  return new Date(Math.max(nowMs, ...justAfter)).toISOString();
}

export const isExpired = (row: Row, nowMs: number) =>
  isTombstone(row) && nowMs - Date.parse(row.updatedAt) > TOMBSTONE_LIFE_MS;
