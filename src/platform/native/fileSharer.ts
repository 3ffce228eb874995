import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharer } from '../device';

const UNSAFE_FILE_NAME_CHARACTERS = /[\\/:*?"<>|%#\s]+/g;

/**
 * `shareAsync` can resolve before the receiving app has read the file, so an export is deleted at the
 * next export or the next launch.
 */
export function createFileSharer(): FileSharer {
  const exportDirectory = new Directory(Paths.cache, 'exports');

  async function deleteExports(): Promise<void> {
    if (exportDirectory.exists) {
      exportDirectory.delete();
    }
  }

  // A failure must not prevent the launch. The next export tries again and reports it.
  deleteExports().catch(() => undefined);

  return {
    async shareCsv(fileName, content) {
      await deleteExports();
      exportDirectory.create();
      const file = new File(exportDirectory, fileName.replace(UNSAFE_FILE_NAME_CHARACTERS, '-'));
      file.create();
      file.write(content);
      await shareAsync(file.uri, { mimeType: 'text/csv' });
    },
  };
}
