import { listKeys } from '@/lib/storage/disk';
import { ASIDE_PREFIX } from '@/lib/storage/format';
import { claimStorage } from '@/lib/storage/soleWriter';
import { isExpired } from '@/lib/sync/merge';
import { wait } from '@/utils/async';
import { reportAndUse } from '@/utils/failures';
import { readSnapshot } from '@/widgets/snapshot';

import { ESSENTIAL, EVERY, HISTORY, SMALL, SYNCED } from './collections';
import { useDevice, watchDevice } from './deviceStore';
import { connectLinks } from './linkStore';
import { connectBadges } from './listeners/badges';
import { connectCloudSync } from './listeners/cloudSync';
import { connectHealth } from './listeners/health';
import { connectReminders } from './listeners/reminders';
import { connectSessionCues } from './listeners/sessionCues';
import { connectSessionSound } from './listeners/sessionSound';
import { connectUsedTaps } from './listeners/usedTaps';
import { connectWidget } from './listeners/widget';
import { useLaunchSnapshot } from './progressStore';
import { checkpoints, recoverSessions, sessions } from './sessionStore';
import { goal } from './settingsStore';
import { disk, useStorage, type StorageStatus } from './storageStore';
import { restoreQuietly } from './unlockStore';

/** The first screen has the thread to itself for this long, before the history is parsed. */
const FIRST_SCREEN_MS = 100;

let hasStarted = false;

const isBarred = () => ['newerFormat', 'takenOver'].includes(useStorage.getState().status);

function setStatus(status: StorageStatus) {
  if (!isBarred()) useStorage.setState({ status });
}

/** Reads what has not been read: the history at launch, or pages whose read failed. */
export async function readRemaining() {
  const unread = EVERY.filter((collection) => !collection.isWhole());
  await Promise.all(unread.map((collection) => collection.read()));
  useStorage.setState({ readFailed: EVERY.some((collection) => !collection.isWhole()) });
}

/** Reads enough for the first screen. With a snapshot to show, that leaves out the history. */
async function readFirst(): Promise<boolean> {
  const [keys, snapshot] = await Promise.all([
    listKeys().catch(reportAndUse(null)),
    readSnapshot(),
  ]);
  if (!keys) return false;
  useStorage.setState({ hasSetAside: keys.some((key) => key.startsWith(ASIDE_PREFIX)) });
  for (const collection of EVERY) collection.open(keys);
  await Promise.all(SMALL.map((collection) => collection.read()));
  if (!ESSENTIAL.every((collection) => collection.isWhole())) return false;

  if (snapshot?.goalMinutes === goal.get().dailyMinutes) useLaunchSnapshot.setState({ snapshot });
  else await sessions.read();
  return true;
}

/** Loads the data and connects the listeners. It may be called again after 'unreadable'. */
export async function openData() {
  setStatus('loading');
  if (!(await readFirst())) return setStatus('unreadable');
  const leftOpen = checkpoints.all();
  setStatus('ready');
  connectUsedTaps();

  if (!HISTORY.every((collection) => collection.isWhole())) await wait(FIRST_SCREEN_MS);
  await sessions.read();
  if (isBarred()) return;
  connectWidget();
  connectReminders();
  await readRemaining();
  if (isBarred()) return;
  await recoverSessions(leftOpen);
  for (const { use, purge } of SYNCED) {
    const expired = use.getState().tombstones.filter((each) => isExpired(each, Date.now()));
    void purge(expired.map(({ id }) => id));
  }

  connectHealth();
  connectBadges();
  connectCloudSync();
  await restoreQuietly();
}

/** The one place where the stores meet the things that listen to them. */
export async function startApp() {
  if (hasStarted) return;
  hasStarted = true;
  claimStorage(() => {
    disk.freeze();
    useStorage.setState({ status: 'takenOver' });
  });
  watchDevice();
  connectLinks();
  connectSessionCues();
  connectSessionSound();
  // A return to the app is a good time to try again: space may be free, or the phone unlocked.
  useDevice.subscribe(({ inFront }) => {
    const { saveFailed, readFailed, status } = useStorage.getState();
    if (saveFailed) void disk.retry();
    if (inFront && readFailed) void readRemaining();
    if (inFront && status === 'unreadable') void openData();
  });
  await openData();
}
