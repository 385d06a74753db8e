import { syncBackend } from '@/lib/services/sync';
import type { Change } from '@/lib/services/sync/types';
import { sharedPart, supersedes, withDeviceFields } from '@/lib/sync/merge';
import type { Row } from '@/types/records';
import { wait } from '@/utils/async';

import { SYNCED } from '../collections';
import { useDevice } from '../deviceStore';
import { settings } from '../settingsStore';
import { follow } from './follow';

/** Small enough that a first sync of many years never holds up a cue or a tap. */
const ROWS_PER_STEP = 200;

const isOn = () => settings.get().cloudSyncOn && useDevice.getState().online;

async function inSteps<T>(items: readonly T[], step: (some: T[]) => Promise<void> | void) {
  for (let at = 0; at < items.length; at += ROWS_PER_STEP) {
    if (at > 0) await wait(0);
    // Sync may have been turned off, or all data deleted, while this run was waiting.
    if (!isOn()) throw new Error('Sync was interrupted.');
    await step(items.slice(at, at + ROWS_PER_STEP));
  }
}

/** Any row that the backend is not known to hold gets pushed, so the stores are the offline queue. */
export function connectCloudSync() {
  let cursor: string | null = null;
  let onBackend = new WeakSet<Row>();

  function merge(changes: Change[]) {
    for (const collection of SYNCED) {
      const winners: Row[] = [];
      for (const { table, row } of changes) {
        if (table !== collection.name) continue;
        const local = collection.rowWithId(row.id);
        if (!local || supersedes(row, local)) winners.push(withDeviceFields(row, local));
      }
      if (winners.length === 0) continue;
      void collection.accept(winners);
      for (const { id, updatedAt } of winners) {
        const stored = collection.rowWithId(id);
        if (stored?.updatedAt === updatedAt) onBackend.add(stored);
      }
    }
  }

  const stores = [...SYNCED, settings.collection].map(({ use }) => use);
  follow(stores, async () => {
    if (!isOn()) return;
    const pulled = await syncBackend.pull(cursor);
    // What a backend lacks is pushed again. Only a tombstone ever deletes.
    if (pulled.isEverything) onBackend = new WeakSet();
    await inSteps(pulled.changes, merge);
    cursor = pulled.cursor;

    for (const { name, use } of SYNCED) {
      const { records, tombstones } = use.getState();
      const unsent = [...records, ...tombstones].filter((row) => !onBackend.has(row));
      await inSteps(unsent, async (rows) => {
        await syncBackend.push(rows.map((row) => ({ table: name, row: sharedPart(row) })));
        rows.forEach((row) => onBackend.add(row));
      });
    }
  });
}
