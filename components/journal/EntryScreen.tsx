import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Screen } from '@/components/shell/Screen';
import { Loading } from '@/components/ui/Loading';
import { blankEntry, currentDrafts, journal, useIsJournalRead } from '@/stores/journalStore';

import { EntryEditor } from './EntryEditor';
import { SavedEntry } from './SavedEntry';

interface Params {
  /** A saved entry, a draft, or the session whose note is wanted. With none, a new entry. */
  id?: string;
  draftId?: string;
  sessionId?: string;
}

function whatToOpen({ id, draftId, sessionId }: Params) {
  const wantedId = id ?? draftId;
  const isWanted = (each: { id: string; sessionId: string | null }) =>
    wantedId === undefined ? each.sessionId === sessionId : each.id === wantedId;
  return { saved: journal.all().find(isWanted), draft: currentDrafts().find(isWanted) };
}

function Entry(params: Params) {
  const [{ saved, draft }] = useState(() => whatToOpen(params));
  const [blank] = useState(() => blankEntry(params.sessionId ?? null));
  const [showsDraft, setShowsDraft] = useState(params.id === undefined);

  // Editing the saved text would overwrite its draft, so here it can only be read.
  if (saved && draft && !showsDraft) {
    return <SavedEntry entry={saved} onOpenDraft={() => setShowsDraft(true)} />;
  }
  return <EntryEditor entry={draft ?? saved ?? blank} isDraft={!!draft} isSaved={!!saved} />;
}

export function EntryScreen() {
  const params: Params = useLocalSearchParams();
  if (useIsJournalRead()) return <Entry {...params} />;
  return (
    <Screen title="Journal">
      <Loading />
    </Screen>
  );
}
