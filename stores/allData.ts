import { exportText, removeExports } from '@/lib/services/export';
import { syncBackend } from '@/lib/services/sync';
import { listKeys, readKeys } from '@/lib/storage/disk';
import { ASIDE_PREFIX } from '@/lib/storage/format';

import { EVERY } from './collections';
import { useHealth } from './healthStore';
import { useLiveSession } from './liveSessionStore';
import { showNotice } from './noticeStore';
import { disk, useStorage } from './storageStore';

/** Leaves a first-launch app. The listeners then empty the widget and cancel the reminders. */
export async function deleteAllData() {
  removeExports();
  await disk.erase(() => {
    for (const collection of EVERY) collection.open([]);
    useStorage.setState({ readFailed: false, damageFound: false, hasSetAside: false });
    useLiveSession.setState({ outcome: null });
    useHealth.setState({ problem: null });
    showNotice(null);
  });
  await syncBackend.clear();
}

/** Damaged values as they were found, so that their words can be recovered by hand. */
export async function exportSetAside() {
  const keys = (await listKeys()).filter((key) => key.startsWith(ASIDE_PREFIX));
  const texts = await readKeys(keys);
  const blocks = keys.map((key, index) => `${key}\n${texts[index] ?? '(could not be read)'}\n`);
  await exportText('set-aside-data.txt', blocks.join('\n'));
}
