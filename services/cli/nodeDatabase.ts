import path from 'node:path';

import Sqlite from 'better-sqlite3';

import type { Database, SqlValue } from '@/services/database/Database';
import { DATA_FILES } from '@/utils/data/dataVersion';

/** The app's database interface in Node, for commands, tests and benchmarks. */
export function openNodeDatabase(file: string, options?: Sqlite.Options): Database {
  const db = new Sqlite(file, options);
  return {
    getAllAsync: async <Row>(sql: string, params: SqlValue[]) =>
      db.prepare(sql).all(params) as Row[],
    runAsync: async (sql, params) => db.prepare(sql).run(params),
    execAsync: async (sql) => void db.exec(sql),
    closeAsync: async () => void db.close(),
  };
}

export function openDataFolder(folder: string): Database {
  return openNodeDatabase(path.join(folder, DATA_FILES.database), { readonly: true });
}
