import type { JournalEntry, Mood } from '@/types/records';

/** Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel marks. Other marks are letters. */
const ACCENTS = /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u0652\ufe0f]/g;

/** Letters that Unicode does not decompose to what people type for them. */
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  ς: 'σ',
  ı: 'i',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

const DOUBLE_QUOTES = /[“”„‟«»″＂「」『』〝〞〟]/g;
const SINGLE_QUOTES = /[‘’‚‛‹›′ʼ´`]/g;
/** Listed, because \p{Pd} is several times slower. */
const DASHES = /[\u2010-\u2015−֊־⸺⸻〜〰゠︱︲﹘﹣－]/g;

const LONGEST_QUERY = 200;
/** Fewer letters of a mood's name would match too much. */
const SHORTEST_MOOD_WORD = 3;

const fold = (text: string) =>
  text
    .replace(DOUBLE_QUOTES, '"')
    .replace(SINGLE_QUOTES, "'")
    .replace(DASHES, '-')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(HAS_PLAIN_FORM, (character) => PLAIN_FORMS[character]!)
    .normalize('NFC');

const foldedTexts = new WeakMap<JournalEntry, string>();

function foldedTextOf(entry: JournalEntry): string {
  const folded = foldedTexts.get(entry) ?? fold(entry.text);
  foldedTexts.set(entry, folded);
  return folded;
}

const holds = (entry: JournalEntry, word: string) =>
  foldedTextOf(entry).includes(word) ||
  (word.length >= SHORTEST_MOOD_WORD && entry.mood.startsWith(word));

export const queryError = (query: string) =>
  query.length > LONGEST_QUERY ? `Search for at most ${LONGEST_QUERY} characters.` : undefined;

/** The entries that hold every word of the query, in their text or mood, whatever case and accents. */
export function searchJournal(entries: readonly JournalEntry[], query: string, mood: Mood | null) {
  if (queryError(query)) return [];
  const words = fold(query).split(/\s+/).filter(Boolean);
  return entries.filter(
    (entry) => (mood === null || entry.mood === mood) && words.every((word) => holds(entry, word)),
  );
}
