import { bySize, type Townland } from '@/utils/data/townland';
import { courseToLines } from '@/utils/geometry/nearest';
import { type LatLon, ringsOf, type Segment } from '@/utils/geometry/outline';
import { boundaryWith } from '@/utils/geometry/sharedBoundary';
import type { Sighting } from '@/utils/location/place';

export interface Border {
  townland: Townland;
  shared: Segment[];
}

export function bordersOf(current: Townland, neighbours: Townland[]): Border[] {
  const sharedWithCurrent = boundaryWith(ringsOf(current));
  return neighbours.map((townland) => ({
    townland,
    shared:
      bySize(townland, current) < 0
        ? sharedWithCurrent(ringsOf(townland))
        : boundaryWith(ringsOf(townland))(ringsOf(current)),
  }));
}

/** The way to the nearest point of each border, clockwise from north. */
export function sightBorders(from: LatLon, borders: Border[]): Sighting[] {
  return borders
    .map(({ townland, shared }) => ({ townland, ...courseToLines(from, shared) }))
    .sort((a, b) => a.bearingDeg - b.bearingDeg);
}
