import { otherRegionNames } from '@/services/dataBuild/enrich/search/regionNames';
import {
  type AllNames,
  searchNamesOf,
  withHalves,
} from '@/services/dataBuild/enrich/search/searchNames';
import { PLAINLY_IRISH } from '@/services/dataBuild/read/osm/record';
import type { Level, Names } from '@/utils/data/townland';
import { groupBy } from '@/utils/general/groups';
import type { Region } from '@/utils/search/address';
import { trigramsOf } from '@/utils/search/fold';
import { consonantsOf, MIN_NEAR_LENGTH } from '@/utils/search/nearness';
import { plainEnglish, plainIrish, stemOf } from '@/utils/search/spellings';

/** docs/search.md describes each table. */
export const SEARCH_SCHEMA = `
CREATE TABLE SearchIndex (
  foldedName TEXT,
  areaKey INTEGER,
  countyKey INTEGER,
  landmarkKey INTEGER,
  PRIMARY KEY (foldedName, areaKey, countyKey, landmarkKey)
) WITHOUT ROWID;
CREATE TABLE SearchBlock (
  key INTEGER PRIMARY KEY,
  firstName TEXT NOT NULL,
  lastName TEXT NOT NULL
);
CREATE TABLE SearchTrigram (
  trigram TEXT NOT NULL UNIQUE,
  blockKeys TEXT NOT NULL
);
CREATE TABLE SearchSound (
  consonants TEXT PRIMARY KEY,
  names TEXT NOT NULL
) WITHOUT ROWID;
CREATE TABLE SearchRegions (
  json TEXT NOT NULL
);
`;

const BLOCK_SIZE = 96;

interface SearchableArea extends AllNames {
  key: number;
  level: Level;
  parishKey: number | null;
  baronyKey: number | null;
  provinceKey: number | null;
  countyKeys: number[];
}

interface SearchableLandmark extends Names {
  key: number;
  townlandKey: number | null;
}

interface Entry {
  area: SearchableArea;
  landmarkKey: number;
  /** Folded, as the sources write them. */
  written: string[];
  /** Folded, as `spellingsOf` rewrites typed text. */
  plain: string[];
}

export function searchTablesOf(
  areas: SearchableArea[],
  landmarks: SearchableLandmark[],
): Record<string, object[]> {
  const byKey = new Map<number | null, SearchableArea>(areas.map((area) => [area.key, area]));
  const entries = [
    ...areas.map((area) => entryOf(area, area, 0)),
    ...landmarks.flatMap((landmark) => {
      const townland = byKey.get(landmark.townlandKey);
      return townland
        ? entryOf(
            townland,
            { ...landmark, otherNames: mountainNamesOf(landmark.nameEn) },
            landmark.key,
          )
        : [];
    }),
  ];
  return {
    SearchIndex: entries.flatMap(({ area, landmarkKey, written, plain }) =>
      [...new Set([...written, ...plain])].flatMap((foldedName) =>
        ownCountiesOf(area).map((countyKey) => ({
          foldedName,
          areaKey: area.key,
          countyKey,
          landmarkKey,
        })),
      ),
    ),
    ...blockTablesOf(entries),
    SearchSound: soundsOf(entries),
    SearchRegions: [{ json: JSON.stringify(regionsOf(entries, areas)) }],
  };
}

function entryOf(area: SearchableArea, names: AllNames, landmarkKey: number): Entry {
  const { nameEn, nameGa } = names;
  const isLarge = area.level === 'county' || area.level === 'province';
  const given = [nameEn, ...names.otherNames];
  const otherNames = [
    ...given,
    ...(isLarge ? otherRegionNames(given) : []),
    // "Lambeg (Antrim portion)" is also Lambeg.
    nameEn.replace(/ \(.*\)/, ''),
  ];
  // No source says which language its other names are in.
  const irish = [nameGa ?? '', ...otherNames.filter((name) => PLAINLY_IRISH.test(name))];
  const english = otherNames.filter((name) => !irish.includes(name));
  return {
    area,
    landmarkKey,
    written: searchNamesOf({ nameEn, nameGa, otherNames }),
    plain: [
      ...[...new Set(english.flatMap(withHalves))].map(plainEnglish),
      ...[...new Set(irish.flatMap(withHalves))].map(plainIrish),
    ].filter(Boolean),
  };
}

/** "Brandon Mountain" is as often "Mount Brandon". */
function mountainNamesOf(name: string): string[] {
  return [name.replace(/^(.+) Mountain$/, 'Mount $1'), name.replace(/^Mount (.+)/, '$1 Mountain')];
}

/** A parish that spans counties is found under each, and a county or province under itself. */
function ownCountiesOf({ key, countyKeys }: SearchableArea): number[] {
  return countyKeys.length > 0 ? countyKeys : [key];
}

/** The names in blocks, and the blocks in which each run of three letters is found. */
function blockTablesOf(entries: Entry[]): Record<string, object[]> {
  const names = [...new Set(entries.flatMap(({ written }) => written))].sort();
  const blocks = Array.from({ length: Math.ceil(names.length / BLOCK_SIZE) }, (_, key) =>
    names.slice(key * BLOCK_SIZE, (key + 1) * BLOCK_SIZE),
  );
  const sightings = blocks.flatMap((block, key) =>
    [...new Set(block.flatMap(trigramsOf))].map((trigram) => ({ trigram, key })),
  );
  return {
    SearchBlock: blocks.map((block, key) => ({ key, firstName: block[0], lastName: block.at(-1) })),
    SearchTrigram: [...groupBy(sightings, ({ trigram }) => trigram)].map(([trigram, group]) => ({
      trigram,
      blockKeys: JSON.stringify(group.map(({ key }) => key)),
    })),
  };
}

function soundsOf(entries: Entry[]): object[] {
  const pairs = [...new Set(entries.flatMap(({ plain }) => plain))]
    .filter(({ length }) => length >= MIN_NEAR_LENGTH - 1)
    .flatMap((name) =>
      [...new Set([name, stemOf(name)])].map((form) => [consonantsOf(form), name]),
    );
  return [...groupBy(pairs, ([consonants]) => consonants)].map(([consonants, group]) => ({
    consonants,
    names: group.map(([, name]) => name).join(' '),
  }));
}

/** A region lies in every county that one of its townlands does. "Ormond" means both baronies. */
function regionsOf(entries: Entry[], areas: SearchableArea[]): [string, Region[]][] {
  const counties = new Map(areas.map((area) => [area.key, new Set(ownCountiesOf(area))]));
  for (const { parishKey, baronyKey, provinceKey, countyKeys } of areas) {
    for (const key of [parishKey, baronyKey, provinceKey]) {
      for (const countyKey of countyKeys) counties.get(key ?? 0)?.add(countyKey);
    }
  }
  const named = entries
    .filter(({ area }) => area.level !== 'townland')
    .flatMap(({ area, written, plain }) =>
      [...new Set([...written, ...plain, ...plain.map(stemOf)])].map((name) => ({ name, area })),
    );
  return [...groupBy(named, ({ name }) => name)].map(([name, group]) => [
    name,
    group.map(({ area: { level, key } }) => ({
      level,
      key,
      countyKeys: [...(counties.get(key) ?? [])],
    })),
  ]);
}
