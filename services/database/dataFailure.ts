import { problemOf } from '@/services/userData/problems';
import { messageOf } from '@/utils/general/errors';

/** Why the bundled database would not open. Only `damaged` is cured by reinstalling. */
export type DataFailure = 'damaged' | 'inUse' | 'noRoom' | 'notFetched' | 'insecure';

// Failures go by their wording, which is all of an error that comes back from a worker.
export const NO_ROOM = 'There is no room for the townland data';
export const NOT_FETCHED = 'A file could not be fetched';
export const INSECURE = 'The page is not on HTTPS';

export function dataFailureOf(error: unknown): DataFailure {
  const message = messageOf(error);
  if (message.includes(NO_ROOM)) return 'noRoom';
  // The second is how expo-sqlite says that its WebAssembly did not arrive.
  if (message.includes(NOT_FETCHED) || message.includes('Aborted(')) return 'notFetched';
  if (message.includes(INSECURE)) return 'insecure';
  return problemOf(error) === 'locked' ? 'inUse' : 'damaged';
}
