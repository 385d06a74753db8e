import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { BADGES } from '@/lib/practice/achievements';
import { useBadges } from '@/stores/badgeStore';
import { useCurrentDrafts, useJournal } from '@/stores/journalStore';
import { useSessions } from '@/stores/sessionStore';
import { changeSettings, settings, useSetting } from '@/stores/settingsStore';
import type { Session } from '@/types/records';

/** A new badge, if game features are on, and the way to the journal. */
export function BadgesAndNote({ session }: { session: Session }) {
  const gameOn = useSetting('gameOn');
  const badges = useBadges((state) => state.records);
  const newBadges = gameOn ? badges.filter(({ earnedAt }) => earnedAt >= session.endedAt) : [];
  const notes = [useJournal((state) => state.records), useCurrentDrafts()];
  const hasNote = notes.some((some) => some.some(({ sessionId }) => sessionId === session.id));
  return (
    <RowGroup>
      {newBadges.map(({ code }) => (
        <Row key={code} icon="award" title={`New badge: ${BADGES[code].title}`} />
      ))}
      <Row
        icon="edit-3"
        title={hasNote ? 'Edit journal note' : 'Add journal note'}
        onPress={() => router.navigate({ pathname: '/entry', params: { sessionId: session.id } })}
      />
    </RowGroup>
  );
}

/** Shown once, after the first recorded session. */
export function FirstSessionOffer() {
  const [wasOffered] = useState(settings.get().wasHabitOffered);
  const isFirst = useSessions(({ status, records }) => status === 'whole' && records.length === 1);
  const isDue = isFirst && !wasOffered;
  useEffect(() => {
    if (isDue) void changeSettings({ wasHabitOffered: true });
  }, [isDue]);

  if (!isDue) return null;
  return (
    <RowGroup title="If you would like a habit">
      <Row icon="bell" title="Set a daily reminder" onPress={() => router.navigate('/reminder')} />
      <Row icon="grid" title="Add the widget" onPress={() => router.navigate('/widget')} />
    </RowGroup>
  );
}
