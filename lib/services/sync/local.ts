import { isExpired, supersedes } from '@/lib/sync/merge';

import type { Change, SyncBackend } from './types';

/** Keeps its copy in memory: nothing leaves the device, and nothing is backed up. */
export function createLocalSyncBackend(): SyncBackend {
  const held = new Map<string, { change: Change; serial: number }>();
  let serial = 0;
  let clearedAtSerial = 0;

  return {
    async push(changes) {
      for (const change of changes) {
        const key = `${change.table}/${change.row.id}`;
        const present = held.get(key)?.change.row;
        if (!present || supersedes(change.row, present))
          held.set(key, { change, serial: ++serial });
      }
    },

    async pull(since) {
      const isEverything = since === null || Number(since) < clearedAtSerial;
      const changes: Change[] = [];
      for (const [key, each] of held) {
        if (isExpired(each.change.row, Date.now())) held.delete(key);
        else if (isEverything || each.serial > Number(since)) changes.push(each.change);
      }
      return { changes, cursor: String(serial), isEverything };
    },

    async clear() {
      held.clear();
      clearedAtSerial = ++serial;
    },
  };
}
