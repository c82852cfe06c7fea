import type { Database } from '@/services/database/Database';
import { logged } from '@/services/diagnostics/errorLog';
import { readSettings, writeSettings } from '@/services/userData/settingsTable';
import { inTransaction } from '@/services/userData/transaction';
import { mergeVisits, type VisitRow } from '@/services/userData/visitTable';
import { UNKNOWN_SETTINGS } from '@/utils/userData/settings';

const ROWS_AT_ONCE = 512;
/** Damage is stepped over a row at a time at first, and then in strides that double this often. */
const FAILURES_PER_STRIDE = 64;
const MAX_FAILURES = 16 * FAILURES_PER_STRIDE;

/** Copies what can still be read from a damaged database, of any format, into a new one. */
export async function carryOver(damaged: Database, db: Database): Promise<void> {
  // With this, SQLite reads a file that has been cut short instead of refusing all of it.
  await damaged.execAsync('PRAGMA writable_schema = ON').catch(logged('Opening a damaged history'));
  const settings = await readSettings(damaged).catch(logged('Reading damaged settings'));
  await inTransaction(db, async () => {
    await writeSettings(db, settings ?? UNKNOWN_SETTINGS);
    let [after, limit, failures] = [0, ROWS_AT_ONCE, 0];
    while (failures < MAX_FAILURES) {
      const rows = await visitsAfter(damaged, after, limit);
      if (rows?.length === 0) break;
      if (rows) {
        await mergeVisits(db, rows.filter(isSound));
        after = Math.max(after + 1, rows[rows.length - 1].rowid);
        [limit, failures] = [Math.min(2 * limit, ROWS_AT_ONCE), 0];
      } else if (limit > 1) limit = 1;
      else after += 2 ** Math.floor(failures++ / FAILURES_PER_STRIDE);
    }
  });
}

/** Null where they cannot be read. The cause is the damage, which is in the log already. */
function visitsAfter(
  damaged: Database,
  rowid: number,
  limit: number,
): Promise<(VisitRow & { rowid: number })[] | null> {
  const sql = 'SELECT rowid, * FROM Visit WHERE rowid > ? ORDER BY rowid LIMIT ?';
  return damaged.getAllAsync<VisitRow & { rowid: number }>(sql, [rowid, limit]).catch(() => null);
}

/** SQLite does not notice damage inside a value. */
function isSound({
  id,
  townlandId,
  nameEn,
  localDate,
  firstSeenAt,
  lastSeenAt,
}: VisitRow): boolean {
  return (
    [id, townlandId, nameEn].every((text) => typeof text === 'string') &&
    [`${localDate}T00:00:00.000Z`, firstSeenAt, lastSeenAt].every(
      (time) => typeof time === 'string' && new Date(time).toJSON() === time,
    )
  );
}
