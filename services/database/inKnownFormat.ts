import type { Database } from '@/services/database/Database';
import { DATA_FORMAT } from '@/utils/data/dataVersion';

/** Passes on the bundled database, unless it was built for another version of the app. */
export async function inKnownFormat(db: Database): Promise<Database> {
  // The first format had no column to say so.
  const [{ format = 1 }] = await db.getAllAsync<{ format?: number }>(
    'SELECT * FROM DataVersion',
    [],
  );
  if (format === DATA_FORMAT) return db;
  await db.closeAsync();
  throw new Error(`The bundled data is in format ${format}, and this app reads ${DATA_FORMAT}`);
}
