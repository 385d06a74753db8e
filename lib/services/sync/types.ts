import type { Row } from '@/types/records';

export interface Change {
  table: string;
  /** A record without its device fields, or a tombstone. */
  row: Row;
}

export interface Pulled {
  changes: Change[];
  /** The `since` for the next pull. */
  cursor: string;
  /** The backend did not know `since` (a first pull, or it was reset), and sent all that it has. */
  isEverything: boolean;
}

/** Merges by table and id with `supersedes`, and keeps tombstones for 30 days. */
export interface SyncBackend {
  push(changes: Change[]): Promise<void>;
  pull(since: string | null): Promise<Pulled>;
  /** Forgets everything, for "Delete all data". */
  clear(): Promise<void>;
}
