import type { Database } from '@/services/database/Database';
import { logged } from '@/services/diagnostics/errorLog';

/** All of `work` is stored, or none. The caller must have the connection to itself. */
export async function inTransaction<T>(db: Database, work: () => Promise<T>): Promise<T> {
  await db.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await db.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After some failures, such as a full disk, SQLite has rolled back already.
    await db.execAsync('ROLLBACK').catch(logged('Rolling back'));
    throw error;
  }
}
