// How one table goes into a backup, and is merged back.
import * as v from 'valibot';

import { validRecords } from '@/lib/storage/format';
import type { TableFormat } from '@/lib/storage/table';
import type { TABLES } from '@/lib/storage/tables';
import { isPreferred, overtaking, sharedPart, withDeviceFields } from '@/lib/sync/merge';
import type { Row } from '@/types/records';

import type { Collection } from '../collection';

/** What restoring a record does here. 'keeps' is a difference that this device's version wins. */
export type Effect = 'adds' | 'replaces' | 'keeps' | 'none';

/** A backup's valid records, by table. */
export type Backup = Record<string, Row[]>;

export interface BackupTable {
  name: keyof typeof TABLES;
  /** "3 sessions" */
  describe(count: number): string;
  /** The records to back up, without their device fields. */
  records(): Row[];
  /** The records of a file of that format that are valid. */
  valid(candidates: unknown[], version: number): Row[];
  effectOf(record: Row, backup: Backup): Effect;
  /** They show at once, and it resolves when they are stored. */
  restore(records: Row[]): Promise<boolean>;
}

interface Rules<T> {
  describe(count: number): string;
  records?(): Row[];
  /** A record that is missing or newer, and should be left out all the same. */
  isUnwanted?(record: T, backup: Backup): boolean;
  /** The field in which a difference is told to the user, even if nothing changes here. */
  noticed?: keyof T;
  /** Device fields that a restored record does not take over from the one that it replaces. */
  resets?: Partial<T>;
}

/** Only these are copied: a copy of a text or list would have a field for each of its parts. */
const HasId = v.object({ id: v.string() });

export function backupTable<T extends Row>(
  format: TableFormat<T> & Pick<BackupTable, 'name'>,
  collection: Collection<T>,
  { describe, records, isUnwanted, noticed, resets }: Rules<T>,
): BackupTable {
  function wins(record: Row) {
    const local = collection.find(record.id);
    return !local || isPreferred(record, local);
  }

  /** Later than what it replaces, so that sync does not bring a deletion back. */
  function asRestored(record: Row) {
    const local = collection.rowWithId(record.id);
    const row = local ? overtaking(record, local, Date.now()) : record;
    return { ...withDeviceFields(row, collection.find(record.id)), ...resets };
  }

  return {
    name: format.name,
    describe,
    records: records ?? (() => collection.all().map(sharedPart)),

    valid(candidates, version) {
      const rows = candidates.filter((each): each is Row => v.is(HasId, each));
      const onThisDevice = rows.map((row) => withDeviceFields(row, undefined));
      return validRecords(onThisDevice, version, format);
    },

    effectOf(record: T, backup) {
      if (isUnwanted?.(record, backup)) return 'none';
      const local = collection.find(record.id);
      if (!local) return 'adds';
      if (wins(record)) return 'replaces';
      return noticed && record[noticed] !== local[noticed] ? 'keeps' : 'none';
    },

    // Sync may have brought a later version since the user was asked.
    restore: (some) => collection.putIfValid(some.filter(wins).map(asRestored)),
  };
}
