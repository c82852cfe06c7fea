import { NEWER_FORMAT } from '@/services/userData/migrations';
import { messageOf } from '@/utils/general/errors';

export type StorageProblem = 'corrupt' | 'locked' | 'newer' | 'full' | 'failed';

/** expo-sqlite passes on SQLite's wording on every platform, but not its error codes. */
const WORDING: [StorageProblem, RegExp][] = [
  ['corrupt', /malformed|not a database/i],
  // The second is a browser's, when another tab holds the file.
  ['locked', /database is locked|NoModificationAllowed/i],
  ['newer', new RegExp(NEWER_FORMAT)],
  ['full', /disk is full|QuotaExceeded/i],
];

export function problemOf(error: unknown): StorageProblem {
  return WORDING.find(([, wording]) => wording.test(messageOf(error)))?.[0] ?? 'failed';
}
