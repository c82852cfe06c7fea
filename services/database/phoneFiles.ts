import { Asset } from 'expo-asset';
import { documentDirectory, getInfoAsync } from 'expo-file-system/legacy';
import { openDatabaseAsync } from 'expo-sqlite';

import type { Database } from '@/services/database/Database';

/** Where expo-sqlite keeps its databases on both platforms, as the URI that file functions need. */
export const DATABASE_FOLDER = `${documentDirectory}SQLite/`;

/**
 * With a connection of its own. On Android a shared one is destroyed as soon as any one of its
 * owners is collected: https://github.com/expo/expo/issues/48999
 */
export function openPhoneDatabase(name: string): Promise<Database> {
  return openDatabaseAsync(name, { useNewConnection: true });
}

/** Null for a missing file. The legacy API hashes on a background queue; the current one blocks JavaScript. */
export async function md5Of(uri: string): Promise<string | null> {
  const info = await getInfoAsync(uri, { md5: true });
  return (info.exists && info.md5) || null;
}

/** A bundled file's URI on disk. Android first unpacks it into the cache. */
export async function fileOf(asset: number): Promise<string> {
  const [{ localUri, uri }] = await Asset.loadAsync(asset);
  return localUri ?? uri;
}
