import { randomUUID } from 'expo-crypto';

import { journalText } from '@/lib/journal/exportText';
import { dayOf } from '@/lib/practice/days';
import { exportText } from '@/lib/services/export';
import { journalEntrySchema } from '@/lib/storage/schemas';
import type { JournalEntry } from '@/types/records';

import { createCollection } from './collection';
import { sessions } from './sessionStore';

export const journal = createCollection('journal', journalEntrySchema);

/** What has been typed and not saved, under the id of the entry that it will become or replace. */
export const drafts = createCollection('drafts', journalEntrySchema);

export function blankEntry(sessionId: string | null): JournalEntry {
  const now = new Date().toISOString();
  const fields = { text: '', mood: 'calm', stress: 3 } as const;
  return { id: randomUUID(), sessionId, ...fields, createdAt: now, updatedAt: now };
}

export const hasSameContent = (a: JournalEntry, b: JournalEntry | undefined) =>
  a.text.trim() === b?.text && a.mood === b.mood && a.stress === b.stress;

export async function saveEntry(entry: JournalEntry) {
  if (await journal.save(entry)) await drafts.purge([entry.id]);
}

export async function deleteEntry(id: string) {
  await Promise.all([journal.remove(id), drafts.purge([id])]);
}

export const exportJournal = () =>
  exportText(`journal-${dayOf(Date.now())}.txt`, journalText(journal.all(), sessions.find));
