import type { Database, SqlValue } from '@/services/database/Database';
import type { RegionsByName, Within } from '@/utils/search/address';
import { trigramsOf } from '@/utils/search/fold';
import { consonantsOf, MIN_NEAR_LENGTH, nearestNames, slipsOf } from '@/utils/search/nearness';
import { stemOf } from '@/utils/search/spellings';

/** A row of the index. Its landmark's key is 0 when the name is the area's own. */
export interface Hit {
  areaKey: number;
  landmarkKey: number;
}

export interface Scope {
  within: Within[];
  isTownlandsOnly: boolean;
  limit: number;
}

const regionCache = new WeakMap<Database, RegionsByName>();

/** Read once. There are a few thousand. */
export async function readRegions(db: Database): Promise<RegionsByName> {
  const cached = regionCache.get(db);
  if (cached) return cached;
  const [{ json }] = await db.getAllAsync<{ json: string }>('SELECT json FROM SearchRegions', []);
  const regions: RegionsByName = new Map(JSON.parse(json));
  regionCache.set(db, regions);
  return regions;
}

/** In the order of the names. */
export async function hitsNamed(db: Database, names: string[], scope: Scope): Promise<Hit[]> {
  if (names.length === 0) return [];
  return select(
    db,
    'json_each(?) wanted CROSS JOIN SearchIndex s WHERE s.foldedName = wanted.value',
    [JSON.stringify(names)],
    'wanted.key, s.areaKey',
    scope,
  );
}

/** Folded names hold nothing that sorts after "~". */
export function hitsStarting(db: Database, folded: string, scope: Scope): Promise<Hit[]> {
  return select(
    db,
    'SearchIndex s WHERE s.foldedName > ? AND s.foldedName < ?',
    [folded, `${folded}~`],
    's.foldedName, s.areaKey',
    scope,
  );
}

/** Only blocks with all the text's rarest trigrams are read. Shorter text soon meets the limit. */
export async function hitsContaining(db: Database, folded: string, scope: Scope): Promise<Hit[]> {
  const contains = 'instr(s.foldedName, ?) > 1';
  const order = 's.foldedName, s.areaKey';
  const rarest = await db.getAllAsync<{ keys: string }>(
    `SELECT coalesce(blockKeys, '[]') AS keys FROM json_each(?) wanted
    LEFT JOIN SearchTrigram ON trigram = wanted.value ORDER BY length(keys) LIMIT 5`,
    [JSON.stringify(trigramsOf(folded))],
  );
  if (rarest.length === 0)
    return select(db, `SearchIndex s WHERE ${contains}`, [folded], order, scope);
  const blockKeys = rarest
    .map(({ keys }): number[] => JSON.parse(keys))
    .reduce((common, keys) => {
      const own = new Set(keys);
      return common.filter((key) => own.has(key));
    });
  if (blockKeys.length === 0) return [];
  return select(
    db,
    `SearchBlock block CROSS JOIN SearchIndex s WHERE block.key IN (SELECT value FROM json_each(?))
      AND s.foldedName BETWEEN block.firstName AND block.lastName AND ${contains}`,
    [JSON.stringify(blockKeys), folded],
    `block.key, ${order}`,
    scope,
  );
}

/** The names that sound like any of the spellings or, if `isWide`, are one consonant from doing so. */
export async function namesNear(
  db: Database,
  spellings: string[],
  isWide: boolean,
): Promise<string[]> {
  const sounds = spellings
    .filter(({ length }) => length >= MIN_NEAR_LENGTH)
    .flatMap((spelling) => [spelling, stemOf(spelling)].map(consonantsOf));
  const wanted = new Set(isWide ? [...sounds, ...[...new Set(sounds)].flatMap(slipsOf)] : sounds);
  const [{ names }] = await db.getAllAsync<{ names: string | null }>(
    `SELECT group_concat(names, ' ') AS names
    FROM json_each(?) wanted CROSS JOIN SearchSound ON consonants = wanted.value`,
    [JSON.stringify([...wanted])],
  );
  return nearestNames(spellings, new Set(names?.split(' ')), isWide);
}

function select(
  db: Database,
  source: string,
  params: SqlValue[],
  order: string,
  { within, isTownlandsOnly, limit }: Scope,
): Promise<Hit[]> {
  const conditions = [
    ...within.map(conditionOf),
    // Townlands have the highest keys.
    ...(isTownlandsOnly
      ? ["+s.areaKey > (SELECT count(*) FROM Area WHERE level <> 'townland')"]
      : []),
  ];
  return db.getAllAsync<Hit>(
    `SELECT s.areaKey, s.landmarkKey FROM ${[source, ...conditions].join(' AND ')} ORDER BY ${order} LIMIT ?`,
    [...params, limit],
  );
}

/** Only keys from the database go into the SQL. The index knows the county, so that is tested first. */
function conditionOf({ regions }: Within): string {
  const counties = new Set(regions.flatMap(({ countyKeys }) => countyKeys));
  const inCounty = `+s.countyKey IN (${[...counties]})`;
  if (regions.every(({ level }) => level === 'county')) return inCounty;
  const keys = regions.map(({ key }) => key);
  const columns = ['key', 'parishKey', 'baronyKey', 'countyKey', 'provinceKey'];
  const tests = columns.map((column) => `a.${column} IN (${keys})`);
  // Parishes cross baronies, so the data puts them in none.
  if (regions.some(({ level }) => level === 'barony')) tests.push("a.level = 'civil_parish'");
  return `${inCounty} AND EXISTS (SELECT 1 FROM Area a WHERE a.key = s.areaKey AND (${tests.join(' OR ')}))`;
}
