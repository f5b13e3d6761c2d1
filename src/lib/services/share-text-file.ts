import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type TextFile = { fileName: string; mimeType: string; text: string };

/** Writes the text as UTF-8 to the cache directory and opens the system share sheet. */
export async function shareTextFile({ fileName, mimeType, text }: TextFile): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}
