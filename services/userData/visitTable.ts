import type { Database, SqlValue } from '@/services/database/Database';
import { assumedOffsetMin, type Visit } from '@/utils/userData/visit';

/** A visit from format 1 has no offset. */
export type VisitRow = Omit<Visit, 'utcOffsetMin'> & { utcOffsetMin?: number | null };

const COLUMNS = [
  'id',
  'townlandId',
  'localDate',
  'firstSeenAt',
  'lastSeenAt',
  'utcOffsetMin',
  'nameEn',
  'nameGa',
  'countyEn',
  'countyGa',
] as const;

// Visits go in and out as one JSON value, since each parameter or cell is a call into native code.
const FIELDS = ['source', ...COLUMNS].map((column) => `'${column}', ${column}`);
const MERGE = `
  INSERT INTO Visit (source, ${COLUMNS})
  SELECT 'gps', ${COLUMNS.map((_, i) => `value ->> ${i}`)} FROM json_each(?) WHERE true
  ON CONFLICT (townlandId, localDate) DO UPDATE SET
    utcOffsetMin = iif(excluded.firstSeenAt < firstSeenAt, excluded.utcOffsetMin, utcOffsetMin),
    firstSeenAt = min(firstSeenAt, excluded.firstSeenAt),
    lastSeenAt = max(lastSeenAt, excluded.lastSeenAt)
    WHERE excluded.firstSeenAt < firstSeenAt OR excluded.lastSeenAt > lastSeenAt
  ON CONFLICT DO NOTHING`;

/** There is one visit for each townland and date. Another only widens its times. */
export async function mergeVisits(db: Database, visits: VisitRow[]): Promise<void> {
  const rows = visits.map((visit) => COLUMNS.map((column) => visit[column]));
  await db.runAsync(MERGE, [JSON.stringify(rows)]);
}

/** `clauses` is the SQL after FROM. */
export async function selectVisits(
  db: Database,
  clauses: string,
  params: SqlValue[],
): Promise<Visit[]> {
  const [{ json }] = await db.getAllAsync<{ json: string }>(
    `SELECT json_group_array(json_object(${FIELDS})) AS json FROM (SELECT * FROM Visit ${clauses})`,
    params,
  );
  const rows: VisitRow[] = JSON.parse(json);
  return rows.map((row) => ({ ...row, utcOffsetMin: row.utcOffsetMin ?? assumedOffsetMin(row) }));
}
