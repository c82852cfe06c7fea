import { expose } from 'comlink';
import initSqlJs, { type Database } from 'sql.js';
import wasmFile from 'sql.js/dist/sql-wasm-browser.wasm';

import type { SqlValue } from '@/services/database/Database';
import { NOT_FETCHED } from '@/services/database/dataFailure';

// A web worker that holds one read-only database in memory. expo-sqlite would pass the whole file
// through the page's thread at each launch, which took longer than anything else there.

const loading = initSqlJs({ locateFile: () => wasmFile });
let db: Database;

const fileWorker = {
  /** Rejects if the file is damaged. The hash is in base 64. */
  async open(file: Blob, sha256?: string): Promise<void> {
    const bytes = new Uint8Array(await file.arrayBuffer());
    if (sha256 && sha256 !== (await sha256Of(bytes))) throw new Error('The file is damaged');
    const sqlite = await loading.catch((error) => {
      throw new Error(`${NOT_FETCHED}: ${error}`);
    });
    db = new sqlite.Database(bytes);
    db.run('PRAGMA query_only = ON; SELECT count(*) FROM sqlite_schema');
  },

  /** False if the browser has no copy. */
  async openSaved(url: string, sha256?: string): Promise<boolean> {
    const saved = await caches.match(url);
    if (saved) await fileWorker.open(await saved.blob(), sha256);
    return saved !== undefined;
  },

  query(sql: string, params: SqlValue[]): unknown[] {
    const [{ columns = [], values = [] } = {}] = db.exec(sql, params);
    return values.map((row) => Object.fromEntries(columns.map((name, i) => [name, row[i]])));
  },
};

async function sha256Of(bytes: BufferSource): Promise<string> {
  return btoa(String.fromCharCode(...new Uint8Array(await crypto.subtle.digest('SHA-256', bytes))));
}

export type FileWorker = typeof fileWorker;
expose(fileWorker);
