import { router } from 'expo-router';
import { useState } from 'react';

import { UnwellScreen } from '@/components/safety/UnwellScreen';
import { leaveSession } from '@/components/shell/navigation';
import { Screen } from '@/components/shell/Screen';
import { ToHome } from '@/components/shell/ToHome';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ONE_TO_FIVE } from '@/components/ui/Chips';
import { Choice } from '@/components/ui/Choice';
import { Figure } from '@/components/ui/Figure';
import { Loading } from '@/components/ui/Loading';
import { Message } from '@/components/ui/Message';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { isLongEnough, SHORTEST_RECORDED_SEC } from '@/lib/practice/record';
import { streakOn } from '@/lib/practice/streak';
import { useCurrentDrafts, useJournal } from '@/stores/journalStore';
import { useLiveSession } from '@/stores/liveSessionStore';
import { usePracticeDays, useProgress } from '@/stores/progressStore';
import { rateSession, sessions, useSessions } from '@/stores/sessionStore';
import type { Session } from '@/types/records';
import { clockText, streakText } from '@/utils/words';

function StreakChange({ session }: { session: Session }) {
  const progress = useProgress();
  const days = usePracticeDays();
  if (!days || !progress) return <Loading />;
  const { today, minutes, goalMinutes, streak } = progress;
  const without = { ...days, [session.day]: (days[session.day] ?? 0) - session.durationSec };
  const before = streakOn(today, without, goalMinutes).current;
  const change = streak.current > before ? `Up from ${before}` : 'No change';
  return (
    <Row
      icon="trending-up"
      title={streakText(streak.current)}
      detail={`${change} · ${minutes} of ${goalMinutes} min today`}
    />
  );
}

function Reflection({ session }: { session: Session }) {
  const { id } = session;
  const rating = useSessions(() => sessions.find(id)?.calmRating ?? null);
  const note = useJournal(({ records }) => records.find((entry) => entry.sessionId === id));
  const hasDraft = useCurrentDrafts().some((draft) => draft.sessionId === id);
  const params = { sessionId: id };
  return (
    <>
      <RowGroup>
        <StreakChange session={session} />
        <Row
          icon="edit-3"
          title={note || hasDraft ? 'Edit journal note' : 'Add journal note'}
          onPress={() => router.navigate({ pathname: '/entry', params })}
        />
      </RowGroup>
      <Choice
        label="How calm do you feel?"
        hint="Optional. 5 is very calm."
        options={ONE_TO_FIVE}
        value={rating}
        onChange={(calmRating) => rateSession(id, calmRating)}
      />
    </>
  );
}

export function SummaryScreen() {
  // A later session, opened over this screen by a link, gets a summary of its own.
  const [outcome] = useState(useLiveSession.getState().outcome);
  if (!outcome) return <ToHome />;
  const { session, unwell } = outcome;
  if (unwell) return <UnwellScreen session={session} />;

  const recorded = isLongEnough(session);
  return (
    <Screen
      title="Summary"
      variant="alone"
      footer={
        <Button
          size="large"
          testID="summary-save"
          label={recorded ? 'Save' : 'Done'}
          onPress={leaveSession}
        />
      }
    >
      {recorded ? (
        <Message icon="check" title={session.completed ? 'Session complete' : 'Session ended'} />
      ) : (
        <Message
          icon="clock"
          title="Too short to record"
          text={`Sessions count from ${SHORTEST_RECORDED_SEC} seconds. Come back whenever you like.`}
        />
      )}
      <Card className="flex-row">
        <Figure testID="summary-duration" label="Duration" value={clockText(session.durationSec)} />
        <Figure testID="summary-cycles" label="Cycles" value={session.cycles} />
      </Card>
      {recorded && <Reflection session={session} />}
    </Screen>
  );
}
