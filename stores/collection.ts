import * as v from 'valibot';
import { create } from 'zustand';

import { tombstoneSchema, type Schema } from '@/lib/storage/schemas';
import { Table } from '@/lib/storage/table';
import { editStamp } from '@/lib/sync/merge';
import { isTombstone, type Row, type Tombstone } from '@/types/records';

import { disk } from './storageStore';

type Unstamped<T> = T extends unknown ? Omit<T, 'updatedAt'> : never;

/**
 * A zustand store that writes through to a table. A change shows at once; the promise it returns
 * says whether it was also stored. One that was not stays queued on the disk.
 */
export function createCollection<T extends Row>(name: string, recordSchema: Schema<T>) {
  const schema: Schema<T | Tombstone> = v.lazy((row) =>
    row instanceof Object && 'deleted' in row ? tombstoneSchema : recordSchema,
  );
  const use = create(() => ({
    records: [] as T[],
    tombstones: [] as Tombstone[],
    loaded: false,
    isWhole: false,
  }));
  let table = new Table(disk, name, schema, []);

  function publish(loaded = use.getState().loaded) {
    const rows = table.rows();
    const records = rows.filter((row): row is T => !isTombstone(row));
    use.setState({ records, tombstones: rows.filter(isTombstone), loaded, isWhole: table.isWhole });
  }

  function published(stored: Promise<boolean>) {
    publish();
    return stored;
  }

  const put = (rows: readonly (T | Tombstone)[]) => published(table.put(rows));
  const stamp = (id: string) => editStamp(table.get(id), Date.now());

  function find(id: string): T | undefined {
    const row = table.get(id);
    return row && !isTombstone(row) ? row : undefined;
  }

  async function amend(row: T | Tombstone | undefined, changes: object) {
    return row ? put([{ ...row, ...changes }]) : false;
  }

  return {
    name,
    use,
    all: () => use.getState().records,
    find,
    /** The record or its tombstone. */
    rowWithId: (id: string): Row | undefined => table.get(id),
    isWhole: () => table.isWhole,

    /** Starts afresh on the keys now in storage. */
    open(keys: readonly string[]) {
      table.close();
      table = new Table(disk, name, schema, keys);
      publish(table.isWhole);
    },

    async read() {
      await table.read();
      publish(true);
    },

    /** Adds or replaces a record as the user's edit. */
    save: (record: Unstamped<T> & Pick<Row, 'id'>) =>
      put([{ ...record, updatedAt: stamp(record.id) } as unknown as T]),

    edit: (id: string, changes: Partial<T>) =>
      amend(find(id), { ...changes, updatedAt: stamp(id) }),

    /** Sets fields that describe this device. That is no edit, so `updatedAt` stays. */
    annotate: (id: string, changes: Partial<T>) => amend(table.get(id), changes),

    async remove(id: string) {
      const record = find(id);
      if (!record) return true;
      const { healthSampleId } = record as Partial<Tombstone>;
      return put([{ id, deleted: true, updatedAt: stamp(id), healthSampleId }]);
    },

    /** Stores rows from elsewhere with the stamps they have. Rows that are not valid are left out. */
    accept(rows: readonly Row[]) {
      const results = rows.map((row) => v.safeParse(schema, row));
      return put(results.flatMap((result) => (result.success ? [result.output] : [])));
    },

    /** Removes rows and leaves no tombstone. */
    async purge(ids: readonly string[]) {
      return ids.length === 0 || published(table.drop(ids));
    },
  };
}

/** A collection of one record, which has a default until it is first changed. */
export function createSingleton<T extends Row>(name: string, schema: Schema<T>, initial: T) {
  const collection = createCollection(name, schema);
  const get = () => collection.find(initial.id) ?? initial;
  return {
    collection,
    get,
    useValue: <Value>(select: (record: T) => Value) =>
      collection.use(({ records }) => select(records[0] ?? initial)),
    change: (changes: Partial<T>) =>
      collection.save({ ...get(), ...changes } as unknown as Unstamped<T> & Pick<Row, 'id'>),
  };
}
