import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { FILE_TYPES, type Picked, type TextFile } from './types';

const sharedFolder = () => Paths.join(Paths.cache, 'exports');

/** Hands a file to the system's share sheet. */
export async function shareFile({ name, type, text }: TextFile): Promise<void> {
  const file = new File(sharedFolder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, FILE_TYPES[type]);
}

/** A shared file outlives the share sheet, because the receiving app may read it later. */
export function removeSharedFiles(): void {
  const folder = new Directory(sharedFolder());
  if (folder.exists) folder.delete();
}

/** Any type may be picked, since a file that was renamed or sent by mail often has another. */
export async function pickFile(largestBytes: number): Promise<Picked> {
  const picked = (await getDocumentAsync()).assets?.[0];
  if (!picked) return 'cancelled';
  // The picker has made a copy in the app's cache.
  const copy = new File(picked.uri);
  try {
    return copy.size > largestBytes ? 'tooLarge' : await copy.bytes();
  } finally {
    copy.delete();
  }
}
