import type { Database } from '@/services/database/Database';
import { readTerrain } from '@/services/townlands/terrain';
import { cellsOf } from '@/utils/geometry/areaCells';
import { boxAround, type LatLon, type Shape, toVertex } from '@/utils/geometry/outline';
import { createTownlandGrid } from '@/utils/geometry/townlandGrid';
import { createTerrain, isAtSeaLevel } from '@/utils/terrain/terrain';

const WATER_REACH_M = 4000;

export interface Water {
  /**
   * For a point in no townland, within 4 km of the centre: whether it is on a lake or the sea. Null
   * where the data cannot tell, since lakes come with the base map and the sea with the terrain.
   */
  isWaterAt(point: LatLon): boolean | null;
}

export function readLakes(db: Database, cells: number[]): Promise<Shape[]> {
  return db.getAllAsync<Shape>(
    `SELECT minX, minY, maxX, maxY, geometry FROM Lake
    WHERE key IN (SELECT lakeKey FROM LakeCell WHERE cell IN (SELECT value FROM json_each(?)))`,
    [JSON.stringify(cells)],
  );
}

export async function loadWater(db: Database, centre: LatLon): Promise<Water> {
  const box = boxAround(centre, WATER_REACH_M);
  const [pieces, lakes, [{ hasTerrain, hasLakes }]] = await Promise.all([
    readTerrain(db, box),
    readLakes(db, cellsOf(box)),
    db.getAllAsync<{ hasTerrain: number; hasLakes: number }>(
      'SELECT EXISTS (SELECT 1 FROM Terrain) AS hasTerrain, EXISTS (SELECT 1 FROM Lake) AS hasLakes',
      [],
    ),
  ]);
  const terrain = createTerrain(box, pieces);
  const lakeGrid = createTownlandGrid(
    lakes.map((lake, i) => ({ ...lake, id: String(i), areaHa: 0 })),
    box,
  );
  return {
    isWaterAt(point) {
      const [x, y] = toVertex(point);
      if (lakeGrid.townlandAt(x, y) || (hasTerrain && isAtSeaLevel(terrain, x, y))) return true;
      return hasTerrain && hasLakes ? false : null;
    },
  };
}
