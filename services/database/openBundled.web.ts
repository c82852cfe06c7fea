import bundledFile from '@generated/townlands.db';

import type { Database } from '@/services/database/Database';
import { dataFailureOf, INSECURE } from '@/services/database/dataFailure';
import { openWebFile } from '@/services/database/openWebFile';
import { sqliteReady } from '@/services/database/sqliteReady';
import { keepOffline, reportDownload } from '@/services/offline/offlineCopy';
import type { DataManifest } from '@/utils/data/dataVersion';

/** Opens the bundled database, checked against its hash. */
export async function openBundled(manifest: DataManifest): Promise<Database> {
  if (!isSecureContext) throw new Error(INSECURE);
  const [db] = await Promise.all([
    openWebFile(bundledFile, {
      sha256: manifest.databaseSha256,
      onProgress: (bytes) => reportDownload(bytes / manifest.databaseBytes),
    }),
    // A second tab would have none of the user's settings. Storage's other failures are the history's to tell.
    sqliteReady().catch((error) => {
      if (['inUse', 'notFetched'].includes(dataFailureOf(error))) throw error;
    }),
  ]);
  // Only now, so that the map's files take none of the connection from the first name.
  keepOffline();
  return db;
}
