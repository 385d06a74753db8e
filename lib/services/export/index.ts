import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const exportFolder = () => Paths.join(Paths.cache, 'exports');

/** Hands a text file to the system's share sheet. */
export async function exportText(fileName: string, text: string): Promise<void> {
  const file = new File(exportFolder(), fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/plain', UTI: 'public.utf8-plain-text' });
}

/** An exported file outlives the share sheet, because the receiving app may read it later. */
export function removeExports(): void {
  const folder = new Directory(exportFolder());
  if (folder.exists) folder.delete();
}
