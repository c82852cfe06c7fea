import { Asset } from 'expo-asset';
import * as Files from 'expo-file-system/legacy';
import { openDatabaseAsync } from 'expo-sqlite';

import type { Database } from '@/services/database/Database';

/** Where expo-sqlite keeps its databases on both platforms, as the URI that file functions need. */
export const DATABASE_FOLDER = `${Files.documentDirectory}SQLite/`;

/**
 * With a connection of its own. On Android a shared one is destroyed as soon as any one of its
 * owners is collected: https://github.com/expo/expo/issues/48999
 */
export function openPhoneDatabase(name: string): Promise<Database> {
  return openDatabaseAsync(name, { useNewConnection: true });
}

/** Null for a missing file. The legacy API hashes on a background queue; the current one blocks JavaScript. */
export async function md5Of(uri: string): Promise<string | null> {
  const info = await Files.getInfoAsync(uri, { md5: true });
  return (info.exists && info.md5) || null;
}

/** A bundled file's URI on disk. Android first unpacks it into the cache. */
export async function fileOf(asset: number): Promise<string> {
  const [{ localUri, uri }] = await Asset.loadAsync(asset);
  return localUri ?? uri;
}

/**
 * Deletes what Android has unpacked of the bundled files with this extension, in this version or an
 * earlier one, since the cache outlives an update. The names are from expo-asset's AssetModule.kt.
 */
export async function deleteUnpacked(extension: string, inUse?: string): Promise<void> {
  for (const name of await Files.readDirectoryAsync(`${Files.cacheDirectory}`)) {
    const isUnpacked = name.startsWith('ExponentAsset-') && name.endsWith(`.${extension}`);
    if (isUnpacked && !inUse?.endsWith(name)) await remove(Files.cacheDirectory + name);
  }
}

export function remove(uri: string): Promise<void> {
  return Files.deleteAsync(uri, { idempotent: true });
}
