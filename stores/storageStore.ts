import { create } from 'zustand';

import { createDisk } from '@/lib/storage/disk';

export type StorageStatus = 'loading' | 'ready' | 'unreadable' | 'newerFormat' | 'takenOver';

export const useStorage = create(() => ({
  status: 'loading' as StorageStatus,
  /** A write failed. Its value is still in memory, and queued. */
  saveFailed: false,
  /** Some pages could not be read. They stay as they are, and the rest has loaded. */
  readFailed: false,
  /** Damage was found in this run, and the user has not dismissed the message. */
  damageFound: false,
  hasSetAside: false,
}));

export const disk = createDisk({
  onBacklog: (saveFailed) => useStorage.setState({ saveFailed }),
  onSetAside: () => useStorage.setState({ damageFound: true, hasSetAside: true }),
  onNewerFormat: () => useStorage.setState({ status: 'newerFormat' }),
});

export const dismissDamage = () => useStorage.setState({ damageFound: false });
