import type { CompassState } from '@/utils/compass/compassState';
import { turnDeg } from '@/utils/compass/heading';
import type { Place } from '@/utils/location/place';

const TURN_DEG = 3;

type Cast = Pick<CompassState, 'facing' | 'facingDeg'>;

/** Recomputes Facing for each new place, after a turn of more than 3°, and when the dial rests. */
export function createFacingTracker(): (state: CompassState) => Cast {
  let castFrom: Place | null = null;

  return ({ dialPlace, headingDeg, isAtRest, facing, facingDeg }) => {
    if (!dialPlace?.current || headingDeg === null) return { facing: null, facingDeg: null };
    const turnedDeg = facingDeg === null ? Infinity : Math.abs(turnDeg(facingDeg, headingDeg));
    if (castFrom === dialPlace && turnedDeg <= (isAtRest ? 0 : TURN_DEG))
      return { facing, facingDeg };
    castFrom = dialPlace;
    const { standpoint, surroundings, current } = dialPlace;
    return {
      facing: surroundings.facing(standpoint.lat, standpoint.lon, headingDeg, current.id),
      facingDeg: headingDeg,
    };
  };
}
