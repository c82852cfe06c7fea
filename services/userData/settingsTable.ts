import type { Database } from '@/services/database/Database';
import { DEFAULT_SETTINGS, type Settings, UNKNOWN_SETTINGS } from '@/utils/userData/settings';

/** The stored settings, always with `recordVisits`. A garbled one is as good as unknown. */
export async function readSettings(db: Database): Promise<Partial<Settings>> {
  const rows = await db.getAllAsync<{ name: string; json: string; isValid: number }>(
    'SELECT name, json, json_valid(json) AS isValid FROM Setting',
    [],
  );
  const valid = rows.filter(({ isValid }) => isValid);
  return {
    ...(valid.length < rows.length
      ? UNKNOWN_SETTINGS
      : { recordVisits: DEFAULT_SETTINGS.recordVisits }),
    ...Object.fromEntries(valid.map(({ name, json }) => [name, JSON.parse(json)])),
  };
}

export async function writeSettings(db: Database, settings: Partial<Settings>): Promise<void> {
  const rows = Object.entries(settings).map(([name, value]) => [name, JSON.stringify(value)]);
  await db.runAsync(
    'INSERT OR REPLACE INTO Setting SELECT value ->> 0, value ->> 1 FROM json_each(?)',
    [JSON.stringify(rows)],
  );
}
