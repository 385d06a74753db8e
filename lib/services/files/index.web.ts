import { getDocumentAsync } from 'expo-document-picker';

import { FILE_TYPES, type Picked, type TextFile } from './types';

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
export function removeSharedFiles(): void {}

export async function pickFile(largestBytes: number): Promise<Picked> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return 'cancelled';
  return file.size > largestBytes ? 'tooLarge' : new Uint8Array(await file.arrayBuffer());
}
