import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/services/database/Database';
import type { UserData } from '@/services/userData/userData';
import type { Townland } from '@/utils/data/townland';
import type { Visit, VisitSpan } from '@/utils/userData/visit';

/** How many visits History reads at a time. */
export const PAGE_SIZE = 60;

export interface VisitLog {
  /** Goes up after each change. */
  revision: StoreApi<number>;
  /** True once the visit is on disk. A second span on one day extends the first. */
  record(townland: Townland, span: VisitSpan): Promise<boolean>;
  /** The newest first. Null when they cannot be read. */
  latest(count: number): Promise<Visit[] | null>;
  datesIn(townlandId: string): Promise<string[] | null>;
  remove(id: string): Promise<boolean>;
  /** Leaves no visit in any of the app's files. */
  clear(): Promise<boolean>;
}

export function createVisitLog(userData: UserData, newId: () => string): VisitLog {
  const revision = createStore(() => 0);

  async function write(job: (db: Database) => Promise<unknown>): Promise<boolean> {
    const outcome = await userData.run(job);
    revision.setState((count) => count + 1, true);
    return outcome !== null;
  }

  async function read<Row>(sql: string, param: string | number): Promise<Row[] | null> {
    return (await userData.run((db) => db.getAllAsync<Row>(sql, [param])))?.result ?? null;
  }

  return {
    revision,
    record: ({ id, nameEn, nameGa, countyEn, countyGa }, { localDate, firstSeenAt, lastSeenAt }) =>
      write((db) =>
        db.runAsync(
          `INSERT INTO Visit (id, townlandId, localDate, firstSeenAt, lastSeenAt, source, nameEn, nameGa, countyEn, countyGa)
          VALUES (?, ?, ?, ?, ?, 'gps', ?, ?, ?, ?)
          ON CONFLICT (townlandId, localDate) DO UPDATE SET lastSeenAt = max(lastSeenAt, excluded.lastSeenAt)`,
          [newId(), id, localDate, firstSeenAt, lastSeenAt, nameEn, nameGa, countyEn, countyGa],
        ),
      ),
    latest: (count) =>
      read<Visit>('SELECT * FROM Visit ORDER BY localDate DESC, firstSeenAt DESC LIMIT ?', count),
    async datesIn(townlandId) {
      const sql = 'SELECT localDate FROM Visit WHERE townlandId = ? ORDER BY localDate DESC';
      return (await read<VisitSpan>(sql, townlandId))?.map(({ localDate }) => localDate) ?? null;
    },
    remove: (id) => write((db) => db.runAsync('DELETE FROM Visit WHERE id = ?', [id])),
    clear: () =>
      write(async (db) => {
        await userData.deleteSetAside();
        // Rebuilding the file also drops the stale copies that SQLite leaves when it splits a page.
        await db.execAsync('DELETE FROM Visit; VACUUM');
      }),
  };
}
