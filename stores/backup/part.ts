// How one table goes into a backup, and is merged back.
import { validRecords } from '@/lib/storage/format';
import type { TableFormat } from '@/lib/storage/table';
import type { TABLES } from '@/lib/storage/tables';
import { sharedPart, withDeviceFields } from '@/lib/sync/merge';
import { isTombstone, type Row } from '@/types/records';

import { stampAfter, type Collection } from '../collection';

export interface BackupPart {
  name: keyof typeof TABLES;
  /** "3 sessions" */
  describe(count: number): string;
  /** The records to back up, without their device fields. */
  records(): Row[];
  /** The records of a file of that format that are valid. */
  valid(candidates: unknown[], version: number): Row[];
  /** What restoring this record would do. */
  effectOf(record: Row): 'added' | 'updated' | 'none';
  /** Resolves once they are stored. */
  restore(records: Row[]): Promise<boolean>;
}

interface Rules<T> {
  describe(count: number): string;
  records?(): Row[];
  /** A record that is missing or newer, and should be left out all the same. */
  isUnwanted?(record: T): boolean;
  /** The record as this device will hold it. */
  adapt?(record: T): Row;
  beforeRestoring?(rows: Row[]): Promise<unknown>;
}

export function asRestored<T extends Row>(record: T, collection: Collection<T>): Row {
  const local = collection.rowWithId(record.id);
  if (!local || !isTombstone(local)) return withDeviceFields(record, local);
  // Later than the deletion, so that sync does not delete it again.
  return { ...record, updatedAt: stampAfter(local) };
}

export function partFor<T extends Row>(
  format: TableFormat<T> & Pick<BackupPart, 'name'>,
  collection: Collection<T>,
  rules: Rules<T>,
): BackupPart {
  function effectOf(record: T) {
    if (rules.isUnwanted?.(record)) return 'none';
    const local = collection.find(record.id);
    if (!local) return 'added';
    return record.updatedAt > local.updatedAt ? 'updated' : 'none';
  }

  return {
    name: format.name,
    describe: rules.describe,
    records: rules.records ?? (() => collection.all().map(sharedPart)),
    effectOf,

    valid(candidates, version) {
      const onThisDevice = candidates.map((each) => withDeviceFields(each as Row, undefined));
      return validRecords(onThisDevice, version, format);
    },

    async restore(records: T[]) {
      const wanted = records.filter((record) => effectOf(record) !== 'none');
      const rows = wanted.map((record) => rules.adapt?.(record) ?? asRestored(record, collection));
      await rules.beforeRestoring?.(rows);
      return collection.putIfValid(rows);
    },
  };
}
