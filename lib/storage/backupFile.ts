import * as v from 'valibot';

import { JOURNAL_HEADING } from '@/lib/journal/exportText';
import { APP_NAME } from '@/utils/identity';
import type { Reading } from '@/utils/input';

import { FORMAT_VERSION, formatVersion, parseJson } from './format';

export const LARGEST_BACKUP_MB = 100;

const KIND = 'box-breath-backup';
/** An editor that saves in an old encoding turns these into "?", as it does the user's own words. */
const ENCODING_CHECK = '深🙂';

export const BACKUP_PROBLEMS = {
  tooLarge: `This file is over ${LARGEST_BACKUP_MB} MB, which is more than a backup can be.`,
  empty: 'This file is empty. It may not have finished downloading.',
  encoding:
    'This file is not UTF-8 text. Choose the backup as the app made it, not a zip or a copy saved in another encoding.',
  journalExport:
    'This is the journal’s text export, which cannot be restored. Choose a file made by Back up.',
  cutOff: 'This backup is cut off or has been altered. Copy or download it again.',
  foreign: `This file is not a ${APP_NAME} backup.`,
  newer: `This backup was made by a newer version of ${APP_NAME}. Update the app, then restore it.`,
};

/** `tables` has each table's name, with its records as lines of JSON. */
export function backupText(createdAt: string, tables: { name: string; lines: string }[]): string {
  const head = { kind: KIND, format: FORMAT_VERSION, createdAt, encodingCheck: ENCODING_CHECK };
  const fields = JSON.stringify(head).slice(1, -1);
  const body = tables.map(({ name, lines }) => `"${name}":[\n${lines}\n]`).join(',\n');
  return `{${fields},"tables":{\n${body}\n}}\n`;
}

const Head = v.object({ kind: v.literal(KIND), format: formatVersion });
const Backup = v.object({
  ...Head.entries,
  encodingCheck: v.string(),
  tables: v.record(v.string(), v.array(v.unknown())),
});
export type BackupFile = v.InferOutput<typeof Backup>;

const [QUOTE, BACKSLASH, COMMA, BRACKET, BRACE] = Array.from('"\\,[{', (mark) =>
  mark.charCodeAt(0),
);
/** The densest record, a reminder for every weekday, has about 11. */
const FEWEST_BYTES_PER_VALUE = 8;
const VALUES_ALWAYS_ALLOWED = 10_000;

/** Parsing takes some 70 bytes for each value or level, so they are counted first, outside text. */
function hasTooManyValues(bytes: Uint8Array): boolean {
  let allowed = VALUES_ALWAYS_ALLOWED + bytes.length / FEWEST_BYTES_PER_VALUE;
  let isInText = false;
  for (let at = 0; at < bytes.length && allowed >= 0; at += 1) {
    const byte = bytes[at];
    if (byte === BACKSLASH) at += 1;
    else if (byte === QUOTE) isInText = !isInText;
    else if (!isInText && (byte === COMMA || byte === BRACKET || byte === BRACE)) allowed -= 1;
  }
  return allowed < 0;
}

/** Null if it is not UTF-8. As a stream, so that a file cut inside a character counts as cut off. */
function textOf(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true }).trim();
  } catch {
    return null;
  }
}

function problemWithText(text: string): keyof typeof BACKUP_PROBLEMS {
  if (text === '') return 'empty';
  if (text.startsWith(JOURNAL_HEADING)) return 'journalExport';
  return text.includes(`"${KIND}"`) ? 'cutOff' : 'foreign';
}

/** The file's tables, with their records not yet checked. */
export function readBackup(bytes: Uint8Array): Reading<BackupFile> {
  if (hasTooManyValues(bytes)) return { error: BACKUP_PROBLEMS.foreign };
  const text = textOf(bytes);
  if (text === null) return { error: BACKUP_PROBLEMS.encoding };
  const parsed = parseJson(text);
  if (!v.is(Head, parsed)) return { error: BACKUP_PROBLEMS[problemWithText(text)] };
  if (parsed.format > FORMAT_VERSION) return { error: BACKUP_PROBLEMS.newer };
  if (!v.is(Backup, parsed)) return { error: BACKUP_PROBLEMS.cutOff };
  if (parsed.encodingCheck !== ENCODING_CHECK) return { error: BACKUP_PROBLEMS.encoding };
  return { value: parsed };
}
