import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { PAGE, Screen } from '@/components/shell/Screen';
import { AddButton } from '@/components/ui/AddButton';
import { Choice } from '@/components/ui/Choice';
import { Field } from '@/components/ui/Field';
import { Loading } from '@/components/ui/Loading';
import { Message } from '@/components/ui/Message';
import { searchJournal } from '@/lib/journal/search';
import { useCurrentDrafts, useIsJournalRead, useJournal } from '@/stores/journalStore';
import type { Mood } from '@/types/records';
import { newestFirst } from '@/utils/order';

import { EntryCard } from './EntryCard';
import { MOOD_OPTIONS } from './moods';

const FILTERS = [{ value: null, label: 'All' }, ...MOOD_OPTIONS];

export function JournalScreen() {
  const records = useJournal((state) => state.records);
  const kept = useCurrentDrafts();
  const loaded = useIsJournalRead();
  const [query, setQuery] = useState('');
  const [mood, setMood] = useState<Mood | null>(null);
  const settledQuery = useDeferredValue(query);

  const entries = useMemo(() => newestFirst(records, 'createdAt'), [records]);
  const found = useMemo(
    () => searchJournal(entries, settledQuery, mood),
    [entries, settledQuery, mood],
  );
  const shown = [...searchJournal(kept, settledQuery, mood), ...found];

  const nothing =
    records.length === 0 ? (
      <Message icon="book-open" title="No entries yet" text="Tap + to note how you feel." />
    ) : (
      <Message icon="search" title="No entries match" text="Try other words, or another mood." />
    );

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
        data={loaded ? shown : []}
        keyExtractor={(entry) => (kept.includes(entry) ? `draft ${entry.id}` : entry.id)}
        renderItem={({ item }) => <EntryCard entry={item} isDraft={kept.includes(item)} />}
        initialNumToRender={6}
        maxToRenderPerBatch={6}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={twMerge(PAGE, 'gap-2 pb-24')}
        ListEmptyComponent={loaded ? nothing : <Loading />}
        ListHeaderComponent={
          <View className="gap-3 pb-2">
            <Field
              hideLabel
              label="Search the journal"
              placeholder="Search"
              testID="journal-search"
              inputMode="search"
              autoCorrect={false}
              value={query}
              onChangeText={setQuery}
            />
            <Choice
              hideLabel
              label="Filter by mood"
              options={FILTERS}
              perRow={3}
              value={mood}
              onChange={setMood}
            />
          </View>
        }
      />
    </Screen>
  );
}
