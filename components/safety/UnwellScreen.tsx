import { useEffect, useState } from 'react';

import { leaveSession } from '@/components/shell/navigation';
import { isLongEnough } from '@/lib/practice/record';
import { sessions } from '@/stores/sessionStore';
import type { Session } from '@/types/records';
import { clockText } from '@/utils/words';

import { SafetyNotice } from './SafetyNotice';

function fateOf(session: Session, isStored: boolean): string {
  if (!isLongEnough(session)) return 'Too short to record.';
  const practice = `Its ${clockText(session.durationSec)} of practice`;
  return isStored ? `${practice} is saved.` : `${practice} is being saved.`;
}

export function UnwellScreen({ session }: { session: Session }) {
  const [isStored, setStored] = useState(false);
  useEffect(() => {
    void sessions.whenStored().then(setStored);
  }, []);
  const stopped = `The session has stopped. ${fateOf(session, isStored)}`;
  return <SafetyNotice onAccept={leaveSession} stopped={stopped} />;
}
