import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/services/database/Database';
import type { UserData } from '@/services/userData/userData';
import { mergeVisits, selectVisits } from '@/services/userData/visitTable';
import type { Visit } from '@/utils/userData/visit';

/** How many visits History reads at a time. */
export const PAGE_SIZE = 60;

/** The stored visits. Reads give null, and writes false, when they fail. */
export interface VisitLog {
  /** Goes up after each change. */
  revision: StoreApi<number>;
  /** For whatever else writes visits. */
  noteChange(): void;
  /** The newest first. */
  latest(count: number): Promise<Visit[] | null>;
  /** In the order in which they began. */
  on(localDate: string): Promise<Visit[] | null>;
  datesIn(townlandId: string): Promise<string[] | null>;
  add(visit: Visit): Promise<boolean>;
  remove(id: string): Promise<boolean>;
  /** Leaves no visit and no stay in any of the database's files. */
  clear(): Promise<boolean>;
}

export function createVisitLog(userData: UserData): VisitLog {
  const revision = createStore(() => 0);
  const noteChange = (): void => revision.setState((count) => count + 1, true);
  userData.onReplaced(noteChange);

  async function write(job: (db: Database) => Promise<unknown>): Promise<boolean> {
    const outcome = await userData.run(job);
    noteChange();
    return outcome !== null;
  }

  async function read(clauses: string, param: string | number): Promise<Visit[] | null> {
    return (await userData.run((db) => selectVisits(db, clauses, [param])))?.result ?? null;
  }

  return {
    revision,
    noteChange,
    latest: (count) => read('ORDER BY localDate DESC, firstSeenAt DESC LIMIT ?', count),
    on: (localDate) => read('WHERE localDate = ? ORDER BY firstSeenAt', localDate),
    async datesIn(townlandId) {
      const visits = await read('WHERE townlandId = ? ORDER BY localDate DESC', townlandId);
      return visits && visits.map(({ localDate }) => localDate);
    },
    add: (visit) => write((db) => mergeVisits(db, [visit])),
    remove: (id) => write((db) => db.runAsync('DELETE FROM Visit WHERE id = ?', [id])),
    clear: () =>
      write(async (db) => {
        await userData.deleteSetAside();
        // Rebuilding the file drops the freed pages, and the stale copies that SQLite leaves when it
        // splits one. Overwriting them first would only copy the whole history into the journal.
        await db.execAsync(`
          PRAGMA secure_delete = FAST; DELETE FROM Recorder; DELETE FROM Visit; VACUUM;
          PRAGMA secure_delete = ON`);
      }),
  };
}
