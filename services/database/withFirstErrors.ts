import type { SQLiteDatabase } from 'expo-sqlite';

import type { Database, SqlValue } from '@/services/database/Database';

/**
 * For the web only. There, expo-sqlite replaces a failed statement's error with "Error finalizing
 * statement" (finalize in its web/worker.ts), which would hide a corrupt database or a full disk.
 */
export function withFirstErrors(db: SQLiteDatabase): Database {
  async function getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]> {
    const statement = await db.prepareAsync(sql);
    try {
      return await (await statement.executeAsync<Row>(params)).getAllAsync();
    } finally {
      // Finalizing fails only by repeating the statement's own failure, and nothing need wait for it.
      statement.finalizeAsync().catch(() => undefined);
    }
  }
  return {
    getAllAsync,
    runAsync: getAllAsync,
    execAsync: (sql) => db.execAsync(sql),
    closeAsync: () => db.closeAsync(),
  };
}
