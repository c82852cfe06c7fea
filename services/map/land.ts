import type { Database } from '@/services/database/Database';
import type { Ground } from '@/utils/geometry/townlandGrid';

const known = new WeakMap<Database, Ground[]>();

/** The counties, which are what the map draws as land. They are read once, and so decoded once. */
export async function readLand(db: Database): Promise<Ground[]> {
  // SQLite uses the HigherArea index only when the query repeats its condition.
  const land =
    known.get(db) ??
    (await db.getAllAsync<Ground>(
      `SELECT id, areaHa, minX, minY, maxX, maxY, geometry FROM Area
      WHERE level <> 'townland' AND level = 'county'`,
      [],
    ));
  known.set(db, land);
  return land;
}
