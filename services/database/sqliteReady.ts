import { openDatabaseAsync } from 'expo-sqlite';

import { NOT_FETCHED } from '@/services/database/dataFailure';
import { logged } from '@/services/diagnostics/errorLog';

/** As in expo-sqlite's web/wa-sqlite/AccessHandlePoolVFS.js and web/worker.ts. */
const POOL = { folder: 'expo-sqlite', size: 6 };
const LONGEST_START_MS = 60_000;

let ready: Promise<void> | undefined;

/**
 * For the web only. expo-sqlite's worker sets itself up on its first message, and two at once would
 * do so twice (maybeInitAsync in its web/worker.ts). This rejects where another tab has the files.
 */
export function sqliteReady(): Promise<void> {
  return (ready ??= new Promise((resolve, reject) => {
    // expo-sqlite never answers if its worker's script fails to arrive.
    const timer = setTimeout(() => reject(new Error(NOT_FETCHED)), LONGEST_START_MS);
    openDatabaseAsync(':memory:')
      .then((db) => {
        resolve();
        Promise.all([db.closeAsync(), mendPool()]).catch(logged('Checking the browser’s storage'));
      }, reject)
      .finally(() => clearTimeout(timer));
  }));
}

/**
 * expo-sqlite keeps each database and journal in one of a pool of files, which it makes one by one
 * and only if there are none. Cut short after the first, it would have no room for a journal ever
 * again ("cannot create file"). At a launch it takes any empty file in the folder into the pool.
 */
async function mendPool(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle(POOL.folder);
  const names: string[] = [];
  for await (const name of folder.keys()) names.push(name);
  if (names.length >= POOL.size) return;
  for (let count = names.length; count < POOL.size; count++) {
    await folder.getFileHandle(crypto.randomUUID(), { create: true });
  }
  location.reload();
}
