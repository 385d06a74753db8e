import { createQueue, TimeoutError, withinMs } from '@/utils/async';
import { reportFailure } from '@/utils/failures';

import { ASIDE_PREFIX } from './format';
import { eraseKeys, putKey, WRITE_PATIENCE_MS } from './keys';

interface DiskEvents {
  /** Whether any write is waiting for a retry. */
  onBacklog(hasBacklog: boolean): void;
  onSetAside(): void;
  onNewerFormat(): void;
}

/** A key's latest text, until it is stored. */
interface Unsaved {
  text: string | null;
  /** 'overdue' is under way and has not answered in time. Only a retry sends it again. */
  state: 'new' | 'failed' | 'overdue';
  /** Who waits for this text, or for an earlier one that it replaced. */
  waiting: ((isStored: boolean) => void)[];
}

/** Writes one key at a time, in order, and keeps each key's latest text until it is stored. */
export class Disk {
  private readonly unsaved = new Map<string, Unsaved>();
  /** For a key whose write was ever overdue, what it should hold, in case that write lands late. */
  private readonly shouldHold = new Map<string, string | null>();
  /** For a damaged key, the copy that must be stored before the key may be overwritten. */
  private readonly copyFirst = new Map<string, string>();
  private readonly inTurn = createQueue();
  private isFlushQueued = false;
  private isErasing = false;
  private isFrozen = false;

  constructor(private readonly events: DiskEvents) {}

  /** Resolves to true once it is stored, after however many retries, or to false if it never will be. */
  write(key: string, text: string | null): Promise<boolean> {
    if (this.isErasing || this.isFrozen) return Promise.resolve(false);
    if (this.shouldHold.has(key)) this.shouldHold.set(key, text);
    return new Promise((resolve) => {
      const waiting = [...(this.unsaved.get(key)?.waiting ?? []), resolve];
      this.unsaved.set(key, { text, state: 'new', waiting });
      this.queueFlush();
    });
  }

  retry() {
    for (const entry of this.unsaved.values()) entry.state = 'failed';
    this.queueFlush();
  }

  /** Keeps a copy of a value that could not be read whole. */
  setAside(key: string, text: string) {
    const copyKey = `${ASIDE_PREFIX}${key}:${Date.now()}`;
    this.copyFirst.set(key, copyKey);
    void this.write(copyKey, text);
    this.events.onSetAside();
  }

  /** Stops all writing for the rest of this run. */
  freeze() {
    this.isFrozen = true;
    this.abandonUnsaved();
  }

  refuseNewerFormat() {
    this.freeze();
    this.events.onNewerFormat();
  }

  /** Removes every key. No write is taken from now until it has succeeded. */
  async erase() {
    this.isErasing = true;
    this.abandonUnsaved();
    await this.inTurn(eraseKeys);
    for (const key of this.shouldHold.keys()) this.shouldHold.set(key, null);
    this.isErasing = false;
  }

  private abandonUnsaved() {
    for (const [key, entry] of this.unsaved) this.settle(key, entry, false);
  }

  private settle(key: string, entry: Unsaved, isStored: boolean) {
    if (this.unsaved.get(key) === entry) this.unsaved.delete(key);
    for (const resolve of entry.waiting) resolve(isStored);
    if (entry.state !== 'new' || this.unsaved.size === 0) this.tellBacklog();
  }

  private tellBacklog() {
    this.events.onBacklog([...this.unsaved.values()].some(({ state }) => state !== 'new'));
  }

  private queueFlush() {
    if (this.isFlushQueued) return;
    this.isFlushQueued = true;
    void this.inTurn(async () => {
      this.isFlushQueued = false;
      for (const key of [...this.unsaved.keys()]) await this.tryToStore(key);
    });
  }

  private async tryToStore(key: string) {
    const entry = this.unsaved.get(key);
    const copyKey = this.copyFirst.get(key);
    const awaitsCopy = copyKey !== undefined && this.unsaved.has(copyKey);
    if (!entry || entry.state === 'overdue' || awaitsCopy) return;

    const writing = putKey(key, entry.text);
    try {
      await withinMs(WRITE_PATIENCE_MS, writing);
      this.settle(key, entry, true);
    } catch (error) {
      reportFailure(error);
      entry.state = error instanceof TimeoutError ? 'overdue' : 'failed';
      if (entry.state === 'overdue') this.watchOverdue(key, entry, writing);
      this.events.onBacklog(this.unsaved.has(key));
    }
  }

  private watchOverdue(key: string, entry: Unsaved, writing: Promise<void>) {
    this.shouldHold.set(key, (this.unsaved.get(key) ?? entry).text);
    writing.then(() => {
      const latest = this.shouldHold.get(key) ?? null;
      if (latest !== entry.text) void this.write(key, latest);
      else this.settle(key, entry, true);
      this.queueFlush();
    }, reportFailure);
  }
}
