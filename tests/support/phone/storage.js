import { isIos, never } from './state';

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

/** The picker copies the file that the user chose into the app's cache. */
export const documentPicker = () => ({
  async getDocumentAsync() {
    if (phone.pickedFile === null) return { canceled: true, assets: null };
    const uri = 'file:///cache/DocumentPicker/copy';
    phone.files.set(uri, phone.pickedFile);
    return { canceled: false, assets: [{ uri }] };
  },
});

export function fileSystem() {
  class File {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    create({ overwrite }) {
      if (phone.files.has(this.uri) && !overwrite) throw new Error('File already exists');
      phone.files.set(this.uri, '');
    }
    write(text) {
      phone.files.set(this.uri, text);
    }
    get size() {
      return Buffer.byteLength(phone.files.get(this.uri));
    }
    async bytes() {
      return new Uint8Array(Buffer.from(phone.files.get(this.uri)));
    }
    delete() {
      if (!phone.files.delete(this.uri)) throw new Error('File does not exist');
    }
  }
  class Directory extends File {
    get paths() {
      return [...phone.files.keys()].filter((path) => path.startsWith(this.uri));
    }
    get exists() {
      return this.paths.length > 0;
    }
    delete() {
      if (!this.exists) throw new Error('Directory does not exist');
      this.paths.forEach((path) => phone.files.delete(path));
    }
  }
  return {
    File,
    Directory,
    Paths: { cache: 'file:///cache', join: (...parts) => parts.join('/') },
  };
}
