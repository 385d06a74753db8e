import { useMemo } from 'react';
import { FlatList } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { PAGE, Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Loading } from '@/components/ui/Loading';
import { Row } from '@/components/ui/Row';
import { countsText } from '@/lib/breathing/patterns';
import { dayText } from '@/lib/practice/days';
import { askUser } from '@/stores/questionStore';
import { deleteSession, useSessions } from '@/stores/sessionStore';
import type { Session } from '@/types/records';
import { newestFirst } from '@/utils/order';
import { clockText, counted, localTimeText } from '@/utils/words';

import { Overview } from './Overview';

const whenText = ({ day, startedAt }: Session) => `${dayText(day)}, ${localTimeText(startedAt)}`;

const detailText = ({ durationSec, cycles, patternSnapshot, calmRating }: Session) =>
  [
    clockText(durationSec),
    counted(cycles, 'cycle'),
    countsText(patternSnapshot),
    ...(calmRating === null ? [] : [`Calm ${calmRating} of 5`]),
  ].join(' · ');

export function StatsScreen() {
  const records = useSessions((state) => state.records);
  const loaded = useSessions((state) => state.status !== 'loading');
  const history = useMemo(() => newestFirst(records, 'startedAt'), [records]);

  async function confirmDelete(session: Session) {
    const isConfirmed = await askUser({
      title: 'Delete this session?',
      text: `${whenText(session)}. Your streak may change. Its health sample goes with it; its journal note stays.`,
      confirmLabel: 'Delete',
    });
    if (isConfirmed) void deleteSession(session);
  }

  return (
    <Screen title="Stats" variant="tab" isList>
      {loaded ? (
        <FlatList
          data={history}
          initialNumToRender={2}
          windowSize={5}
          contentContainerClassName={twMerge(PAGE, 'gap-2')}
          ListHeaderComponent={Overview}
          renderItem={({ item }) => (
            <Card className="p-0">
              <Row
                title={whenText(item)}
                detail={detailText(item)}
                aside={
                  <Button
                    size="icon"
                    variant="quiet"
                    icon="trash-2"
                    label={`Delete the session of ${whenText(item)}`}
                    onPress={() => confirmDelete(item)}
                  />
                }
              />
            </Card>
          )}
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
