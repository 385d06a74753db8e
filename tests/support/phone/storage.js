import { never } from './state';

/** AsyncStorage, where each call is atomic: a transaction on Android, a file swap on iOS. */
export function asyncStorage() {
  const { run, disk } = phone;
  const own = phone;
  const isDead = () => own !== phone || run !== phone.run;

  async function change(key, text, apply) {
    if (isDead()) return never();
    if (phone.beforeWrite(key, text) === 'die') {
      phone.run += 1;
      return never();
    }
    apply();
    phone.writes.push({ key, text });
  }

  async function read(key, value) {
    if (isDead()) return never();
    await phone.beforeRead(key);
    return value();
  }

  return {
    getAllKeys: () => read('*', () => [...disk.keys()]),
    getItem: (key) => read(key, () => disk.get(key) ?? null),
    setItem: (key, text) => change(key, text, () => disk.set(key, text)),
    removeItem: (key) => change(key, null, () => disk.delete(key)),
    multiRemove: (keys) => change('*', null, () => keys.forEach((key) => disk.delete(key))),
  };
}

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
