import { isLongEnough } from '@/lib/practice/record';
import { sampleIdFor } from '@/lib/services/health/types';
import { TABLES } from '@/lib/storage/tables';
import type { Session } from '@/types/records';
import { clockText } from '@/utils/words';

import { createCollection, hookFor } from './collection';
import { showNotice } from './noticeStore';
import { settings } from './settingsStore';

export const sessions = createCollection(TABLES.sessions);
export const useSessions = hookFor(sessions);

/** It looks from the end, since the screens mostly show recent ones. */
export const useSession = (sessionId: string | null) =>
  useSessions(({ records }) =>
    sessionId === null ? undefined : records.findLast(({ id }) => id === sessionId),
  );

/** Sessions under way, as they would be recorded if the app died now. */
export const checkpoints = createCollection(TABLES.checkpoints);

/** With health sync on, the id of the sample that goes with this session. */
const sampleIdIfSyncing = ({ startedAt }: Session) =>
  settings.get().healthSyncOn ? sampleIdFor(new Date(startedAt)) : null;

/** The checkpoint goes only once the record is stored, and both share an id: never lost, never twice. */
export async function recordSession(session: Session) {
  if (!isLongEnough(session)) return;
  void checkpoints.put([session]);
  const isStored = await sessions.save({ ...session, healthSampleId: sampleIdIfSyncing(session) });
  if (isStored) void checkpoints.drop([session.id]);
}

export function rateSession(id: string, calmRating: number | null) {
  const session = sessions.find(id);
  if (session) void sessions.save({ ...session, calmRating });
}

/** A restored session does not know its sample, which may still be in the health store. */
export const deleteSession = (session: Session) =>
  sessions.remove(session.id, {
    healthSampleId: session.healthSampleId ?? sampleIdIfSyncing(session),
  });

export async function tellInterrupted({ durationSec }: Session) {
  if (!(await sessions.whenStored())) return;
  const practice = clockText(durationSec);
  showNotice(
    `Your last session was interrupted. Its ${practice} of practice is saved.`,
    'interrupted',
  );
}

/** Records the sessions that an earlier run left open, unless they have been erased since. */
export function recoverSessions(leftOpen: readonly Session[]) {
  for (const session of leftOpen.filter(({ id }) => checkpoints.find(id))) {
    if (sessions.rowWithId(session.id)) {
      void checkpoints.drop([session.id]);
    } else {
      void recordSession(session);
      void tellInterrupted(session);
    }
  }
}
