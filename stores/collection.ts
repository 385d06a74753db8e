import * as v from 'valibot';
import { createStore, useStore, type StoreApi } from 'zustand';

import { FORMAT_VERSION, validRecords } from '@/lib/storage/format';
import { Table, type TableFormat } from '@/lib/storage/table';
import { edited } from '@/lib/sync/merge';
import { NEVER_EDITED } from '@/types/fields';
import { isTombstone, tombstoneSchema, type Row, type Tombstone } from '@/types/records';

import { disk, useStorage } from './storageStore';

/** 'partial' has been read, but some of its pages could not be. */
export type ReadStatus = 'loading' | 'partial' | 'whole';

interface State<T> {
  records: T[];
  tombstones: Tombstone[];
  status: ReadStatus;
}

export type Collection<T extends Row> = ReturnType<typeof createCollection<T>>;

const looksDeleted = (row: unknown) => row instanceof Object && 'deleted' in row;

/**
 * A store that writes through to a table. A change shows at once. Its promise resolves to true
 * once it is stored, which may take a retry, or to false if the data is erased first.
 *
 * `save` and `remove` are the user's edits: they stamp the row, and so win a merge.
 * `put` and `drop` change rows without a trace: device fields, rows from elsewhere, clearing up.
 */
export function createCollection<T extends Row>(recordFormat: TableFormat<T>) {
  const schema = v.lazy((row) => (looksDeleted(row) ? tombstoneSchema : recordFormat.schema));
  const format: TableFormat<T | Tombstone> = { ...recordFormat, schema };
  const store = createStore<State<T>>(() => ({ records: [], tombstones: [], status: 'loading' }));
  let table = new Table(disk, format, []);

  function publish(status = store.getState().status) {
    const rows = table.rows();
    const records = rows.filter((row): row is T => !isTombstone(row));
    store.setState({ records, tombstones: rows.filter(isTombstone), status });
  }

  function put(rows: readonly (T | Tombstone)[]): Promise<boolean> {
    const stored = table.put(rows);
    if (rows.length > 0) publish();
    return stored;
  }

  function find(id: string): T | undefined {
    const row = table.get(id);
    return row && !isTombstone(row) ? row : undefined;
  }

  return {
    name: format.name,
    store,
    subscribe: store.subscribe,
    all: () => store.getState().records,
    tombstones: () => store.getState().tombstones,
    find,
    /** The record or its tombstone. */
    rowWithId: (id: string): Row | undefined => table.get(id),
    isWhole: () => store.getState().status === 'whole',
    /** Resolves once every change so far is stored. */
    whenStored: () => table.stored,

    /** Starts afresh on the keys now in storage. */
    open(keys: readonly string[]) {
      table.close();
      table = new Table(disk, format, keys);
      publish(table.isWhole ? 'whole' : 'loading');
    },

    async read() {
      // With nothing left to read, publishing would only make the screens render again.
      if (store.getState().status === 'whole') return;
      await table.read();
      publish(table.isWhole ? 'whole' : 'partial');
      if (!table.isWhole) useStorage.setState({ readFailed: true });
    },

    save: (record: T) => put([edited(record, table.get(record.id), Date.now())]),

    /** `kept` is what the tombstone must still know. */
    async remove(id: string, kept: Partial<Tombstone> = {}) {
      const record = find(id);
      if (!record) return true;
      const { updatedAt } = edited(record, undefined, Date.now());
      return put([{ id, deleted: true, updatedAt, ...kept }]);
    },

    put,

    /** As `put`, for rows from outside the app. Those that are not valid are left out. */
    putIfValid: (rows: Row[]) => put(validRecords(rows, FORMAT_VERSION, format)),

    drop(ids: readonly string[]) {
      const stored = table.drop(ids);
      if (ids.length > 0) publish();
      return stored;
    },
  };
}

/** A collection of one record, which has its schema's defaults until it is first changed. */
export function createSingleton<T extends Row>(format: TableFormat<T>) {
  const collection = createCollection(format);
  const defaults = v.parse(format.schema, { id: format.name, updatedAt: NEVER_EDITED });
  const valueIn = ({ records }: State<T>) =>
    records.find(({ id }) => id === defaults.id) ?? defaults;
  return { ...collection, defaults, valueIn, get: () => valueIn(collection.store.getState()) };
}

/** The hook by which screens read a collection. */
export function hookFor<T>({ store }: { store: StoreApi<State<T>> }) {
  return function useCollection<Value>(select: (state: State<T>) => Value): Value {
    return useStore(store, select);
  };
}
