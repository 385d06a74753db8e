import { syncBackend } from '@/lib/services/sync';
import type { Change } from '@/lib/services/sync/types';
import { sharedPart, supersedes, withDeviceFields } from '@/lib/sync/merge';
import type { Row } from '@/types/records';
import { wait } from '@/utils/async';

import { SYNCED_COLLECTIONS } from '../collectionGroups';
import { useDevice } from '../deviceStore';
import { settings } from '../settingsStore';
import { follow } from './follow';

/** Small enough that a first sync of many years never holds up a cue or a tap. */
const ROWS_PER_STEP = 200;

const isOn = () => settings.get().cloudSyncOn && useDevice.getState().online;

/** Resolves to whether every step was taken. */
async function inSteps<T>(items: readonly T[], step: (some: T[]) => Promise<void> | void) {
  for (let at = 0; at < items.length; at += ROWS_PER_STEP) {
    if (at > 0) await wait(0);
    // Sync may have been turned off, or all data deleted, while this run was waiting.
    if (!isOn()) return false;
    await step(items.slice(at, at + ROWS_PER_STEP));
  }
  return true;
}

/** Any row that the backend is not known to hold gets pushed, so the stores are the offline queue. */
export function connectCloudSync() {
  let cursor: string | null = null;
  let onBackend = new WeakSet<Row>();

  function merge(changes: Change[]) {
    for (const collection of SYNCED_COLLECTIONS) {
      const winners: Row[] = [];
      for (const { table, row } of changes) {
        if (table !== collection.name) continue;
        const local = collection.rowWithId(row.id);
        if (!local || supersedes(row, local)) winners.push(withDeviceFields(row, local));
      }
      if (winners.length === 0) continue;
      void collection.putIfValid(winners);
      for (const { id, updatedAt } of winners) {
        const stored = collection.rowWithId(id);
        if (stored?.updatedAt === updatedAt) onBackend.add(stored);
      }
    }
  }

  follow([...SYNCED_COLLECTIONS, settings], async () => {
    if (!isOn()) return;
    const pulled = await syncBackend.pull(cursor);
    // What a backend lacks is pushed again. Only a tombstone ever deletes.
    if (pulled.isEverything) onBackend = new WeakSet();
    if (!(await inSteps(pulled.changes, merge))) return;
    cursor = pulled.cursor;

    for (const { name, all, tombstones } of SYNCED_COLLECTIONS) {
      const unsent = [...all(), ...tombstones()].filter((row) => !onBackend.has(row));
      await inSteps(unsent, async (rows) => {
        await syncBackend.push(rows.map((row) => ({ table: name, row: sharedPart(row) })));
        rows.forEach((row) => onBackend.add(row));
      });
    }
  });
}
