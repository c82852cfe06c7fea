import bundledFile from '@generated/townlands.db';
import { Asset } from 'expo-asset';
import { deserializeDatabaseAsync } from 'expo-sqlite';

import type { Database } from '@/services/database/Database';
import { sqliteReady } from '@/services/database/sqliteReady';
import type { DataManifest } from '@/utils/data/dataVersion';

/** Opens the bundled database in memory. A bad download is fetched again once, past the cache. */
export async function openBundled({ databaseSha256 }: DataManifest): Promise<Database> {
  const { uri } = Asset.fromModule(bundledFile);
  // The browser checks the hash itself, off the JavaScript thread. It has SHA-256 and not MD5.
  const load = async (cache: RequestCache): Promise<ArrayBuffer> =>
    (await fetch(uri, { cache, integrity: `sha256-${databaseSha256}` })).arrayBuffer();
  const [bytes] = await Promise.all([load('default').catch(() => load('reload')), sqliteReady()]);

  const db = await deserializeDatabaseAsync(new Uint8Array(bytes));
  await db.execAsync('PRAGMA query_only = ON');
  return db;
}
