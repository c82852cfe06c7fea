import type { HeadingState } from '@/utils/compass/compassState';
import { turnDeg } from '@/utils/compass/heading';
import type { Townland } from '@/utils/data/townland';
import { courseBetween } from '@/utils/geometry/nearest';
import type { LocationState } from '@/utils/location/locationState';
import type { Position, SimulatedLocation } from '@/utils/location/position';

/** Smaller changes than these are a still phone's noise, and are not worth a frame. */
const LEAST_TURN_DEG = 4;
const LEAST_MOVE_M = 2;

export interface Walker {
  position: Position | undefined;
  townland: Townland | null;
  /** In a townland or close to one, so that a map of the spot shows something. */
  isNearLand: boolean;
  /** False once the position is only the last known. */
  isLive: boolean;
  /** Null unless it can be trusted. */
  headingDeg: number | null;
  simulatedLocation: SimulatedLocation | null;
}

/** Keeps what is `shown` wherever the change is too small to see. */
export function walkerOf(location: LocationState, heading: HeadingState, shown?: Walker): Walker {
  const { place, staleMinutes, simulatedLocation } = location;
  const isLive = staleMinutes === null;
  const hasHeading = heading.isTurnedByHand || (heading.isHeadingLive && !heading.isHeadingPoor);
  return {
    position: steady(shown?.position, place?.position, isSameSpot),
    townland: steady(shown?.townland, place?.current ?? null, (a, b) => a.id === b.id),
    isNearLand: !!(place?.current ?? place?.nearest),
    isLive,
    headingDeg: steady(
      shown?.headingDeg,
      isLive && hasHeading ? heading.headingDeg : null,
      (a, b) => Math.abs(turnDeg(a, b)) < LEAST_TURN_DEG,
    ),
    simulatedLocation,
  };
}

function steady<T>(
  shown: T | undefined,
  next: T,
  isAlike: (a: NonNullable<T>, b: NonNullable<T>) => boolean,
): T {
  return shown != null && next != null && isAlike(shown, next) ? shown : next;
}

function isSameSpot(a: Position, b: Position): boolean {
  return (
    courseBetween(a, b).distanceM < LEAST_MOVE_M &&
    Math.abs(a.accuracyM - b.accuracyM) < LEAST_MOVE_M
  );
}
