import type { Database } from '@/services/database/Database';

/** Step n takes the user database from format n − 1 to format n. A released step never changes. */
export const MIGRATIONS = [
  `CREATE TABLE Setting (name TEXT PRIMARY KEY, json TEXT NOT NULL);
  CREATE TABLE Visit (
    id TEXT PRIMARY KEY,
    townlandId TEXT NOT NULL,
    localDate TEXT NOT NULL,
    firstSeenAt TEXT NOT NULL,
    lastSeenAt TEXT NOT NULL,
    source TEXT NOT NULL,
    nameEn TEXT NOT NULL,
    nameGa TEXT,
    countyEn TEXT,
    countyGa TEXT,
    UNIQUE (townlandId, localDate)
  );
  CREATE INDEX VisitByTime ON Visit (localDate, firstSeenAt);`,
  // The offset stays null in older visits. Recorder has one row: the visit rule's state.
  `ALTER TABLE Visit ADD utcOffsetMin INTEGER;
  CREATE TABLE Recorder (id INTEGER PRIMARY KEY, json TEXT NOT NULL);`,
];

export const NEWER_FORMAT = 'The user database is from a newer version of the app';

/** Each step commits together with its version number, so an interruption loses nothing. */
export async function migrate(db: Database, steps: string[] = MIGRATIONS): Promise<void> {
  const [{ user_version: version }] = await db.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  if (version > steps.length) throw new Error(NEWER_FORMAT);
  for (let step = version; step < steps.length; step++) {
    await db.execAsync(
      `BEGIN IMMEDIATE; ${steps[step]}; PRAGMA user_version = ${step + 1}; COMMIT`,
    );
  }
}
