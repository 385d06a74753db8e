import { syncBackend } from '@/lib/services/sync';
import type { Change } from '@/lib/services/sync/types';
import { merged, sharedPart, withDeviceFields } from '@/lib/sync/merge';
import type { Row } from '@/types/records';
import { batchesOf } from '@/utils/async';

import { SYNCED_COLLECTIONS } from '../collectionGroups';
import { useDevice } from '../deviceStore';
import { settings } from '../settingsStore';
import { follow } from './follow';

/** Small enough that a first sync of many years never holds up a cue or a tap. */
const ROWS_PER_STEP = 200;

/** It is asked again after each wait: sync may have been turned off, or all data deleted. */
const isOn = () => settings.get().cloudSyncOn && useDevice.getState().online;

/** Any row that the backend is not known to hold gets pushed, so the stores are the offline queue. */
export function connectCloudSync() {
  let cursor: string | null = null;
  let onBackend = new WeakSet<Row>();

  function merge(changes: Change[]) {
    for (const { name, rowWithId, putIfValid } of SYNCED_COLLECTIONS) {
      const winners: Row[] = [];
      const takenAsSent: Row[] = [];
      for (const { row } of changes.filter(({ table }) => table === name)) {
        const local = rowWithId(row.id);
        const winner = local ? merged(local, row) : row;
        if (winner !== local) winners.push(withDeviceFields(winner, local));
        if (winner === row) takenAsSent.push(row);
      }
      if (winners.length > 0) void putIfValid(winners);
      for (const { id, updatedAt } of takenAsSent) {
        const stored = rowWithId(id);
        if (stored?.updatedAt === updatedAt) onBackend.add(stored);
      }
    }
  }

  follow([...SYNCED_COLLECTIONS, settings], async () => {
    if (!isOn()) return;
    const pulled = await syncBackend.pull(cursor);
    // What a backend lacks is pushed again. Only a tombstone ever deletes.
    if (pulled.isEverything) onBackend = new WeakSet();
    for await (const changes of batchesOf(pulled.changes, ROWS_PER_STEP)) {
      if (!isOn()) return;
      merge(changes);
    }
    cursor = pulled.cursor;

    for (const { name, all, tombstones } of SYNCED_COLLECTIONS) {
      const unsent = [...all(), ...tombstones()].filter((row) => !onBackend.has(row));
      for await (const rows of batchesOf(unsent, ROWS_PER_STEP)) {
        if (!isOn()) return;
        await syncBackend.push(rows.map((row) => ({ table: name, row: sharedPart(row) })));
        rows.forEach((row) => onBackend.add(row));
      }
    }
  });
}
