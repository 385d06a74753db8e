import { useEffect, useRef, useState } from 'react';

import { drafts, hasSameContent, journal } from '@/stores/journalStore';
import { showNotice, useNotice } from '@/stores/noticeStore';
import type { JournalEntry } from '@/types/records';

const KEEP_EVERY_MS = 400;
/** Twenty times an entry's limit. A huge paste stored whole could make its page unreadable on Android. */
const LONGEST_DRAFT = 100_000;
const KEPT_IN_PART = `The first ${LONGEST_DRAFT} characters are kept as a draft in the Journal.`;
const KEPT = 'What you wrote is kept as a draft in the Journal.';

const isWorthKeeping = (entry: JournalEntry) =>
  entry.text.trim() !== '' && !hasSameContent(entry, journal.find(entry.id));

const keep = (entry: JournalEntry) =>
  void (isWorthKeeping(entry)
    ? drafts.save({ ...entry, text: entry.text.slice(0, LONGEST_DRAFT) })
    : drafts.purge([entry.id]));

/** The entry being edited. It is stored as a draft while typed, so no way of leaving loses it. */
export function useDraft(initial: JournalEntry) {
  const [entry, setEntry] = useState(initial);
  /** Null once the entry has been saved or discarded. */
  const latest = useRef<JournalEntry | null>(initial);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    if (useNotice.getState().text === KEPT) showNotice(null);
    return () => {
      clearTimeout(timer.current);
      if (!latest.current) return;
      keep(latest.current);
      if (!isWorthKeeping(latest.current)) return;
      showNotice(latest.current.text.length > LONGEST_DRAFT ? KEPT_IN_PART : KEPT);
    };
  }, []);

  function change(changes: Partial<JournalEntry>) {
    if (!latest.current) return;
    latest.current = { ...latest.current, ...changes };
    setEntry(latest.current);
    timer.current ??= setTimeout(() => {
      timer.current = undefined;
      if (latest.current) keep(latest.current);
    }, KEEP_EVERY_MS);
  }

  /** Ends the drafting. Returns false if it had ended already, as on a double tap. */
  function finish() {
    const wasOpen = latest.current !== null;
    latest.current = null;
    return wasOpen;
  }

  return { entry, change, finish, isUnsaved: isWorthKeeping(entry) };
}
