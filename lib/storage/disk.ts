import AsyncStorage from '@react-native-async-storage/async-storage';

import { createQueue } from '@/utils/async';
import { reportAndUse, reportFailure } from '@/utils/failures';

import { ASIDE_PREFIX, isOurKey } from './format';

interface DiskEvents {
  /** Whether any write is waiting for a retry. */
  onBacklog(hasBacklog: boolean): void;
  onSetAside(): void;
  onNewerFormat(): void;
}

export type Disk = ReturnType<typeof createDisk>;

export const listKeys = async () => (await AsyncStorage.getAllKeys()).filter(isOurKey);

/** Each key's text, or undefined where its read failed: one bad key does not hide the others. */
export const readKeys = (keys: readonly string[]) =>
  Promise.all(
    keys.map((key) =>
      AsyncStorage.getItem(key).then((text) => text ?? '', reportAndUse(undefined)),
    ),
  );

export const putKey = (key: string, text: string | null) =>
  text === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, text);

/** Writes one at a time, in order, and keeps each key's latest text until it is stored. */
export function createDisk(events: DiskEvents) {
  const unsaved = new Map<string, string | null>();
  /** For a damaged key, the copy that must be stored before the key may be overwritten. */
  const copyFirst = new Map<string, string>();
  const inTurn = createQueue();
  let frozen = false;

  /** Tries everything unsaved once, and returns the keys that it could not store. */
  async function flush(): Promise<Set<string>> {
    const failed = new Set<string>();
    for (const [key, text] of [...unsaved]) {
      const awaitsCopy = unsaved.has(copyFirst.get(key) ?? '');
      if (frozen || awaitsCopy) {
        failed.add(key);
        continue;
      }
      try {
        await putKey(key, text);
        if (unsaved.get(key) === text) unsaved.delete(key);
      } catch (error) {
        reportFailure(error);
        failed.add(key);
      }
    }
    events.onBacklog(failed.size > 0);
    return failed;
  }

  /** Resolves to whether it was stored. If not, it stays queued for the next write or retry. */
  async function write(key: string, text: string | null): Promise<boolean> {
    unsaved.set(key, text);
    return !(await inTurn(flush)).has(key);
  }

  return {
    write,
    retry: () => inTurn(flush),

    /** Keeps a copy of a value that could not be read whole. */
    setAside(key: string, text: string) {
      const copyKey = `${ASIDE_PREFIX}${key}:${Date.now()}`;
      copyFirst.set(key, copyKey);
      void write(copyKey, text);
      events.onSetAside();
    },

    /** Stops all writing for the rest of this run. */
    freeze() {
      frozen = true;
    },

    refuseNewerFormat() {
      frozen = true;
      events.onNewerFormat();
    },

    /** Removes every key. `onErased` runs before any later write can bring one back. */
    erase: (onErased: () => void) =>
      inTurn(async () => {
        const keys = await listKeys();
        if (keys.length > 0) await AsyncStorage.multiRemove(keys);
        unsaved.clear();
        events.onBacklog(false);
        onErased();
      }),
  };
}
