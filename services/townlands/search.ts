import type { Database } from '@/services/database/Database';
import type { AreaLink } from '@/services/townlands/areas';
import type { CountyNames } from '@/utils/data/townland';
import { type LatLon, UNITS_PER_DEG } from '@/utils/geometry/outline';
import { type CountyName, MAX_MATCHES, searchTermsOf } from '@/utils/search/searchTerms';

/** Its point lies inside it. */
export interface Match extends AreaLink, CountyNames, LatLon {
  parishEn: string | null;
  parishGa: string | null;
}

export interface SearchResult {
  matches: Match[];
  /** There were more than the list holds. */
  isCut: boolean;
}

/** Exact, prefix, substring. Only the last scans. Folded names hold nothing that sorts after "~". */
const TIERS: [condition: string, params: (folded: string) => string[]][] = [
  ['foldedName = ?', (folded) => [folded]],
  ['foldedName > ? AND foldedName < ?', (folded) => [folded, `${folded}~`]],
  ['foldedName GLOB ?', (folded) => [`*${folded}*`]],
];

/** Within a tier, matches are in alphabetical order, with the highest level first. */
export async function searchAreas(
  db: Database,
  text: string,
  isTownlandsOnly = false,
): Promise<SearchResult> {
  const terms = searchTermsOf(
    text,
    await db.getAllAsync<CountyName>('SELECT * FROM CountyName', []),
  );
  // Townlands have the highest keys.
  const levelFilter = isTownlandsOnly
    ? "AND areaKey > (SELECT count(*) FROM Area WHERE level <> 'townland')"
    : '';
  const keys = new Set<number>();
  for (const [condition, paramsOf] of TIERS) {
    for (const { folded, countyKeys } of terms) {
      if (keys.size > MAX_MATCHES) break;
      const countyFilter = countyKeys ? `AND +countyKey IN (${countyKeys.map(() => '?')})` : '';
      const rows = await db.getAllAsync<{ areaKey: number }>(
        `SELECT DISTINCT areaKey FROM SearchIndex WHERE ${condition} ${countyFilter} ${levelFilter}
        ORDER BY foldedName, areaKey LIMIT ?`,
        [...paramsOf(folded), ...(countyKeys ?? []), keys.size + MAX_MATCHES + 1],
      );
      for (const { areaKey } of rows) keys.add(areaKey);
    }
  }
  return {
    matches: await readMatches(db, [...keys].slice(0, MAX_MATCHES)),
    isCut: keys.size > MAX_MATCHES,
  };
}

export function readMatches(db: Database, keys: number[]): Promise<Match[]> {
  return db.getAllAsync<Match>(
    `SELECT a.id, a.level, a.nameEn, a.nameGa,
      a.insideY / ${UNITS_PER_DEG} AS lat, a.insideX / ${UNITS_PER_DEG} AS lon,
      county.nameEn AS countyEn, county.nameGa AS countyGa,
      parish.nameEn AS parishEn, parish.nameGa AS parishGa
    FROM json_each(?) wanted JOIN Area a ON a.key = wanted.value
    LEFT JOIN Area county ON county.key = a.countyKey
    LEFT JOIN Area parish ON parish.key = a.parishKey
    ORDER BY wanted.key`,
    [JSON.stringify(keys)],
  );
}
