import { randomUUID } from 'node:crypto';

import { openNodeDatabase } from '@/services/cli/nodeDatabase';
import type { Database } from '@/services/database/Database';
import { visitAt } from '@/utils/userData/visit';

export const townlandNumber = (number: number) => ({
  id: `r${number}`,
  nameEn: `Secretfield ${number}`,
  nameGa: null,
  countyEn: 'Laois',
  countyGa: 'Laois',
});

export const visitNumber = (number: number, atMs = Date.parse('2027-06-20T10:00:00Z')) =>
  visitAt(townlandNumber(number), atMs, randomUUID());

/** A user database that is never damaged, opened by `open`. */
const userFileOf = (open: () => Database) => ({
  open: async () => open(),
  setAside: () => Promise.reject(new Error('This database is not meant to be damaged')),
  openSetAside: async () => null,
  deleteSetAside: async () => {},
});

export const userFileAt = (file: string) => userFileOf(() => openNodeDatabase(file));

/** It outlives being closed, so that a test can start the app on it again. Writes fail while `isFull`. */
export function memoryUserFile() {
  const db = openNodeDatabase(':memory:');
  const runAsync: Database['runAsync'] = (sql, params) =>
    file.isFull ? Promise.reject(new Error('database or disk is full')) : db.runAsync(sql, params);
  const file = {
    ...userFileOf(() => ({ ...db, runAsync, closeAsync: async () => {} })),
    isFull: false,
  };
  return file;
}

/** SQL that adds a history of that many visits, twelve a day. */
export const manyVisitsSql = (count: number) => `
  WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < ${count}),
    seen AS (SELECT i, datetime('1980-01-01', (i * 2) || ' hours') AS at FROM n)
  INSERT INTO Visit
  SELECT printf('%08x-0000-4000-8000-000000000000', i), 'r' || (4000000 + i % 60000), date(at),
    strftime('%FT%T', at) || printf('.%03dZ', i % 1000), strftime('%FT%T.000Z', at, '+9 minutes'), 'gps',
    'Secretfield ' || i, iif(i % 9, 'Gort an Rúin Íochtarach', NULL), 'Wicklow', 'Cill Mhantáin', i % 2 * 60
  FROM seen`;
