import type { JournalEntry, Row } from '@/types/records';

export const hasSameContent = (typed: JournalEntry, saved: JournalEntry | undefined) =>
  typed.text.trim() === saved?.text && typed.mood === saved.mood && typed.stress === saved.stress;

/** A draft counts only if it was typed after its entry was last saved or deleted. */
export const isCurrentDraft = (draft: JournalEntry, entryOrTombstone: Row | undefined) =>
  !entryOrTombstone || draft.updatedAt > entryOrTombstone.updatedAt;
