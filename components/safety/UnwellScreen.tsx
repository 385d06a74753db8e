import { leaveSession } from '@/components/shell/navigation';
import { isLongEnough } from '@/lib/practice/record';
import type { Session } from '@/types/records';
import { clockText } from '@/utils/words';

import { SafetyNotice } from './SafetyNotice';

export const UnwellScreen = ({ session }: { session: Session }) => (
  <SafetyNotice
    onAccept={leaveSession}
    stopped={
      isLongEnough(session)
        ? `The session has stopped. Its ${clockText(session.durationSec)} of practice is saved.`
        : 'The session has stopped. Too short to record.'
    }
  />
);
