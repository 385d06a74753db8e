import { router } from 'expo-router';
import { useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { PAGE, Screen } from '@/components/shell/Screen';
import { AddButton } from '@/components/ui/AddButton';
import { Choice } from '@/components/ui/Choice';
import { Field } from '@/components/ui/Field';
import { Loading } from '@/components/ui/Loading';
import { Message } from '@/components/ui/Message';
import { queryError, searchJournal } from '@/lib/journal/search';
import {
  useCurrentDrafts,
  useIsJournalRead,
  useJournal,
  useLastSaved,
} from '@/stores/journalStore';
import type { JournalEntry, Mood } from '@/types/records';
import { newestFirst } from '@/utils/order';

import { EntryCard } from './EntryCard';
import { MOOD_OPTIONS } from './moods';

const FILTERS = [{ value: null, label: 'All' }, ...MOOD_OPTIONS];
const NO_FILTER = { query: '', mood: null as Mood | null };

function Nothing({ hasEntries }: { hasEntries: boolean }) {
  if (hasEntries) {
    return (
      <Message icon="search" title="No entries match" text="Try other words, or another mood." />
    );
  }
  return <Message icon="book-open" title="No entries yet" text="Tap + to note how you feel." />;
}

export function JournalScreen() {
  const records = useJournal((state) => state.records);
  const drafts = useCurrentDrafts();
  const isRead = useIsJournalRead();
  const [filter, setFilter] = useState(NO_FILTER);
  const { query, mood } = useDeferredValue(filter);
  const list = useRef<FlatList<JournalEntry>>(null);

  // What was just saved must be in view, so a filter that would hide it goes.
  useEffect(() => {
    return useLastSaved.subscribe(({ entry, isNew }) => {
      if (!entry) return;
      setFilter((old) =>
        searchJournal([entry], old.query, old.mood).length > 0 ? old : NO_FILTER,
      );
      if (isNew) list.current?.scrollToOffset({ offset: 0, animated: false });
    });
  }, []);

  const entries = useMemo(() => newestFirst(records, 'createdAt'), [records]);
  const found = useMemo(() => searchJournal(entries, query, mood), [entries, query, mood]);
  const shown = [...searchJournal(drafts, query, mood), ...found];

  return (
    <Screen
      title="Journal"
      variant="tab"
      isList
      overlay={
        <AddButton
          label="New entry"
          testID="journal-new"
          onPress={() => router.navigate('/entry')}
        />
      }
    >
      <FlatList
        ref={list}
        data={isRead ? shown : []}
        keyExtractor={(entry) => (drafts.includes(entry) ? `draft ${entry.id}` : entry.id)}
        renderItem={({ item }) => <EntryCard entry={item} isDraft={drafts.includes(item)} />}
        initialNumToRender={6}
        maxToRenderPerBatch={6}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={twMerge(PAGE, 'pb-24')}
        ListEmptyComponent={
          isRead ? <Nothing hasEntries={records.length + drafts.length > 0} /> : <Loading />
        }
        ListHeaderComponent={
          <View className="gap-3 pb-2">
            <Field
              hideLabel
              label="Search the journal"
              placeholder="Search"
              testID="journal-search"
              inputMode="search"
              autoCorrect={false}
              value={filter.query}
              error={queryError(filter.query)}
              onChangeText={(typed) => setFilter({ ...filter, query: typed })}
            />
            <Choice
              hideLabel
              label="Filter by mood"
              options={FILTERS}
              perRow={3}
              value={filter.mood}
              onChange={(chosen) => setFilter({ ...filter, mood: chosen })}
            />
          </View>
        }
      />
    </Screen>
  );
}
