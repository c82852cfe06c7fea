import { openDatabaseAsync } from 'expo-sqlite';

let ready: Promise<void> | undefined;

/**
 * For the web only. expo-sqlite's worker sets itself up on its first message, and two at once would
 * do so twice (maybeInitAsync in its web/worker.ts). This rejects where another tab has the files.
 */
export function sqliteReady(): Promise<void> {
  return (ready ??= openDatabaseAsync(':memory:').then((db) => db.closeAsync()));
}
