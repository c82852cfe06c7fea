import type { Level, Names } from '@/utils/data/townland';
import { groupBy } from '@/utils/general/groups';
import type { LatLon } from '@/utils/geometry/outline';

export const MAX_SEARCH_LENGTH = 200;
export const MAX_RESULTS = 50;

/** How a name agrees with the text: in whole, in part or nearly. */
export type Likeness = 'exact' | 'partial' | 'near';

export interface Landmark extends Names {
  class: 'city' | 'town' | 'village' | 'suburb' | 'hamlet' | 'peak';
}

/** An area that a search found. Its point lies inside it, at the landmark if there is one. */
export interface FoundArea extends Names, LatLon {
  id: string;
  level: Level;
  areaHa: number;
  parish: Names | null;
  /** All that it lies in. */
  counties: Names[];
  /** The village or summit in it whose name was the one found. */
  landmark: Landmark | null;
  likeness: Likeness;
  /** It is not where the address says. */
  isElsewhere: boolean;
}

export interface FoundAreas {
  /** In the order shown. */
  areas: FoundArea[];
  /** There were more than the list holds. */
  isCut: boolean;
  /** The parts of the address in which nothing has the name. */
  notFoundIn: string[];
  /** The parts of the address that are no region's name, and were left out. */
  unknownPlaces: string[];
}

interface ResultGroup {
  likeness: Likeness;
  isElsewhere: boolean;
  /** Empty except for exact namesakes, which are listed county by county. */
  counties: Names[];
  areas: FoundArea[];
}

/** Exact names in order: counties, provinces, villages and summits, and then the rest by county. */
export function byCounty(a: FoundArea, b: FoundArea): number {
  const keyOf = (area: FoundArea): string =>
    `${countyKeyOf(area) || (area.landmark ? '1' : '0')} ${area.parish?.nameEn ?? ''}`;
  const [first, second] = [keyOf(a), keyOf(b)];
  return first < second ? -1 : Number(first > second);
}

export function groupsOf(areas: FoundArea[]): ResultGroup[] {
  const groups = groupBy(areas, (area) =>
    [area.isElsewhere, area.likeness, countyKeyOf(area)].join(),
  );
  return [...groups.values()].map((members) => ({
    likeness: members[0].likeness,
    isElsewhere: members[0].isElsewhere,
    counties: headingCountiesOf(members[0]),
    areas: members,
  }));
}

function headingCountiesOf({ likeness, landmark, counties }: FoundArea): Names[] {
  return likeness === 'exact' && !landmark ? counties : [];
}

function countyKeyOf(area: FoundArea): string {
  return headingCountiesOf(area)
    .map(({ nameEn }) => nameEn)
    .join();
}
