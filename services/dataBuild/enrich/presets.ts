import type { Area } from '@/services/dataBuild/shape/area';
import { indexAreas } from '@/services/dataBuild/shape/areaIndex';
import { type CountyFacts, factsOf } from '@/services/dataBuild/shape/counties';
import { toLatLon, toVertex } from '@/utils/geometry/outline';

const TOWN_RADIUS_M = 3000;

export interface PresetRow {
  countyId: string;
  labelEn: string;
  labelGa: string;
  lat: number;
  lon: number;
}

/**
 * One for each county whose town lies in one of its townlands. Where a town's centre is in none, as
 * Dublin's is, the preset moves into the nearest.
 */
export function choosePresets(areas: Area[], countyTable: CountyFacts[]): PresetRow[] {
  const townlands = areas.filter(({ level }) => level === 'townland');
  const all = indexAreas(townlands);
  return areas.flatMap((county) => {
    const town = county.level === 'county' && factsOf(county, countyTable)?.town;
    if (!town) return [];
    const centre = toVertex(town);
    if (all.at(centre)?.countyId === county.id) return [{ countyId: county.id, ...town }];
    const own = indexAreas(townlands.filter(({ countyId }) => countyId === county.id));
    const inside = own.atOrNearest(centre, TOWN_RADIUS_M)?.inside;
    if (!inside || all.at(inside)?.countyId !== county.id) return [];
    return [{ countyId: county.id, ...town, ...toLatLon(inside) }];
  });
}
