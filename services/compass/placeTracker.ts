import { cacheSurroundings } from '@/services/compass/surroundingsCache';
import type { Townlands } from '@/services/townlands/townlands';
import type { Townland } from '@/utils/data/townland';
import { courseBetween } from '@/utils/geometry/nearest';
import { firstStanding, nextStanding, type Standing } from '@/utils/location/currentTownland';
import { type Border, bordersOf, describePlace, type Place } from '@/utils/location/place';
import { isApproximate, isStale, type Position } from '@/utils/location/position';

const UPDATE_MS = 5000;
export const MOVE_M = 10;

interface PlaceListener {
  /** `hasCrossed` is true when the walker has just moved from one townland to another. */
  onPlace(place: Place, hasCrossed: boolean): void;
  onError(): void;
}

interface PlaceTracker {
  moveTo(position: Position): Promise<void>;
  /** Forgets the past, so that the next position sets the townland at once. */
  reset(): void;
}

/** Turns positions into places, every 5 s or 10 m. The latest position always wins. */
export function createPlaceTracker(
  townlands: Townlands,
  listener: PlaceListener,
  now: () => number,
): PlaceTracker {
  const surroundingsAt = cacheSurroundings(townlands);
  let latest: Position | null = null;
  let standing: Standing | null = null;
  let shown: Place | null = null;
  let known: { id: string; borders: Promise<Border[]> } | null = null;

  async function bordersFor(current: Townland | null): Promise<Border[]> {
    if (!current) return [];
    if (known?.id !== current.id) {
      const borders = townlands.neighboursOf(current.id).then((found) => bordersOf(current, found));
      known = { id: current.id, borders };
    }
    return known.borders;
  }

  async function update(position: Position): Promise<void> {
    const surroundings = await surroundingsAt(position);
    if (position !== latest) return;
    const located = surroundings.locate(position.lat, position.lon);
    const follows = shown !== null && position.source === 'gps' && !isStale(shown.position, now());
    standing =
      follows && standing ? nextStanding(standing, position, located) : firstStanding(located);
    const { current } = standing;

    const hasChanged = current?.id !== shown?.current?.id;
    if (follows && shown && !hasChanged && !isNews(shown.position, position)) return;
    const borders = await bordersFor(current);
    if (position !== latest) return;
    shown = describePlace(position, surroundings, current, borders);
    listener.onPlace(shown, follows && hasChanged);
  }

  function reset(): void {
    latest = standing = shown = known = null;
  }

  return {
    reset,
    async moveTo(position) {
      // A new watch can begin with a cached fix that is older than the one in hand.
      if (latest && position.atMs < latest.atMs && latest.atMs <= now()) return;
      latest = position;
      try {
        await update(position);
      } catch {
        if (position !== latest) return;
        reset();
        listener.onError();
      }
    },
  };
}

function isNews(last: Position, next: Position): boolean {
  return (
    Math.abs(next.atMs - last.atMs) >= UPDATE_MS ||
    courseBetween(last, next).distanceM >= MOVE_M ||
    isApproximate(last, null) !== isApproximate(next, null)
  );
}
