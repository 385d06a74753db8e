export const newFiles = () => ({
  files: new Map(),
  shared: [],
  /** What the user picks, as text or bytes. Null cancels. */
  pickedFile: null,
});

export const sharing = () => ({
  shareAsync: async (uri) => void phone.shared.push(phone.files.get(uri)),
});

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
