import { useEffect, useState } from 'react';

import { Screen } from '@/components/shell/Screen';
import { ToHome } from '@/components/shell/ToHome';
import { Loading } from '@/components/ui/Loading';
import { Message } from '@/components/ui/Message';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Standing } from '@/lib/services/game/types';
import { gameNetwork, useBadges } from '@/stores/badgeStore';
import { useDevice } from '@/stores/deviceStore';
import { useSetting } from '@/stores/settingsStore';
import { reportAndUse } from '@/utils/failures';
import { counted } from '@/utils/words';

function Standings() {
  const online = useDevice((state) => state.online);
  const earned = useBadges((state) => state.records);
  const [standings, setStandings] = useState<Standing[] | 'loading' | 'unreachable'>('loading');
  useEffect(() => {
    if (online) gameNetwork.leaderboard().catch(reportAndUse('unreachable')).then(setStandings);
  }, [online, earned]);

  if (!online || standings === 'unreachable') {
    return (
      <Message
        icon="wifi-off"
        title="Unavailable offline"
        text="Your badges are safe, and are reported when you are back online."
      />
    );
  }
  if (standings === 'loading') return <Loading />;
  return (
    <RowGroup note="This version is not connected to a game network, so the leaderboard holds only your own score.">
      {standings.map((standing, index) => (
        <Row
          key={index}
          title={`${index + 1}. ${standing.name}`}
          detail={counted(standing.badges, 'badge')}
        />
      ))}
    </RowGroup>
  );
}

export function LeaderboardScreen() {
  if (!useSetting('gameOn')) return <ToHome />;
  return (
    <Screen title="Leaderboard">
      <Standings />
    </Screen>
  );
}
