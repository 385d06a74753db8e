import { isExpired } from '@/lib/sync/merge';

import { SYNCED_COLLECTIONS } from './collectionGroups';
import { dropOldDrafts } from './journalStore';

function dropExpiredTombstones() {
  for (const collection of SYNCED_COLLECTIONS) {
    const expired = collection.tombstones().filter((each) => isExpired(each, Date.now()));
    void collection.drop(expired.map(({ id }) => id));
  }
}

/** Clears away what is no longer needed, once at each launch, when everything has been read. */
export function tidyUp() {
  void dropOldDrafts();
  dropExpiredTombstones();
}
