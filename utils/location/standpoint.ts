import type { Townland } from '@/utils/data/townland';
import { courseToLines, pointAlong } from '@/utils/geometry/nearest';
import { type LatLon, ringsOf, toVertex } from '@/utils/geometry/outline';
import type { Surroundings } from '@/utils/geometry/surroundings';
import { groundAt } from '@/utils/geometry/townlandGrid';

const INSIDE_M = 1;
/** Straight on first. The other ways find the inside of a corner. */
const TURNS_DEG = [0, 20, -20, 40, -40, 60, -60, 80, -80];

/** The point itself if it lies in the townland, or else the nearest that is just inside it. */
export function standpointIn(townland: Townland, point: LatLon, around: Surroundings): LatLon {
  const isInside = ({ lat, lon }: LatLon): boolean => around.locate(lat, lon)?.id === townland.id;
  if (isInside(point)) return point;
  // Where a smaller townland is drawn over this one, the way back is to that one's edge.
  const cover = groundAt([townland], toVertex(point)) && around.locate(point.lat, point.lon);
  const back = courseToLines(point, ringsOf(cover ?? townland));
  const edge = pointAlong(point, back);
  const steps = TURNS_DEG.map((turnDeg) =>
    pointAlong(edge, { bearingDeg: back.bearingDeg + turnDeg, distanceM: INSIDE_M }),
  );
  return steps.find(isInside) ?? edge;
}
