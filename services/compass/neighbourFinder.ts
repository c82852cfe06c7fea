import { logError } from '@/services/diagnostics/errorLog';
import type { Townlands } from '@/services/townlands/townlands';
import type { Outlook } from '@/utils/compass/compassState';
import { type Border, bordersOf, sightBorders } from '@/utils/compass/neighbours';
import type { Place } from '@/utils/location/place';

/** Reads a townland's borders once, and measures to them from each place in it. */
export function createNeighbourFinder(
  townlands: Townlands,
): (place: Place) => Promise<Outlook['neighbours']> {
  let known: { id: string; borders: Promise<Border[]> } | null = null;

  return async ({ current, standpoint }) => {
    if (!current) return null;
    if (known?.id !== current.id) {
      const borders = townlands.neighboursOf(current.id).then((found) => bordersOf(current, found));
      known = { id: current.id, borders };
    }
    try {
      return sightBorders(standpoint, await known.borders);
    } catch (error) {
      logError('Reading the neighbours', error);
      known = null;
      return 'unreadable';
    }
  };
}
