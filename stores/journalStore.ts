import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { isCurrentDraft } from '@/lib/journal/drafts';
import { utcOffsetMinAt } from '@/lib/practice/days';
import { TABLES } from '@/lib/storage/tables';
import { NEVER_EDITED } from '@/types/fields';
import { LIMITS } from '@/types/limits';
import type { JournalEntry } from '@/types/records';

import { createCollection, hookFor, stampAfter } from './collection';

export const journal = createCollection(TABLES.journal);
export const useJournal = hookFor(journal);

/** What has been typed and not saved, under the id of the entry that it will become or replace. */
export const drafts = createCollection(TABLES.drafts);
const useDrafts = hookFor(drafts);

/** So that the list can bring it into view. */
export const useLastSaved = create(() => ({ entry: null as JournalEntry | null, isNew: false }));

const hereAndNow = () => ({
  createdAt: new Date().toISOString(),
  utcOffsetMin: utcOffsetMinAt(Date.now()),
});

export function blankEntry(sessionId: string | null): JournalEntry {
  const fields = { text: '', mood: 'calm', stress: 3 } as const;
  return { id: randomUUID(), updatedAt: NEVER_EDITED, sessionId, ...fields, ...hereAndNow() };
}

const isCurrent = (draft: JournalEntry) => isCurrentDraft(draft, journal.rowWithId(draft.id));

export const currentDrafts = () => drafts.all().filter(isCurrent);

/** Also true if some pages could not be read. */
export function useIsJournalRead(): boolean {
  const statuses = [useJournal((state) => state.status), useDrafts((state) => state.status)];
  return !statuses.includes('loading');
}

export function useCurrentDrafts(): JournalEntry[] {
  useJournal((state) => state.records);
  return useDrafts((state) => state.records).filter(isCurrent);
}

/** An entry and its draft are stamped in the order they were written, even if the clock goes back. */
const nextStamp = (id: string) => stampAfter(journal.rowWithId(id), drafts.rowWithId(id));

export function keepDraft(draft: JournalEntry) {
  const text = draft.text.slice(0, LIMITS.draftLength.max);
  return drafts.put([{ ...draft, text, updatedAt: nextStamp(draft.id) }]);
}

export const discardDraft = (id: string) => drafts.drop([id]);

/** Clears away the drafts that a saved entry has overtaken, once that entry is stored. */
export async function dropOldDrafts() {
  const old = drafts.all().filter((draft) => !isCurrent(draft));
  if (!(await journal.whenStored())) return;
  await drafts.drop(old.filter((draft) => drafts.find(draft.id) === draft).map(({ id }) => id));
}

export async function saveEntry(entry: JournalEntry) {
  const isNew = !journal.find(entry.id);
  const dated = isNew ? { ...entry, ...hereAndNow() } : entry;
  void journal.put([{ ...dated, updatedAt: nextStamp(entry.id) }]);
  useLastSaved.setState({ entry: dated, isNew });
  await dropOldDrafts();
}

export async function deleteEntry(id: string) {
  await Promise.all([journal.remove(id), discardDraft(id)]);
}
