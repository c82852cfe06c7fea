import { NEWER_FORMAT } from '@/services/userData/migrations';
import { messageOf } from '@/utils/general/errors';

export type StorageProblem = 'corrupt' | 'locked' | 'newer' | 'full' | 'failed';

/** expo-sqlite passes on SQLite's wording on every platform, but not always its error codes. */
const WORDING: [StorageProblem, RegExp][] = [
  // The texts of SQLITE_CORRUPT and SQLITE_NOTADB, and of no other code.
  ['corrupt', /database disk image is malformed|malformed database schema|file is not a database/],
  // The second is a browser's, when another tab holds the file.
  ['locked', /database is locked|NoModificationAllowed/i],
  ['newer', new RegExp(NEWER_FORMAT)],
  ['full', /disk is full|QuotaExceeded/i],
];

export function problemOf(error: unknown): StorageProblem {
  return WORDING.find(([, wording]) => wording.test(messageOf(error)))?.[0] ?? 'failed';
}
