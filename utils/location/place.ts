import { isEstimated, type Townland } from '@/utils/data/townland';
import { FACING_REACH_M } from '@/utils/geometry/facing';
import { type Course, courseBetween, courseToLines, nearestShape } from '@/utils/geometry/nearest';
import { type LatLon, ringsOf } from '@/utils/geometry/outline';
import type { Surroundings } from '@/utils/geometry/surroundings';
import { firstStanding, nextStanding, type Standing } from '@/utils/location/currentTownland';
import { MOVE_M, type Position, STALE_MS } from '@/utils/location/position';
import { standpointIn } from '@/utils/location/standpoint';

/** A boundary that is near stays near for this much further, so that noise cannot make it blink. */
const STAYS_NEAR_M = 15;

export interface Sighting extends Course {
  townland: Townland;
}

/** Where the walker is: a position, and all that follows from it. */
export interface Place extends Standing {
  position: Position;
  surroundings: Surroundings;
  /** What to measure and draw from: the position, or the nearest point to it in `current`. */
  standpoint: LatLon;
  /** A townland so close that the walker may really be in it. */
  nearBoundaryWith: Townland | null;
  /** Outside coverage, the nearest townland within 3 km. */
  nearest: Sighting | null;
}

/** `last` is the place before, whose townland is kept until the fixes show that it was left. */
export function placeAt(position: Position, surroundings: Surroundings, last?: Place): Place {
  const under = surroundings.locate(position.lat, position.lon);
  const nearest = under ? null : sight(position, surroundings.townlands, FACING_REACH_M);
  // A fix on water may be a walker on the shore.
  const located = nearest && nearest.distanceM < position.accuracyM ? nearest.townland : under;
  const standpointOf = (townland: Townland | null): LatLon =>
    townland ? standpointIn(townland, position, surroundings) : position;

  const follows = last && Math.abs(position.atMs - last.position.atMs) <= STALE_MS;
  const { current, doubt } = follows
    ? nextStanding(
        last,
        position,
        located,
        courseBetween(position, standpointOf(last.current)).distanceM,
      )
    : firstStanding(position, located);
  return {
    position,
    surroundings,
    current,
    doubt,
    standpoint: standpointOf(current),
    nearBoundaryWith: nearBoundary(position, surroundings, current, last?.nearBoundaryWith),
    nearest: current ? null : nearest,
  };
}

/** Whether what is measured from one place would be noticeably wrong for the other. */
export function hasMoved(from: Place, to: Place): boolean {
  if (from.position.source === 'simulated' || to.position.source === 'simulated')
    return from !== to;
  return (
    from.current?.id !== to.current?.id ||
    from.position.isApproximate !== to.position.isApproximate ||
    Math.abs(from.position.accuracyM - to.position.accuracyM) >= MOVE_M ||
    courseBetween(from.standpoint, to.standpoint).distanceM >= MOVE_M
  );
}

function nearBoundary(
  position: Position,
  { townlands }: Surroundings,
  current: Townland | null,
  before?: Townland | null,
): Townland | null {
  if (!current || isEstimated(current) || position.isApproximate) return null;
  const withinM = position.accuracyM + current.accuracyM;
  const others = townlands.filter(({ id }) => id !== current.id);
  const nearest = sight(position, others, withinM);
  const stays =
    before &&
    before.id !== current.id &&
    courseToLines(position, ringsOf(before)).distanceM <
      (nearest?.distanceM ?? withinM) + STAYS_NEAR_M;
  return stays ? before : (nearest?.townland ?? null);
}

function sight(from: LatLon, townlands: readonly Townland[], withinM: number): Sighting | null {
  const found = nearestShape(from, townlands, withinM);
  return (
    found && { townland: found.shape, distanceM: found.distanceM, bearingDeg: found.bearingDeg }
  );
}
