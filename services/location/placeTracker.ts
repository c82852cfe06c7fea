import { cacheSurroundings } from '@/services/location/surroundingsCache';
import type { Townlands } from '@/services/townlands/townlands';
import { type Place, placeAt } from '@/utils/location/place';
import type { Position } from '@/utils/location/position';

export interface PlaceTracker {
  latest(): Place | null;
  /** Null if a later position, or a reset, overtook this one while its surroundings were read. */
  moveTo(position: Position): Promise<Place | null>;
  /** Forgets the past, so that the next position sets the townland at once. */
  reset(): void;
}

/** Turns a run of positions into places. */
export function createPlaceTracker(townlands: Townlands): PlaceTracker {
  const surroundingsAt = cacheSurroundings(townlands);
  let wanted: Position | undefined;
  let place: Place | undefined;

  return {
    latest: () => place ?? null,
    async moveTo(position) {
      wanted = position;
      const surroundings = await surroundingsAt(position).catch((error) => {
        // The cache has logged it, and it matters only to the position that is still wanted.
        if (position === wanted) throw error;
      });
      if (!surroundings || position !== wanted) return null;
      return (place = placeAt(position, surroundings, place));
    },
    reset() {
      wanted = place = undefined;
    },
  };
}
