import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { TextFile } from '@/shared/dependencies';

/** The file stays in the cache directory: on Android, the receiving app reads it after this resolves. */
export async function shareFile({ name, content, mimeType, uti }: TextFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: name });
}
