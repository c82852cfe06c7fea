import bundledFile from '@generated/townlands.db';
import * as Files from 'expo-file-system/legacy';

import type { Database } from '@/services/database/Database';
import { NO_ROOM } from '@/services/database/dataFailure';
import {
  DATABASE_FOLDER,
  deleteUnpacked,
  fileOf,
  md5Of,
  openPhoneDatabase,
  remove,
} from '@/services/database/phoneFiles';
import { logged } from '@/services/diagnostics/errorLog';
import type { DataManifest } from '@/utils/data/dataVersion';

const PREFIX = 'townlands-';

/**
 * Opens a verified copy of the bundled database. The copy is named by its hash, so an update brings
 * a new one. A missing or bad copy is made afresh; this rejects if that one is bad too.
 */
export async function openBundled(manifest: DataManifest): Promise<Database> {
  const name = `${PREFIX}${manifest.databaseMd5}.db`;
  const copy = DATABASE_FOLDER + name;
  await Files.makeDirectoryAsync(DATABASE_FOLDER, { intermediates: true });
  for (const other of await Files.readDirectoryAsync(DATABASE_FOLDER)) {
    if (other.startsWith(PREFIX) && other !== name) await remove(DATABASE_FOLDER + other);
  }

  try {
    await ensureCopy(copy, manifest.databaseMd5);
  } catch (cause) {
    // Half a copy would keep the room that the history needs.
    await Promise.all([remove(copy), deleteUnpacked('db')]);
    // Each platform words a full disk differently. Android needs room to unpack and then to copy.
    const isFull = (await Files.getFreeDiskStorageAsync()) < 2 * manifest.databaseBytes;
    throw isFull ? new Error(NO_ROOM, { cause }) : cause;
  }
  await deleteUnpacked('db').catch(logged('Deleting spare copies of the data'));

  const db = await openPhoneDatabase(name);
  await db.execAsync('PRAGMA query_only = ON');
  return db;
}

async function ensureCopy(copy: string, md5: string): Promise<void> {
  let found = await md5Of(copy);
  // A first install makes its copy and then, like any other launch, has one more try.
  for (let triesLeft = found === null ? 2 : 1; found !== md5 && triesLeft > 0; triesLeft--) {
    await remove(copy);
    await Files.copyAsync({ from: await fileOf(bundledFile), to: copy });
    found = await md5Of(copy);
  }
  if (found !== md5) throw new Error('The bundled database is damaged');
}
