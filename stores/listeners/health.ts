import { healthSink } from '@/lib/services/health';
import { sampleIdFor } from '@/lib/services/health/types';
import type { Session, Tombstone } from '@/types/records';
import { tryEach } from '@/utils/failures';

import { turnHealthOff } from '../healthStore';
import { sessions } from '../sessionStore';
import { settings } from '../settingsStore';
import { follow } from './follow';

function unwrittenSessions(): Session[] {
  const { healthSyncOn, healthSyncSince } = settings.get();
  if (!healthSyncOn || healthSyncSince === null) return [];
  return sessions
    .all()
    .filter(
      (each) => !each.healthSynced && (each.healthSampleId || each.endedAt >= healthSyncSince),
    );
}

async function write({ id, startedAt, endedAt, healthSampleId }: Session) {
  const start = new Date(startedAt);
  // Noted first, so that deleting the session finds the sample even after a crash mid-write.
  if (!healthSampleId) await sessions.annotate(id, { healthSampleId: sampleIdFor(start) });
  if (!sessions.find(id)) return;
  await healthSink.writeMindful(start, new Date(endedAt));
  if (sessions.find(id)) await sessions.annotate(id, { healthSynced: true });
}

async function remove({ id, healthSampleId }: Tombstone) {
  await healthSink.delete(healthSampleId!);
  await sessions.annotate(id, { healthSampleId: null });
}

async function hasAccess() {
  const access = await healthSink.access();
  if (access !== 'granted' && settings.get().healthSyncOn) turnHealthOff(access);
  return access === 'granted';
}

/** The sessions and their tombstones are the queue, so it survives a restart. */
export function connectHealth() {
  follow([sessions.use, settings.collection.use], async () => {
    const deleted = sessions.use.getState().tombstones.filter((each) => each.healthSampleId);
    const hasWork = settings.get().healthSyncOn || deleted.length > 0;
    if (!hasWork || !(await hasAccess())) return;

    const jobs = [
      ...deleted.map((each) => () => remove(each)),
      ...unwrittenSessions().map((each) => () => write(each)),
    ];
    await tryEach(jobs, (job) => job());
  });
}
