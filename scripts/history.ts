// Made-up practice histories, in the stored format, for the tests and the benchmark.
import { CLASSIC } from '@/lib/breathing/patterns';
import { dayOf, shiftDay, startOf, utcOffsetMinAt } from '@/lib/practice/days';
import { sessionRecord, sessionStart } from '@/lib/practice/record';
import { encode, FORMAT_VERSION, PAGE_CHARACTERS, pageKey } from '@/lib/storage/format';
import { MOODS, type Day, type JournalEntry, type Session } from '@/types/records';

/** A repeatable sequence from 0 to 1 (Park and Miller's generator). */
function seededRandom(seed: number) {
  let state = seed;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** As long as a real id, so that sizes are true. */
const idFor = (kind: string, serial: number) => `${kind}-${serial}`.padStart(36, '0');

export function sessionOn(day: Day, seconds: number, minuteOfDay = 8 * 60): Session {
  const startedAtMs = startOf(day).getTime() + minuteOfDay * 60_000;
  const start = sessionStart(idFor('session', startedAtMs), CLASSIC, startedAtMs);
  return sessionRecord(start, { positionMs: seconds * 1000, practisedMs: seconds * 1000 });
}

export function entryOn(day: Day, text: string, fields: Partial<JournalEntry> = {}): JournalEntry {
  const at = startOf(day).getTime() + 60_000;
  const createdAt = new Date(at).toISOString();
  const usual = {
    sessionId: null,
    mood: 'calm',
    stress: 2,
    utcOffsetMin: utcOffsetMinAt(at),
  } as const;
  return { id: idFor('entry', at), text, createdAt, updatedAt: createdAt, ...usual, ...fields };
}

const WORDS = (
  'slow breath morning quiet shoulders dropped before the exam after work café walk tired steady ' +
  'Ruhe müde спокойно утро 深呼吸 🙂 and then felt a little lighter window rain counted four again'
).split(' ');

/** An unbroken streak up to yesterday: about three sessions and one entry a day. */
export function yearsOfPractice(years: number, seed: number, today = dayOf(Date.now())) {
  const random = seededRandom(seed);
  const pick = <T>(items: readonly T[]) => items[Math.floor(random() * items.length)]!;
  const days = years * 365;
  const sessions = Array.from({ length: years * 1100 }, (_, index) => {
    const day = shiftDay(today, Math.floor((index * 365) / 1100) - days);
    return sessionOn(day, 120 + Math.floor(random() * 184), 420 + (index % 4) * 240);
  });
  const journal = Array.from({ length: days }, (_, index) => {
    const length = random() < 0.05 ? 5000 : 40 + Math.floor(random() * 400);
    const words = Array.from({ length: length / 3 }, () => pick(WORDS)).join(' ');
    const text = [...words].slice(0, length).join('').trim();
    return entryOn(shiftDay(today, index - days), text, { mood: pick(MOODS) });
  });
  return { sessions, journal };
}

const ACCEPTED_SETTINGS = {
  id: 'settings',
  updatedAt: '2026-01-01T00:00:00.000Z',
  disclaimerAcceptedAt: '2026-01-01T00:00:00.000Z',
  healthSyncOn: false,
  proUnlocked: false,
};

type Tables = { settings?: object } & Partial<
  Record<'sessions' | 'journal' | 'drafts' | 'patterns' | 'reminders' | 'goal', object[]>
>;

/** The keys of an app that holds these records, and whose safety notice has been accepted. */
export function storageWith(
  { settings, ...tables }: Tables = {},
  version = FORMAT_VERSION,
): Record<string, string> {
  const keys: Record<string, string> = {};
  const all = { ...tables, settings: [{ ...ACCEPTED_SETTINGS, ...settings }] };
  for (const [name, records] of Object.entries(all)) {
    const pages: object[][] = [];
    let room = 0;
    for (const record of records) {
      const size = JSON.stringify(record).length + 2;
      if (size > room) {
        pages.push([]);
        room = PAGE_CHARACTERS - encode([]).length;
      }
      room -= size;
      pages.at(-1)!.push(record);
    }
    pages.forEach((page, number) => (keys[pageKey(name, number)] = encode(page, version)));
  }
  return keys;
}
