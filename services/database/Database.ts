export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. It works alike on phones and the web. */
export interface Database {
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  execAsync(sql: string): Promise<void>;
  closeAsync(): Promise<void>;
}

/** Queries made before the database has opened wait for it, and fail if it does not. */
export function whenOpen(opening: Promise<Database>): Database {
  return {
    getAllAsync: async <Row>(sql: string, params: SqlValue[]) =>
      (await opening).getAllAsync<Row>(sql, params),
    runAsync: async (sql, params) => (await opening).runAsync(sql, params),
    execAsync: async (sql) => (await opening).execAsync(sql),
    closeAsync: async () => (await opening).closeAsync(),
  };
}
