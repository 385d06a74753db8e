import type { Row } from '@/types/records';
import { wait } from '@/utils/async';

import { readKeys, type Disk } from './disk';
import { decode, encode, PAGE_CHARACTERS, pageKey, pagesAmong } from './format';
import type { Schema } from './schemas';

const PAGES_PER_READ = 6;

/**
 * Rows kept in numbered pages, one storage key each. A row stays in the page it was first written
 * to, so every change to it is a single atomic write. A page that has not been read is never
 * written: new rows go to a later page.
 */
export class Table<T extends Row> {
  private readonly pages = new Map<number, Map<string, T>>();
  private readonly pageOfRow = new Map<string, number>();
  private readonly unread: Set<number>;
  private lastPage: number;
  /** The characters in the last page, while it may take more rows. */
  private lastPageSize = Infinity;

  constructor(
    private readonly disk: Disk,
    private readonly name: string,
    private readonly schema: Schema<T>,
    keys: readonly string[],
  ) {
    const stored = pagesAmong(keys, name);
    this.unread = new Set(stored);
    this.lastPage = stored.at(-1) ?? -1;
  }

  get isWhole() {
    return this.unread.size === 0;
  }

  get(id: string): T | undefined {
    return this.pages.get(this.pageOfRow.get(id) ?? -1)?.get(id);
  }

  rows(): T[] {
    return [...this.pages.values()].flatMap((page) => [...page.values()]);
  }

  /** Reads the pages not read yet, a few at a time, leaving the thread free in between. */
  async read() {
    const waiting = [...this.unread];
    while (waiting.length > 0) {
      const batch = waiting.splice(0, PAGES_PER_READ);
      const texts = await readKeys(batch.map((page) => pageKey(this.name, page)));
      batch.forEach((page, index) => {
        const text = texts[index];
        if (text !== undefined && this.unread.has(page)) this.adopt(page, text);
      });
      if (waiting.length > 0) await wait(0);
    }
  }

  /** Adds or replaces rows, and resolves to whether they were all stored. */
  put(rows: readonly T[]): Promise<boolean> {
    const touched = new Set<number>();
    for (const row of rows) {
      const page = this.pageOfRow.get(row.id) ?? this.pageWithRoomFor(row);
      this.pages.get(page)?.set(row.id, row);
      this.pageOfRow.set(row.id, page);
      touched.add(page);
    }
    return this.save(touched);
  }

  drop(ids: readonly string[]): Promise<boolean> {
    const touched = new Set<number>();
    for (const id of ids) {
      const page = this.pageOfRow.get(id);
      if (page === undefined) continue;
      this.pages.get(page)?.delete(id);
      this.pageOfRow.delete(id);
      touched.add(page);
    }
    return this.save(touched);
  }

  /** Abandons a read that is under way, for when storage has been erased. */
  close() {
    this.unread.clear();
  }

  private adopt(page: number, text: string) {
    const { state, records } = decode(text, this.schema);
    if (state === 'newer') return this.disk.refuseNewerFormat();

    const touched = new Set<number>();
    if (state === 'damaged') {
      this.disk.setAside(pageKey(this.name, page), text);
      touched.add(page);
    }
    const rows = new Map<string, T>();
    this.pages.set(page, rows);
    this.unread.delete(page);
    if (page === this.lastPage) this.lastPageSize = text.length;

    for (const row of records) {
      // A row is in two pages if it was written again while its first page could not be read.
      const twin = this.get(row.id);
      if (twin && twin.updatedAt >= row.updatedAt) {
        touched.add(page);
        continue;
      }
      if (twin) void this.drop([row.id]);
      rows.set(row.id, row);
      this.pageOfRow.set(row.id, page);
    }
    void this.save(touched);
  }

  private pageWithRoomFor(row: T): number {
    const size = JSON.stringify(row).length + 2;
    if (this.lastPageSize + size > PAGE_CHARACTERS) {
      this.lastPage += 1;
      this.lastPageSize = encode([]).length;
      this.pages.set(this.lastPage, new Map());
    }
    this.lastPageSize += size;
    return this.lastPage;
  }

  private async save(touched: Set<number>): Promise<boolean> {
    const writes = [...touched].map((page) => {
      const rows = [...(this.pages.get(page)?.values() ?? [])];
      const text = rows.length > 0 ? encode(rows) : null;
      if (page === this.lastPage) this.lastPageSize = text?.length ?? 0;
      return this.disk.write(pageKey(this.name, page), text);
    });
    return (await Promise.all(writes)).every(Boolean);
  }
}
