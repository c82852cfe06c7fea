import type { Database } from '@/services/database/Database';
import type { Townland } from '@/utils/data/townland';
import { cellsOf } from '@/utils/geometry/areaCells';
import type { LatLon } from '@/utils/geometry/outline';
import { createSurroundings, reachOf, type Surroundings } from '@/utils/geometry/surroundings';

/** What the compass needs from the bundled data. Tests can put fixed data behind it. */
export interface Townlands {
  loadAround(lat: number, lon: number): Promise<Surroundings>;
  neighboursOf(id: string): Promise<Townland[]>;
}

const SELECT_TOWNLANDS = `
  SELECT t.id, t.nameEn, t.nameGa, t.areaHa, t.accuracyM, t.minX, t.minY, t.maxX, t.maxY,
    t.geometry, county.nameEn AS countyEn, county.nameGa AS countyGa
  FROM Area t LEFT JOIN Area county ON county.key = t.countyKey`;

export function createTownlands(db: Database): Townlands {
  return {
    async loadAround(lat, lon) {
      const centre: LatLon = { lat, lon };
      const reach = reachOf(centre);
      const rows = await db.getAllAsync<Townland>(
        `${SELECT_TOWNLANDS}
        WHERE t.key IN (SELECT areaKey FROM AreaCell WHERE cell IN (SELECT value FROM json_each(?)))
          AND t.minX <= ? AND t.maxX >= ? AND t.minY <= ? AND t.maxY >= ?`,
        [JSON.stringify(cellsOf(reach)), reach.maxX, reach.minX, reach.maxY, reach.minY],
      );
      return createSurroundings(centre, rows);
    },

    neighboursOf: (id) =>
      db.getAllAsync<Townland>(
        `${SELECT_TOWNLANDS}
        JOIN Neighbour n ON n.neighbourKey = t.key
        WHERE n.areaKey = (SELECT key FROM Area WHERE id = ?)
        ORDER BY t.nameEn`,
        [id],
      ),
  };
}
