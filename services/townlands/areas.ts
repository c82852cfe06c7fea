import type { Database } from '@/services/database/Database';
import { createTownlands } from '@/services/townlands/townlands';
import type { Gloss, GlossaryWord } from '@/utils/data/glossary';
import type { Level, Names, Townland } from '@/utils/data/townland';
import { type LatLon, type Shape, toLatLon, toVertex } from '@/utils/geometry/outline';
import { type Ground, groundAt } from '@/utils/geometry/townlandGrid';

export interface AreaLink extends Names {
  id: string;
  level: Level;
}

export interface AreaDetail extends AreaLink, Shape, Gloss {
  areaHa: number;
  accuracyM: number;
  logainmId: string | null;
  electoralDivision: string | null;
  inside: LatLon;
  /** From the civil parish up, without the levels that the data lacks. A parish can be in several counties. */
  hierarchy: AreaLink[];
  neighbours: AreaLink[];
}

export interface Preset extends LatLon {
  id: string;
  labelEn: string;
  labelGa: string;
  countyEn: string;
  countyGa: string | null;
}

type AreaRow = Omit<AreaDetail, 'inside' | 'hierarchy' | 'neighbours' | keyof Gloss> & {
  key: number;
  insideX: number;
  insideY: number;
};

const LINK_COLUMNS = 'a.id, a.level, a.nameEn, a.nameGa';

export async function readArea(db: Database, id: string): Promise<AreaDetail | null> {
  const [row] = await db.getAllAsync<AreaRow>(
    `SELECT ${LINK_COLUMNS}, key, areaHa, accuracyM, logainmId, electoralDivision, minX, minY,
      maxX, maxY, insideX, insideY, geometry
    FROM Area a WHERE id = ?`,
    [id],
  );
  if (!row) return null;
  const { key, insideX, insideY, ...area } = row;
  const [hierarchy, neighbours, words] = await Promise.all([
    // Keys run from the highest level to the lowest.
    db.getAllAsync<AreaLink>(
      `SELECT DISTINCT ${LINK_COLUMNS} FROM Area child
      JOIN Area a ON a.key IN (child.key, child.parishKey, child.baronyKey, child.countyKey, child.provinceKey)
      WHERE child.key IN (SELECT ? UNION SELECT countyKey FROM AreaCounty WHERE areaKey = ?)
        AND a.key <> ?
      ORDER BY a.key DESC`,
      [key, key, key],
    ),
    db.getAllAsync<AreaLink>(
      `SELECT ${LINK_COLUMNS} FROM Neighbour JOIN Area a ON a.key = neighbourKey
      WHERE areaKey = ? ORDER BY a.nameEn`,
      [key],
    ),
    db.getAllAsync<GlossaryWord>(
      `SELECT elementGa, meaningEn, meaningGa FROM GlossaryItem JOIN GlossaryWord ON key = wordKey
      WHERE areaKey = ? ORDER BY position`,
      [key],
    ),
  ]);
  return {
    ...area,
    inside: toLatLon([insideX, insideY]),
    hierarchy,
    neighbours,
    glossary: words.filter((word) => word.meaningEn !== null),
    unglossed: words.filter((word) => word.meaningEn === null).map((word) => word.elementGa),
  };
}

/** The id of the area of one level at a point. */
export async function areaIdAt(db: Database, level: Level, point: LatLon): Promise<string | null> {
  if (level === 'townland') return (await townlandAt(db, point))?.id ?? null;
  const [x, y] = toVertex(point);
  // SQLite uses the HigherArea index only when the query repeats its condition.
  const areas = await db.getAllAsync<Ground>(
    `SELECT id, areaHa, minX, minY, maxX, maxY, geometry FROM Area
    WHERE level <> 'townland' AND level = ? AND minX <= ? AND maxX >= ? AND minY <= ? AND maxY >= ?`,
    [level, x, x, y, y],
  );
  return groundAt(areas, [x, y])?.id ?? null;
}

export async function townlandAt(db: Database, { lat, lon }: LatLon): Promise<Townland | null> {
  return (await createTownlands(db).loadAround(lat, lon)).locate(lat, lon);
}

export function readPresets(db: Database): Promise<Preset[]> {
  return db.getAllAsync<Preset>(
    `SELECT county.id, labelEn, labelGa, lat, lon, county.nameEn AS countyEn, county.nameGa AS countyGa
    FROM Preset JOIN Area county ON county.key = Preset.countyKey ORDER BY labelEn`,
    [],
  );
}
