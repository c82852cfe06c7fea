import { bySize, isEstimated, type Townland } from '@/utils/data/townland';
import { FACING_REACH_M } from '@/utils/geometry/facing';
import { type Course, courseToLines, nearestShape } from '@/utils/geometry/nearest';
import { ringsOf, type Segment } from '@/utils/geometry/outline';
import { boundaryWith } from '@/utils/geometry/sharedBoundary';
import type { Surroundings } from '@/utils/geometry/surroundings';
import type { Position } from '@/utils/location/position';

export interface Border {
  townland: Townland;
  shared: Segment[];
}

export interface Sighting extends Course {
  townland: Townland;
}

/** All that the compass knows of one position. */
export interface Place {
  position: Position;
  surroundings: Surroundings;
  /** Null outside coverage. */
  current: Townland | null;
  /** Each with the way to the nearest point of the shared boundary, clockwise from north. */
  neighbours: Sighting[];
  /** A townland so close that the walker may really be in it. */
  nearBoundaryWith: Townland | null;
  /** Outside coverage, the nearest townland within 3 km. */
  nearest: Sighting | null;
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

export function describePlace(
  position: Position,
  surroundings: Surroundings,
  current: Townland | null,
  borders: Border[],
): Place {
  const others = surroundings.townlands.filter(({ id }) => id !== current?.id);
  const sight = (withinM: number): Sighting | null => {
    const found = nearestShape(position, others, withinM);
    return (
      found && { townland: found.shape, distanceM: found.distanceM, bearingDeg: found.bearingDeg }
    );
  };
  const doubtM = current && !isEstimated(current) ? position.accuracyM + current.accuracyM : 0;
  return {
    position,
    surroundings,
    current,
    neighbours: borders
      .map(({ townland, shared }) => ({ townland, ...courseToLines(position, shared) }))
      .sort((a, b) => a.bearingDeg - b.bearingDeg),
    nearBoundaryWith: sight(doubtM)?.townland ?? null,
    nearest: current ? null : sight(FACING_REACH_M),
  };
}
