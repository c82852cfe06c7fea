import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/services/database/Database';
import { migrate } from '@/services/userData/migrations';
import { problemOf, type StorageProblem } from '@/services/userData/problems';

/** Where a platform keeps the user database. */
export interface UserFile {
  open(): Promise<Database>;
  /** Keeps a damaged database out of the way, so that `open` makes a new one. */
  setAside(): Promise<void>;
  deleteSetAside(): Promise<void>;
}

export interface UserData {
  /** The last failure, until the user dismisses it. */
  problem: StoreApi<StorageProblem | null>;
  /** Runs one job at a time on the open database. A failure goes to `problem` and gives null. */
  run<T>(job: (db: Database) => Promise<T>): Promise<{ result: T } | null>;
  deleteSetAside(): Promise<void>;
  /** Called when a damaged database has given way to an empty one. */
  onReplaced(listener: () => void): void;
}

/** Opens on first use, and again after a failure, so that a lock or a full disk can pass. */
export function createUserData(file: UserFile): UserData {
  const problem = createStore<StorageProblem | null>(() => null);
  const listeners: (() => void)[] = [];
  let db: Database | null = null;
  let queue: Promise<unknown> = Promise.resolve();

  async function attempt<T>(job: (db: Database) => Promise<T>): Promise<T> {
    try {
      if (!db) {
        db = await file.open();
        await migrate(db);
        // Deleted visits are overwritten, not just unlinked.
        await db.execAsync('PRAGMA secure_delete = ON');
      }
      return await job(db);
    } catch (error) {
      // Closing also rolls back whatever the failure left half done. The first error is the one to tell.
      await db?.closeAsync().catch(() => undefined);
      db = null;
      throw error;
    }
  }

  async function runOrRecover<T>(job: (db: Database) => Promise<T>): Promise<T> {
    try {
      return await attempt(job);
    } catch (error) {
      if (problemOf(error) !== 'corrupt') throw error;
      await file.setAside();
      problem.setState('corrupt', true);
      listeners.forEach((listener) => listener());
      return attempt(job);
    }
  }

  return {
    problem,
    run(job) {
      const outcome = queue
        .then(async () => ({ result: await runOrRecover(job) }))
        .catch((error) => {
          problem.setState(problemOf(error), true);
          return null;
        });
      queue = outcome;
      return outcome;
    },
    deleteSetAside: file.deleteSetAside,
    onReplaced: (listener) => void listeners.push(listener),
  };
}
