import { useMemo } from 'react';
import { FlatList } from 'react-native';

import { PAGE, Screen } from '@/components/shell/Screen';
import { Loading } from '@/components/ui/Loading';
import { useSessions } from '@/stores/sessionStore';
import { newestFirst } from '@/utils/order';

import { Overview } from './Overview';
import { SessionCard } from './SessionCard';

export function StatsScreen() {
  const records = useSessions((state) => state.records);
  const isLoading = useSessions((state) => state.status === 'loading');
  const history = useMemo(() => newestFirst(records, 'startedAt'), [records]);

  return (
    <Screen title="Stats" variant="tab" isList>
      {isLoading ? (
        <Loading />
      ) : (
        <FlatList
          data={history}
          initialNumToRender={2}
          windowSize={5}
          // The list measures its rows to keep its place, so the gaps belong to the rows.
          contentContainerClassName={PAGE}
          ListHeaderComponent={Overview}
          renderItem={({ item }) => <SessionCard session={item} />}
        />
      )}
    </Screen>
  );
}
