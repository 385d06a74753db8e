import { router } from 'expo-router';

import { Screen } from '@/components/shell/Screen';
import { ToHome } from '@/components/shell/ToHome';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { BADGES, monthlyChallenge } from '@/lib/practice/achievements';
import { dayOf, dayText } from '@/lib/practice/days';
import { badges } from '@/stores/badgeStore';
import { usePracticeDays, useToday } from '@/stores/progressStore';
import { settings } from '@/stores/settingsStore';
import { BADGE_CODES } from '@/types/records';

export function AchievementsScreen() {
  const earned = badges.use((state) => state.records);
  const { month, done, needs } = monthlyChallenge(useToday(), usePracticeDays());
  if (!settings.useValue((each) => each.gameOn)) return <ToHome />;

  return (
    <Screen title="Achievements">
      <RowGroup title="Badges">
        {BADGE_CODES.map((code) => {
          const earnedAt = earned.find((badge) => badge.code === code)?.earnedAt;
          return (
            <Row
              key={code}
              icon={earnedAt ? 'award' : 'circle'}
              title={BADGES[code].title}
              detail={earnedAt ? `Earned ${dayText(dayOf(new Date(earnedAt)))}` : 'Not earned yet'}
            />
          );
        })}
      </RowGroup>
      <RowGroup title="Monthly challenge">
        <Row
          icon={done >= needs ? 'award' : 'calendar'}
          title={`Practise on ${needs} days in ${month}`}
          detail={done >= needs ? `Complete, with ${done} days` : `${done} of ${needs} days`}
        />
      </RowGroup>
      <RowGroup>
        <Row icon="users" title="Leaderboard" onPress={() => router.navigate('/leaderboard')} />
      </RowGroup>
    </Screen>
  );
}
