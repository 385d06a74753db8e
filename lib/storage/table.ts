import type { Row } from '@/types/records';
import { batchesOf } from '@/utils/async';
import { reportAndUse } from '@/utils/failures';

import type { Disk } from './disk';
import { decode, encode, PAGE_CHARACTERS, pageKey, pagesAmong, type RecordFormat } from './format';
import { readKeys } from './keys';

const PAGES_PER_READ = 6;
/** An edit that would grow a shared page past this moves its row out. Android reads 2 MB at most. */
const LARGEST_SHARED_PAGE = 100_000;

export interface TableFormat<T> extends RecordFormat<T> {
  name: string;
}

interface Page<T> {
  number: number;
  rows: Map<string, T>;
  characters: number;
}

const charactersOf = (row: Row) => JSON.stringify(row).length + ',\n'.length;
const allStored = async (writes: Promise<boolean>[]) => (await Promise.all(writes)).every(Boolean);

/**
 * Rows kept in numbered pages, one storage key each. A row stays in its page, so a change to it is
 * a single atomic write. A page that has not been read is never written: new rows go to a later one.
 */
export class Table<T extends Row> {
  private readonly pages = new Map<number, Page<T>>();
  private readonly pageOfRow = new Map<string, Page<T>>();
  private readonly unread: Set<number>;
  private lastPageNumber: number;
  /** Resolves once every change so far is stored. */
  stored = Promise.resolve(true);

  constructor(
    private readonly disk: Disk,
    private readonly format: TableFormat<T>,
    keys: readonly string[],
  ) {
    const numbers = pagesAmong(keys, format.name);
    this.unread = new Set(numbers);
    this.lastPageNumber = numbers.at(-1) ?? -1;
  }

  get isWhole() {
    return this.unread.size === 0;
  }

  get(id: string): T | undefined {
    return this.pageOfRow.get(id)?.rows.get(id);
  }

  rows(): T[] {
    return Array.from(this.pageOfRow, ([id, page]) => page.rows.get(id)!);
  }

  /** Reads the pages not read yet, a few at a time. */
  async read() {
    for await (const batch of batchesOf([...this.unread], PAGES_PER_READ)) {
      if (this.isWhole) return;
      const keys = batch.map((number) => pageKey(this.format.name, number));
      const texts = await readKeys(keys).catch(reportAndUse('hung'));
      // Storage answers in order, so each later batch would hang as long.
      if (texts === 'hung') return;
      batch.forEach((number, index) => {
        const text = texts[index];
        if (text !== undefined && this.unread.has(number)) this.adopt(number, text);
      });
    }
  }

  /** Adds or replaces rows. */
  put(rows: readonly T[]): Promise<boolean> {
    const touched = new Set<Page<T>>();
    const leftBehind: { id: string; page: Page<T> }[] = [];
    for (const row of rows) {
      const oldPage = this.pageOfRow.get(row.id);
      const page = this.place(row, oldPage);
      if (oldPage && oldPage !== page) leftBehind.push({ id: row.id, page: oldPage });
      touched.add(page);
    }

    const stored = this.save(touched);
    // A moved row keeps its old copy until the new one is stored.
    void stored.then((isStored) => {
      if (!isStored) return;
      for (const { id, page } of leftBehind) this.removeCopy(id, page);
    });
    return stored;
  }

  drop(ids: readonly string[]): Promise<boolean> {
    const touched = new Set<Page<T>>();
    for (const id of ids) {
      const page = this.pageOfRow.get(id);
      if (!page) continue;
      page.rows.delete(id);
      this.pageOfRow.delete(id);
      touched.add(page);
    }
    return this.save(touched);
  }

  /** Abandons a read that is under way, for when storage is erased. */
  close() {
    this.unread.clear();
  }

  private adopt(number: number, text: string) {
    const { state, records } = decode(text, this.format);
    if (state === 'newer') return this.disk.refuseNewerFormat();

    const page: Page<T> = { number, rows: new Map(), characters: text.length };
    this.pages.set(number, page);
    this.unread.delete(number);
    if (state === 'damaged') this.disk.setAside(pageKey(this.format.name, number), text);

    for (const row of records) {
      // A row is in two pages if a move was cut short, or it was written while its page was unread.
      const twin = this.get(row.id);
      if (twin && twin.updatedAt >= row.updatedAt) continue;
      if (twin) void this.drop([row.id]);
      page.rows.set(row.id, row);
      this.pageOfRow.set(row.id, page);
    }
    if (state === 'damaged' || page.rows.size < records.length) void this.save([page]);
  }

  /** Puts a row in its own page if it fits there, else in the last page or a new one. */
  private place(row: T, ownPage: Page<T> | undefined): Page<T> {
    const size = charactersOf(row);
    const growth = ownPage ? size - charactersOf(ownPage.rows.get(row.id)!) : size;
    const canStay =
      ownPage &&
      (growth <= 0 ||
        ownPage.rows.size === 1 ||
        ownPage.characters + growth <= LARGEST_SHARED_PAGE);

    const page = canStay ? ownPage : this.pageWithRoomFor(size);
    page.characters += canStay ? growth : size;
    page.rows.set(row.id, row);
    this.pageOfRow.set(row.id, page);
    return page;
  }

  private pageWithRoomFor(size: number): Page<T> {
    const last = this.pages.get(this.lastPageNumber);
    if (last && last.characters + size <= PAGE_CHARACTERS) return last;
    this.lastPageNumber += 1;
    const page = { number: this.lastPageNumber, rows: new Map(), characters: encode([]).length };
    this.pages.set(page.number, page);
    return page;
  }

  private removeCopy(id: string, page: Page<T>) {
    page.rows.delete(id);
    void this.save([page]);
  }

  private save(pages: Iterable<Page<T>>): Promise<boolean> {
    const writes = Array.from(pages, (page) => {
      const text = encode([...page.rows.values()]);
      page.characters = text.length;
      const key = pageKey(this.format.name, page.number);
      return this.disk.write(key, page.rows.size > 0 ? text : null);
    });
    this.stored = allStored([this.stored, ...writes]);
    return allStored(writes);
  }
}
