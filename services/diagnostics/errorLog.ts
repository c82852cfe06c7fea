import { createStore } from 'zustand/vanilla';

import { type LoggedError, withError } from '@/utils/diagnostics/loggedError';

/** The latest errors, newest first. They are kept in memory only, for Diagnostics to show. */
export const errorLog = createStore<LoggedError[]>(() => []);

/** Keeps a caught error with its causes. `doing` says what failed, and names no place. */
export function logError(doing: string, error: unknown): void {
  errorLog.setState(withError(errorLog.getState(), doing, error, Date.now()), true);
}

/** For `promise.catch(logged('Opening a link'))`, where the app can go on without the result. */
export function logged(doing: string): (error: unknown) => undefined {
  return (error) => void logError(doing, error);
}
