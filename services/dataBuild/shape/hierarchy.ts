import type { Area, ByLevel, PlacedArea } from '@/services/dataBuild/shape/area';
import { indexAreas } from '@/services/dataBuild/shape/areaIndex';
import { type CountyFacts, factsOf, namesOfCounty } from '@/services/dataBuild/shape/counties';
import { type Level, LEVELS } from '@/utils/data/townland';

const ACROSS_IRELAND_M = 600_000;

/** Fills in each area's counties, province and jurisdiction, and drops links to missing areas. */
export function linkAreas(levels: ByLevel<PlacedArea>, countyTable: CountyFacts[]): Area[] {
  separateIds(levels);
  const idsOf = (level: Level): Set<string | null> => new Set(levels[level].map(({ id }) => id));
  const [parishIds, baronyIds, countyIds] = [
    idsOf('civil_parish'),
    idsOf('barony'),
    idsOf('county'),
  ];
  const countyIndex = indexAreas(levels.county);
  const provinceIndex = indexAreas(levels.province);
  const counties = new Map(
    levels.county.map((county) => [
      county.id,
      {
        provinceId: provinceIndex.atOrNearest(county.inside, ACROSS_IRELAND_M)?.id ?? null,
        facts: factsOf(county, countyTable),
      },
    ]),
  );

  function countyIdOf(area: PlacedArea, listed: string[]): string | null {
    if (area.level === 'county' || area.level === 'province') return null;
    if (listed.length === 1) return listed[0];
    const index = listed.length
      ? indexAreas(levels.county.filter(({ id }) => listed.includes(id)))
      : countyIndex;
    return index.atOrNearest(area.inside, ACROSS_IRELAND_M)?.id ?? null;
  }

  const areas = LEVELS.flatMap((level) => levels[level]).map((area): Area => {
    const listed = [...new Set(area.countyIds)].filter((id) => countyIds.has(id));
    const countyId = countyIdOf(area, listed);
    const county = counties.get(countyId ?? area.id);
    return {
      ...area,
      ...(area.level === 'county' && namesOfCounty(area, county?.facts)),
      parishId: parishIds.has(area.parishId) ? area.parishId : null,
      baronyId: baronyIds.has(area.baronyId) ? area.baronyId : null,
      countyIds: listed.length || !countyId ? listed : [countyId],
      countyId,
      provinceId: county?.provinceId ?? null,
      jurisdiction: county?.facts?.jurisdiction ?? 'IE',
    };
  });
  addCountiesOfTownlands(areas);
  return areas;
}

/** The source names one county for a barony, though some lie in two. */
function addCountiesOfTownlands(areas: Area[]): void {
  const byId = new Map<string | null, Area>(areas.map((area) => [area.id, area]));
  for (const { parishId, baronyId, countyId } of areas) {
    for (const parent of [byId.get(parishId), byId.get(baronyId)]) {
      if (countyId && parent?.countyIds.includes(countyId) === false)
        parent.countyIds.push(countyId);
    }
  }
}

/**
 * One OpenStreetMap relation can be, say, both a townland and a civil parish. The lowest level keeps
 * the plain id and the others add their level to it.
 */
function separateIds(levels: ByLevel<PlacedArea>): void {
  const taken = new Set<string>();
  const renamed = new Map<string, string>();
  for (const area of LEVELS.flatMap((level) => levels[level])) {
    const key = `${area.id}-${area.level}`;
    if (taken.has(area.id)) renamed.set(key, (area.id = key));
    taken.add(area.id);
  }
  const idAt = (level: Level, id: string): string => renamed.get(`${id}-${level}`) ?? id;
  for (const area of Object.values(levels).flat()) {
    area.parishId &&= idAt('civil_parish', area.parishId);
    area.baronyId &&= idAt('barony', area.baronyId);
    area.countyIds = area.countyIds.map((id) => idAt('county', id));
  }
}
