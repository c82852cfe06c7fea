import Sqlite from 'better-sqlite3';

/** Creates a SQLite file. Each row is an object with a property for each of its table's columns. */
export function writeTables(
  file: string,
  schema: string,
  tables: Record<string, Iterable<object>>,
): void {
  const db = new Sqlite(file);
  try {
    db.exec(schema);
    db.transaction(() => {
      for (const [table, rows] of Object.entries(tables)) {
        const columns = db.pragma(`table_info(${table})`) as { name: string }[];
        const insert = db.prepare(
          `INSERT INTO ${table} VALUES (${columns.map(({ name }) => `@${name}`)})`,
        );
        for (const row of rows) insert.run(row);
      }
    })();
    db.exec('VACUUM');
  } finally {
    db.close();
  }
}
