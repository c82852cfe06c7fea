import { File } from 'expo-file-system';
import * as Files from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';

const FOLDER = `${Files.cacheDirectory}history-copy/`;

/** How a copy of the history leaves the app and comes back. */
export interface CopyFiles {
  /** Resolves whether or not the user went on to keep the file. */
  offer(name: string, parts: string[]): Promise<void>;
  /** Null if the user chose none. */
  pick(): Promise<Pick<Blob, 'size' | 'text'> | null>;
  /** Deletes whatever the other two left in the app's own storage. */
  erase(): Promise<void>;
}

export const copyFiles: CopyFiles = {
  async offer(name, parts) {
    // The file stays until the next one, since Android's receiver may read it after the sheet closes.
    await copyFiles.erase();
    await Files.makeDirectoryAsync(FOLDER, { intermediates: true });
    // The legacy API writes on a background queue. It is one write, since on iOS an append to a full
    // disk raises an exception that Swift cannot catch.
    await Files.writeAsStringAsync(FOLDER + name, parts.join(''));
    await shareAsync(FOLDER + name, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  },

  async pick() {
    // Of any type, because mail and cloud apps label a CSV in many ways.
    const { result: file } = await File.pickFileAsync();
    // Android lends the user's own file, by a content: URI. iOS hands over a copy, which is the app's to delete.
    if (!file?.uri.startsWith('file:')) return file;
    return {
      size: file.size,
      text: () => file.text().finally(() => file.delete()),
    };
  },

  erase: () => Files.deleteAsync(FOLDER, { idempotent: true }),
};
