import { Asset } from 'expo-asset';
import { documentDirectory, getInfoAsync } from 'expo-file-system/legacy';

/** Where expo-sqlite keeps its databases on both platforms, as the URI that file functions need. */
export const DATABASE_FOLDER = `${documentDirectory}SQLite/`;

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
