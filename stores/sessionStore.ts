import { sessionSchema } from '@/lib/storage/schemas';
import { isLongEnough } from '@/lib/practice/record';
import type { Session } from '@/types/records';
import { clockText } from '@/utils/words';

import { createCollection } from './collection';
import { showNotice } from './noticeStore';

export const sessions = createCollection('sessions', sessionSchema);

/** Sessions under way, as they would be recorded if the app died now. */
export const checkpoints = createCollection('checkpoints', sessionSchema);

/** The checkpoint goes only once the record is stored, and both share an id: never lost, never twice. */
export async function recordSession(session: Session) {
  if (!isLongEnough(session)) return;
  void checkpoints.accept([session]);
  if (await sessions.save(session)) await checkpoints.purge([session.id]);
}

export const tellSaved = ({ durationSec }: Session) =>
  showNotice(
    `Your last session was interrupted. Its ${clockText(durationSec)} of practice is saved.`,
  );

/** Records the sessions that an earlier run left open. */
export async function recoverSessions(left: readonly Session[]) {
  for (const session of left) {
    if (sessions.rowWithId(session.id)) {
      await checkpoints.purge([session.id]);
    } else {
      await recordSession(session);
      tellSaved(session);
    }
  }
}
