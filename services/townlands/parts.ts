import type { Database } from '@/services/database/Database';
import type { Level, Names } from '@/utils/data/townland';

export type HigherLevel = Exclude<Level, 'townland'>;

export interface Part extends Names {
  id: string;
  areaHa: number;
}

/** A townland's columns that name an area of each level, and one of its parts. */
const COLUMNS: Record<HigherLevel, [whole: string, part: string]> = {
  civil_parish: ['parishKey', 'key'],
  barony: ['baronyKey', 'parishKey'],
  county: ['countyKey', 'baronyKey'],
  province: ['provinceKey', 'countyKey'],
};

/** Levels do not nest, as a parish can span baronies. So a part is any that shares a townland with the whole. */
export function readParts(db: Database, id: string, level: HigherLevel): Promise<Part[]> {
  const [whole, part] = COLUMNS[level];
  return db.getAllAsync<Part>(
    `SELECT id, nameEn, nameGa, areaHa FROM Area WHERE key IN (
      SELECT ${part} FROM Area
      WHERE level = 'townland' AND ${whole} = (SELECT key FROM Area WHERE id = ?)
    ) ORDER BY nameEn COLLATE NOCASE, areaHa DESC`,
    [id],
  );
}
