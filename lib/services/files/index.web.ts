import { getDocumentAsync } from 'expo-document-picker';

import { FILE_TYPES, type PickedFile, type TextFile } from './types';

/** Downloads a file. */
export async function shareFile({ name, type, text }: TextFile): Promise<void> {
  const blob = new Blob([text], { type: `${FILE_TYPES[type].mimeType};charset=utf-8` });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Downloads are the user's own files; the app keeps no copy. */
export function removeSharedFiles(_leastAgeMs = 0): void {}

export async function pickFile(): Promise<PickedFile | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return null;
  return {
    bytesUpTo: async (largestBytes) =>
      file.size > largestBytes ? null : new Uint8Array(await file.arrayBuffer()),
  };
}
