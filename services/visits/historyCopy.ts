import type { Database } from '@/services/database/Database';
import { logged } from '@/services/diagnostics/errorLog';
import { inTransaction } from '@/services/userData/transaction';
import type { UserData } from '@/services/userData/userData';
import { mergeVisits, selectVisits } from '@/services/userData/visitTable';
import type { VisitLog } from '@/services/visits/visitLog';
import { MAX_COPY_MB } from '@/utils/userData/copy/columns';
import { CopyRefusal, type Refusal } from '@/utils/userData/copy/CopyRefusal';
import { readCopy } from '@/utils/userData/copy/readCopy';
import type { RestoreCounts } from '@/utils/userData/copy/report';
import { COPY_HEAD, copyRows } from '@/utils/userData/copy/writeCopy';

// Both directions go a few hundred visits at a time, and the screen is drawn while SQLite works on each.
const VISITS_AT_ONCE = 250;

/** The whole history as CSV, oldest first, in parts. Null when it cannot be read. */
export async function copyOfHistory(
  userData: UserData,
): Promise<{ parts: string[]; count: number } | null> {
  const outcome = await userData.run(async (db) => {
    const parts = [COPY_HEAD];
    let count = 0;
    for (let after = ['', '', '']; ;) {
      const visits = await selectVisits(
        db,
        'WHERE (localDate, firstSeenAt, id) > (?, ?, ?) ORDER BY localDate, firstSeenAt, id LIMIT ?',
        [...after, VISITS_AT_ONCE],
      );
      if (visits.length === 0) return { parts, count };
      parts.push(copyRows(visits));
      count += visits.length;
      const { localDate, firstSeenAt, id } = visits[visits.length - 1];
      after = [localDate, firstSeenAt, id];
    }
  });
  return outcome && outcome.result;
}

/** Merges all of a copy into the history, or none. */
export async function restoreCopy(
  userData: UserData,
  log: VisitLog,
  file: Pick<Blob, 'size' | 'text'>,
): Promise<RestoreCounts | Refusal> {
  if (file.size > MAX_COPY_MB * 1e6) return { cause: 'tooLarge' };
  const text = await file.text().catch(logged('Reading a copy of the history'));
  if (text === undefined) return { cause: 'unreadable' };
  const outcome = await userData.run((db) =>
    inTransaction(db, () => mergeCopy(db, text)).catch((error) => {
      if (error instanceof CopyRefusal) return error.refusal;
      throw error;
    }),
  );
  log.noteChange();
  return outcome?.result ?? { cause: 'storage' };
}

async function mergeCopy(db: Database, text: string): Promise<RestoreCounts> {
  const before = await tally(db);
  let read = 0;
  for (const visits of readCopy(text)) {
    await mergeVisits(db, visits);
    read += visits.length;
  }
  const after = await tally(db);
  const [added, changed] = [after.visits - before.visits, after.changes - before.changes];
  return { added, extended: changed - added, unchanged: read - changed };
}

async function tally(db: Database): Promise<{ visits: number; changes: number }> {
  const sql = 'SELECT count(*) AS visits, total_changes() AS changes FROM Visit';
  return (await db.getAllAsync<{ visits: number; changes: number }>(sql, []))[0];
}
