import type { Outlook } from '@/utils/compass/compassState';
import { isInIreland } from '@/utils/coordinates/ireland';
import type { Place } from '@/utils/location/place';

/** Where the View is drawn from. Abroad there are no heights, and all would be drawn as sea. */
export function viewPlaceOf({ dialPlace }: Outlook): Place | null {
  if (!dialPlace) return null;
  const isCovered = dialPlace.current || dialPlace.nearest || isInIreland(dialPlace.position);
  return isCovered ? dialPlace : null;
}
