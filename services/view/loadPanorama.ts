import type { Database } from '@/services/database/Database';
import { readTerrain } from '@/services/townlands/terrain';
import { readLakes } from '@/services/townlands/water';
import { finish, type Work } from '@/utils/general/work';
import type { Box, LatLon } from '@/utils/geometry/outline';
import type { ViewTownland } from '@/utils/view/bands';
import {
  type Features,
  type Panorama,
  panoramaOf,
  reliefAround,
  viewReachOf,
} from '@/utils/view/panorama';
import type { StoredSummit } from '@/utils/view/summits';

/** Reads the heights first, so that only the outlines on visible ground need be read. */
export async function loadPanorama(
  db: Database,
  point: LatLon,
  run: <T>(work: Work<T>) => T | Promise<T> = finish,
): Promise<Panorama> {
  const reach = viewReachOf(point);
  const relief = await run(reliefAround(point, await readTerrain(db, reach)));
  return run(panoramaOf(relief, await readFeatures(db, relief.inSight.cells, reach)));
}

export async function readFeatures(db: Database, cells: number[], reach: Box): Promise<Features> {
  const [townlands, lakes, summits] = await Promise.all([
    db.getAllAsync<ViewTownland>(
      `SELECT id, nameEn, nameGa, areaHa, minX, minY, maxX, maxY, geometry FROM Area
      WHERE key IN (SELECT areaKey FROM AreaCell WHERE cell IN (SELECT value FROM json_each(?)))`,
      [JSON.stringify(cells)],
    ),
    readLakes(db, cells),
    db.getAllAsync<StoredSummit>(
      `SELECT s.nameEn, s.nameGa, x, y, heightM, t.id AS townlandId
      FROM Landmark s LEFT JOIN Area t ON t.key = townlandKey
      WHERE kind = 'summit' AND x BETWEEN ? AND ? AND y BETWEEN ? AND ?`,
      [reach.minX, reach.maxX, reach.minY, reach.maxY],
    ),
  ]);
  return { townlands, lakes, summits };
}
