import { create } from 'zustand';

import { Disk } from '@/lib/storage/disk';

export type StorageStatus =
  'loading' | 'ready' | 'unreadable' | 'erasing' | 'eraseFailed' | 'newerFormat' | 'takenOver';

export const useStorage = create(() => ({
  status: 'loading' as StorageStatus,
  /** A write failed or is overdue. Its value is still in memory, and queued. */
  saveFailed: false,
  /** Some pages could not be read. They stay as they are, and the rest has loaded. */
  readFailed: false,
  /** Damage was found in this run, and the user has not dismissed the message. */
  damageFound: false,
  hasSetAside: false,
}));

export const disk = new Disk({
  onBacklog(saveFailed) {
    if (saveFailed !== useStorage.getState().saveFailed) useStorage.setState({ saveFailed });
  },
  onSetAside: () => useStorage.setState({ damageFound: true, hasSetAside: true }),
  onNewerFormat: () => useStorage.setState({ status: 'newerFormat' }),
});

/** Whether this run must leave the data alone from now on. */
export const isBarred = () => ['newerFormat', 'takenOver'].includes(useStorage.getState().status);

export function setStatus(status: StorageStatus) {
  if (isBarred()) return;
  useStorage.setState({ status });
  // That screen has its own message, and its retry starts afresh.
  if (status === 'unreadable') useStorage.setState({ readFailed: false });
}

export const retrySaving = () => disk.retry();
export const dismissDamage = () => useStorage.setState({ damageFound: false });
