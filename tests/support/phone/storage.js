import { isIos, never } from './state';

export const newStorage = () => ({
  disk: new Map(),
  writes: [],
  /** Asked before each write and read; it may throw, or return 'die'. */
  beforeWrite: () => {},
  beforeRead: () => {},
});

/**
 * AsyncStorage. Each key's write is atomic: a transaction on Android, a file swap on iOS. The
 * hooks may throw, return 'die', or return a promise, which the call then waits for.
 */
export function asyncStorage() {
  const { run, disk } = phone;
  const own = phone;
  const isDead = () => own !== phone || run !== phone.run;

  async function change(key, text) {
    if (isDead()) return never();
    const verdict = phone.beforeWrite(key, text);
    if (verdict === 'die') phone.run += 1;
    if (verdict instanceof Promise) await verdict;
    if (isDead()) return never();
    if (text === null) disk.delete(key);
    else disk.set(key, text);
    phone.writes.push({ key, text });
  }

  async function read(key, value) {
    if (isDead()) return never();
    await phone.beforeRead(key);
    if (!isIos() && Buffer.byteLength(disk.get(key) ?? '') > 2_000_000) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return isDead() ? never() : value();
  }

  return {
    getAllKeys: () => read('*', () => [...disk.keys()]),
    getItem: (key) => read(key, () => disk.get(key) ?? null),
    setItem: change,
    removeItem: (key) => change(key, null),
    // iOS removes one file after another (RNCAsyncStorage.mm).
    async multiRemove(keys) {
      for (const key of keys) await change(key, null);
    },
  };
}
