import type { Database } from '@/services/database/Database';
import {
  type Hit,
  hitsContaining,
  hitsNamed,
  hitsStarting,
  namesNear,
  readRegions,
  type Scope,
} from '@/services/townlands/searchIndex';
import { readFoundAreas } from '@/services/townlands/searchRows';
import { type Address, addressesOf, widerAddresses } from '@/utils/search/address';
import { fold } from '@/utils/search/fold';
import {
  byCounty,
  type FoundArea,
  type FoundAreas,
  type Likeness,
  MAX_RESULTS,
} from '@/utils/search/results';
import { spellingsOf, wordsOf } from '@/utils/search/spellings';

/** More than any name has. Namesakes are all read, to be put in order before the list is cut. */
const MAX_NAMESAKES = 500;
/** An area can have several names and counties, and so several rows of the index. */
const ROWS_READ = 4 * MAX_RESULTS;
const MAX_NEAR = 15;
/** With this many partial names, the text is more likely half typed than mistyped. */
const MANY_PARTIAL = 10;

/** Exact names, then those that start with the text or contain it, then near ones. */
export async function searchByName(
  db: Database,
  text: string,
  isTownlandsOnly: boolean,
): Promise<FoundAreas> {
  const regions = wordsOf(text).length > 1 ? await readRegions(db) : new Map();
  const { addresses, unknownPlaces } = addressesOf(text, regions);
  const list = createList(db, isTownlandsOnly);

  const wider = widerAddresses(addresses);
  let notFoundIn: string[] = [];
  async function addElsewhere(add: (addresses: Address[]) => Promise<number>): Promise<void> {
    for (const address of wider) {
      if (notFoundIn.length === 0 && (await add([address])) > 0) notFoundIn = address.leftOut;
    }
  }

  const isExact = (await list.addExact(addresses)) > 0;
  const partialCount = await list.addPartial(addresses);
  if (!isExact && partialCount < MAX_RESULTS) await addElsewhere(list.addExact);
  await list.addNear(addresses, !isExact && partialCount < MANY_PARTIAL);
  // A name that is only similar is offered elsewhere when there is nothing else.
  for (const add of [list.addPartial, list.addNear]) {
    if (list.areas.length === 0) await addElsewhere(add);
  }

  const { areas } = list;
  return {
    areas: areas.slice(0, MAX_RESULTS),
    isCut: areas.length > MAX_RESULTS,
    notFoundIn,
    unknownPlaces,
  };
}

/** Few names have a comma, so text with one is not worth the slower ways of looking. */
function isOneName({ name }: Address): boolean {
  return !name.includes(',');
}

/** Each way of adding leaves out the areas that are listed already, and gives the number it added. */
interface ResultList {
  areas: FoundArea[];
  addExact(addresses: Address[]): Promise<number>;
  addPartial(addresses: Address[]): Promise<number>;
  addNear(addresses: Address[], isWide?: boolean): Promise<number>;
}

function createList(db: Database, isTownlandsOnly: boolean): ResultList {
  const areas: FoundArea[] = [];
  const listed = new Set<number>();
  const nearNames = new Map<string, string[]>();
  // One more than is shown tells that the list was cut.
  const room = (): number => Math.max(0, MAX_RESULTS + 1 - areas.length);
  const scopeOf = ({ within }: Address, limit = ROWS_READ): Scope => ({
    within,
    isTownlandsOnly,
    limit,
  });

  function read(
    hits: Hit[],
    most: number,
    likeness: Likeness,
    address: Address,
  ): Promise<FoundArea[]> {
    const fresh: Hit[] = [];
    for (const hit of hits) {
      if (fresh.length === most) break;
      if (!listed.has(hit.areaKey)) fresh.push(hit);
      listed.add(hit.areaKey);
    }
    return readFoundAreas(db, fresh, likeness, address.leftOut.length > 0);
  }

  function append(found: FoundArea[]): number {
    areas.push(...found);
    return found.length;
  }

  return {
    areas,
    async addExact(addresses) {
      const found: FoundArea[] = [];
      for (const address of addresses) {
        const hits = await hitsNamed(
          db,
          spellingsOf(address.name),
          scopeOf(address, MAX_NAMESAKES),
        );
        // A townland that holds a village of its own name is listed as the village's.
        hits.sort((a, b) => Math.sign(b.landmarkKey) - Math.sign(a.landmarkKey));
        const named = await read(hits, MAX_NAMESAKES, 'exact', address);
        const ofLevel = named.filter(({ level }) => level === address.level);
        found.push(...(ofLevel.length > 0 ? ofLevel : named));
      }
      return append(found.sort(byCounty));
    },

    async addPartial(addresses) {
      let count = 0;
      const lookups = [
        ...addresses.flatMap((address) =>
          spellingsOf(address.name).map((folded) => ({ address, folded, find: hitsStarting })),
        ),
        ...addresses
          .filter(isOneName)
          .map((address) => ({ address, folded: fold(address.name), find: hitsContaining })),
      ];
      for (const { address, folded, find } of lookups) {
        if (!folded || room() === 0) continue;
        count += append(
          await read(await find(db, folded, scopeOf(address)), room(), 'partial', address),
        );
      }
      return count;
    },

    async addNear(addresses, isWide = true) {
      let count = 0;
      for (const address of addresses.filter(isOneName)) {
        const most = Math.min(MAX_NEAR - count, room() - 1);
        if (most <= 0) break;
        const names =
          nearNames.get(address.name) ?? (await namesNear(db, spellingsOf(address.name), isWide));
        nearNames.set(address.name, names);
        count += append(
          await read(await hitsNamed(db, names, scopeOf(address)), most, 'near', address),
        );
      }
      return count;
    },
  };
}
