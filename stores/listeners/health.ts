import { healthSink } from '@/lib/services/health';
import type { Session, Tombstone } from '@/types/records';
import { tryEach } from '@/utils/failures';

import { turnHealthOff } from '../healthStore';
import { sessions } from '../sessionStore';
import { settings } from '../settingsStore';
import { follow } from './follow';

function unwrittenSessions(): Session[] {
  if (!settings.get().healthSyncOn) return [];
  return sessions.all().filter((session) => session.healthSampleId && !session.healthSynced);
}

async function writeSample({ id, startedAt, endedAt }: Session) {
  if (!sessions.find(id)) return;
  await healthSink.writeMindful(new Date(startedAt), new Date(endedAt));
  const session = sessions.find(id);
  if (session) void sessions.put([{ ...session, healthSynced: true }]);
}

async function deleteSample(tombstone: Tombstone) {
  // A backup may have brought the session back.
  const isStillDeleted = () => sessions.rowWithId(tombstone.id) === tombstone;
  if (!tombstone.healthSampleId || !isStillDeleted()) return;
  await healthSink.delete(tombstone.healthSampleId);
  if (isStillDeleted()) void sessions.put([{ ...tombstone, healthSampleId: null }]);
}

async function hasAccess() {
  const access = await healthSink.access();
  if (access !== 'granted' && settings.get().healthSyncOn) turnHealthOff(access);
  return access === 'granted';
}

/** The sessions and their tombstones are the queue, so it survives a restart. */
export function connectHealth() {
  follow([sessions, settings], async () => {
    const deleted = sessions.tombstones().filter((each) => each.healthSampleId);
    const unwritten = unwrittenSessions();
    const hasWork = settings.get().healthSyncOn || deleted.length > 0;
    if (!hasWork || !(await hasAccess())) return;
    // The health store follows the disk. Ahead of it, a kill would part a session from its sample.
    if (!(await sessions.whenStored())) return;

    try {
      await tryEach(deleted, deleteSample);
    } finally {
      await tryEach(unwritten, writeSample);
    }
  });
}
