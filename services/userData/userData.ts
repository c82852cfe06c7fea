import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/services/database/Database';
import { logError, logged } from '@/services/diagnostics/errorLog';
import { carryOver } from '@/services/userData/carryOver';
import { migrate } from '@/services/userData/migrations';
import { problemOf, type StorageProblem } from '@/services/userData/problems';

const RETRY_MS = 15_000;

/** Where a platform keeps the user database. */
export interface UserFile {
  open(): Promise<Database>;
  /** Keeps a damaged database out of the way, so that `open` makes a new one. */
  setAside(): Promise<void>;
  /** The one last set aside, if there is one. */
  openSetAside(): Promise<Database | null>;
  deleteSetAside(): Promise<void>;
}

type Job<T = unknown> = (db: Database) => Promise<T>;

export interface UserData {
  /** The last failure, until it passes or the user dismisses it. */
  problem: StoreApi<StorageProblem | null>;
  /** True while a job given to `keep` is waiting for another try. */
  hasUnsaved: StoreApi<boolean>;
  /** Runs one job at a time on the open database. A failure goes to `problem` and gives null. */
  run<T>(job: Job<T>): Promise<{ result: T } | null>;
  /** Runs a job that writes whatever its owner has not yet saved, and again until it succeeds. */
  keep(job: Job): Promise<void>;
  deleteSetAside(): Promise<void>;
  /** Called when a damaged database has given way to a new one. */
  onReplaced(listener: () => void): void;
  /** Waits for the jobs already given. Later ones do not run. */
  close(): Promise<void>;
}

/** Opens on first use, and again after a failure, so that a lock or a full disk can pass. */
export function createUserData(file: UserFile): UserData {
  const problem = createStore<StorageProblem | null>(() => null);
  const hasUnsaved = createStore(() => false);
  const unsaved = new Set<Job>();
  const listeners: (() => void)[] = [];
  let db: Database | null = null;
  let queue: Promise<unknown> = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  async function disconnect(): Promise<void> {
    await db?.closeAsync().catch(logged('Closing the history'));
    db = null;
  }

  async function attempt<T>(job: Job<T>): Promise<T> {
    try {
      if (!db) await prepare((db = await file.open()), file);
      return await job(db);
    } catch (error) {
      // Closing also rolls back whatever the failure left half done.
      await disconnect();
      throw error;
    }
  }

  async function runOrRecover<T>(job: Job<T>): Promise<T> {
    try {
      return await attempt(job);
    } catch (error) {
      if (problemOf(error) !== 'corrupt') throw error;
      logError('Reading the history', error);
      await file.setAside();
      problem.setState('corrupt', true);
      listeners.forEach((listener) => listener());
      return attempt(job);
    }
  }

  async function run<T>(job: Job<T>): Promise<{ result: T } | null> {
    if (isClosed) return null;
    const outcome = queue
      .then(async () => ({ result: await runOrRecover(job) }))
      .catch((error) => {
        // Another try at the same job is not news, so a dismissed notice stays away.
        if (unsaved.has(job)) return null;
        logError('Reading or saving the history', error);
        problem.setState(problemOf(error), true);
        return null;
      });
    queue = outcome;
    return outcome;
  }

  async function keep(job: Job): Promise<void> {
    const isSaved = (await run(job)) !== null;
    const hasPassed = isSaved && unsaved.delete(job);
    if (!isSaved) unsaved.add(job);
    hasUnsaved.setState(unsaved.size > 0, true);
    clearTimeout(retryTimer);
    if (isClosed) return;
    if (unsaved.size === 0) {
      if (hasPassed && problem.getState() !== 'corrupt') problem.setState(null, true);
    } else if (isSaved) await retry();
    else retryTimer = setTimeout(retry, RETRY_MS);
  }

  /** Each success goes on to the next job. */
  function retry(): Promise<void> {
    return keep([...unsaved][0]);
  }

  return {
    problem,
    hasUnsaved,
    run,
    keep,
    deleteSetAside: file.deleteSetAside,
    onReplaced: (listener) => void listeners.push(listener),
    async close() {
      clearTimeout(retryTimer);
      unsaved.forEach(run);
      isClosed = true;
      await queue;
      await disconnect();
    },
  };
}

async function prepare(db: Database, file: UserFile): Promise<void> {
  await migrate(db);
  // Deleted visits are overwritten, not just unlinked. The cache grows only with use, and with less
  // a long restore would write the same pages of an index again and again.
  await db.execAsync('PRAGMA secure_delete = ON; PRAGMA cache_size = -32000');
  // A carry-over always leaves a setting, so one that was interrupted is done again.
  if ((await db.getAllAsync('SELECT 1 FROM Setting LIMIT 1', [])).length > 0) return;
  const damaged = await file.openSetAside();
  if (damaged) await carryOver(damaged, db).finally(() => damaged.closeAsync());
}
