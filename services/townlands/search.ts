import type { Database } from '@/services/database/Database';
import { townlandAt } from '@/services/townlands/areas';
import { searchByName } from '@/services/townlands/searchByName';
import type { Townland } from '@/utils/data/townland';
import type { LatLon } from '@/utils/geometry/outline';
import { type FoundAreas, MAX_SEARCH_LENGTH } from '@/utils/search/results';
import { withoutPostalCode } from '@/utils/typedLocation/codes';
import { LINK, nameInLink } from '@/utils/typedLocation/links';
import type { Refusal } from '@/utils/typedLocation/reading';
import { isMeantAsLocation, readTypedLocation } from '@/utils/typedLocation/readTypedLocation';

export type SearchOutcome =
  | ({ kind: 'names' } & FoundAreas)
  | { kind: 'point'; point: LatLon; townland: Townland | null }
  | { kind: 'refused'; refusal: Refusal }
  | { kind: 'tooLong' };

/** Takes a name, an address or anything that Set location can read. */
export async function searchFor(
  db: Database,
  text: string,
  isTownlandsOnly = false,
): Promise<SearchOutcome> {
  const reading = readTypedLocation(text);
  if ('lat' in reading) {
    return { kind: 'point', point: reading, townland: await townlandAt(db, reading) };
  }
  const refused = isMeantAsLocation(reading) ? ({ kind: 'refused', ...reading } as const) : null;
  if (reading.refusal === 'tooLong') return { kind: 'refused', ...reading };
  // A link with no coordinates, or an address with an Eircode, may still have a name in it.
  const link = LINK.exec(text)?.[0];
  const name = withoutPostalCode(link ? nameInLink(link) : text);
  if (name.length > MAX_SEARCH_LENGTH) return refused ?? { kind: 'tooLong' };
  const found = await searchByName(db, name, isTownlandsOnly);
  return refused && found.areas.length === 0 ? refused : { kind: 'names', ...found };
}

/**
 * Searches as the user types. One search runs at a time, so a fix never waits behind more than one
 * query. Text that is typed over while it waits is skipped, and gives null.
 */
export function createSearcher(
  db: Database,
  isTownlandsOnly: boolean,
): (text: string) => Promise<SearchOutcome | null> {
  let running: Promise<unknown> = Promise.resolve();
  let latest = 0;
  return (text) => {
    const turn = ++latest;
    const run = (): Promise<SearchOutcome> | null =>
      turn === latest && text.trim() ? searchFor(db, text, isTownlandsOnly) : null;
    const outcome = running.then(run, run);
    running = outcome;
    return outcome;
  };
}
