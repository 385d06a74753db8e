import { router } from 'expo-router';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { BADGES } from '@/lib/practice/achievements';
import { useBadges } from '@/stores/badgeStore';
import { useCurrentDrafts, useJournal } from '@/stores/journalStore';
import type { Outcome } from '@/stores/liveSessionStore';
import { useSetting } from '@/stores/settingsStore';

/** A new badge, if game features are on, and the way to the journal. */
export function BadgesAndNote({ outcome: { session, earlierBadges } }: { outcome: Outcome }) {
  const gameOn = useSetting('gameOn');
  const badges = useBadges((state) => state.records);
  const newBadges = gameOn ? badges.filter(({ code }) => !earlierBadges.includes(code)) : [];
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
