import type { JournalEntry } from '@/types/records';

export const hasSameContent = (typed: JournalEntry, saved: JournalEntry | undefined) =>
  typed.text.trim() === saved?.text && typed.mood === saved.mood && typed.stress === saved.stress;

/** A draft counts for as long as it differs from its entry, whatever the clocks said. */
export const unsavedDrafts = (drafts: readonly JournalEntry[], entries: readonly JournalEntry[]) =>
  drafts.filter((draft) => {
    const saved = entries.find(({ id }) => id === draft.id);
    return !hasSameContent(draft, saved);
  });
