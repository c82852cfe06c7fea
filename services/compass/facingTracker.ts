import { MOVE_M } from '@/services/compass/placeTracker';
import { turnDeg } from '@/utils/compass/heading';
import type { Facing } from '@/utils/geometry/facing';
import { courseBetween } from '@/utils/geometry/nearest';
import type { Place } from '@/utils/location/place';

const TURN_DEG = 3;

/** A turn by hand has no jitter to ignore, so Facing follows it exactly. */
export type Motion = 'turning' | 'settled' | 'byHand';

type FacingAt = (place: Place | null, headingDeg: number | null, motion: Motion) => Facing | null;

/** Recomputes Facing after more than 3° or 10 m, and once more when such a turn settles. */
export function createFacingTracker(): FacingAt {
  let last: { place: Place; headingDeg: number; motion: Motion; facing: Facing | null } | null =
    null;

  return (place, headingDeg, motion) => {
    if (!place?.current || headingDeg === null) return (last = null);
    const { position, surroundings, current } = place;
    if (
      last?.place.current?.id !== current.id ||
      (motion === 'settled' && last.motion === 'turning') ||
      Math.abs(turnDeg(last.headingDeg, headingDeg)) > (motion === 'byHand' ? 0 : TURN_DEG) ||
      (place !== last.place && hasMoved(last.place, place))
    ) {
      const facing = surroundings.facing(position.lat, position.lon, headingDeg, current.id);
      last = { place, headingDeg, motion, facing };
    }
    return last.facing;
  };
}

function hasMoved(from: Place, to: Place): boolean {
  const isSet = from.position.source === 'simulated' || to.position.source === 'simulated';
  return isSet || courseBetween(from.position, to.position).distanceM > MOVE_M;
}
