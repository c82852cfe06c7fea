import bundledFile from '@generated/townlands.db';
import * as Files from 'expo-file-system/legacy';

import type { Database } from '@/services/database/Database';
import { DATABASE_FOLDER, fileOf, md5Of, openPhoneDatabase } from '@/services/database/phoneFiles';
import type { DataManifest } from '@/utils/data/dataVersion';

const PREFIX = 'townlands-';

/**
 * Opens a verified copy of the bundled database. The copy is named by its hash, so an update brings
 * a new one. A missing or bad copy is made afresh; this rejects if that one is bad too.
 */
export async function openBundled({ databaseMd5: md5 }: DataManifest): Promise<Database> {
  const name = `${PREFIX}${md5}.db`;
  const copy = DATABASE_FOLDER + name;
  await Files.makeDirectoryAsync(DATABASE_FOLDER, { intermediates: true });
  for (const other of await Files.readDirectoryAsync(DATABASE_FOLDER)) {
    if (other.startsWith(PREFIX) && other !== name) await remove(DATABASE_FOLDER + other);
  }

  let found = await md5Of(copy);
  // A first install makes its copy and then, like any other launch, has one more try.
  for (let triesLeft = found === null ? 2 : 1; found !== md5 && triesLeft > 0; triesLeft--) {
    await remove(copy);
    await Files.copyAsync({ from: await fileOf(bundledFile), to: copy });
    found = await md5Of(copy);
  }
  if (found !== md5) throw new Error('The bundled database is damaged');

  const db = await openPhoneDatabase(name);
  await db.execAsync('PRAGMA query_only = ON');
  return db;
}

function remove(uri: string): Promise<void> {
  return Files.deleteAsync(uri, { idempotent: true });
}
