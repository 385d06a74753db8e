import * as v from 'valibot';

const FORMAT_VERSION = 1;

/** At three bytes a character, the worst case, a full page is still under 50 KB. */
export const PAGE_CHARACTERS = 16_000;

const PREFIX = 'boxbreath:';
export const SNAPSHOT_KEY = `${PREFIX}widget`;
export const GEOFENCES_KEY = `${PREFIX}geofences`;
export const TAPS_KEY = `${PREFIX}taps`;
export const ASIDE_PREFIX = `${PREFIX}aside:`;

export const isOurKey = (key: string) => key.startsWith(PREFIX);
export const pageKey = (table: string, page: number) => `${PREFIX}${table}:${page}`;

export function pagesAmong(keys: readonly string[], table: string): number[] {
  const shape = new RegExp(`^${PREFIX}${table}:(\\d+)$`);
  return keys.flatMap((key) => shape.exec(key)?.slice(1).map(Number) ?? []).sort((a, b) => a - b);
}

/** JSON with one record a line, so that damage to one line spares the others. */
export const encode = (records: readonly object[]) =>
  `{"v":${FORMAT_VERSION},"records":[\n${records.map((each) => JSON.stringify(each)).join(',\n')}\n]}`;

interface Decoded<T> {
  state: 'whole' | 'damaged' | 'newer';
  records: T[];
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

const Versioned = v.object({ v: v.number() });
const Envelope = v.object({ v: v.literal(FORMAT_VERSION), records: v.array(v.unknown()) });

export function decode<T>(text: string, schema: v.GenericSchema<unknown, T>): Decoded<T> {
  const parsed = parseJson(text);
  if (v.is(Versioned, parsed) && parsed.v > FORMAT_VERSION) return { state: 'newer', records: [] };

  const envelope = v.safeParse(Envelope, parsed);
  const candidates = envelope.success
    ? envelope.output.records
    : text.split('\n').map((line) => parseJson(line.replace(/,$/, '')));
  const records: T[] = [];
  for (const candidate of candidates) {
    const result = v.safeParse(schema, candidate);
    if (result.success) records.push(result.output);
  }
  const isWhole = envelope.success && records.length === candidates.length;
  return { state: isWhole ? 'whole' : 'damaged', records };
}
