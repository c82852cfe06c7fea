import { type Level, LEVELS } from '@/utils/data/townland';
import { fold } from '@/utils/search/fold';
import { nearestNames } from '@/utils/search/nearness';
import { isQualifier, spellingsOf, wordsOf } from '@/utils/search/spellings';

/** An area above the townlands. */
export interface Region {
  level: Level;
  key: number;
  countyKeys: number[];
}

export type RegionsByName = Map<string, Region[]>;

/** A later part of an address. It has every region that it may mean, or none if it is unknown. */
export interface Within {
  text: string;
  regions: Region[];
}

/** One way to take what was typed: a name, the level it is said to have and where it is said to be. */
export interface Address {
  name: string;
  level: Level | null;
  within: Within[];
  /** The parts that were dropped to look further afield. */
  leftOut: string[];
}

const LEVEL_WORDS: [Level, string][] = [
  ['townland', 'townland|td|baile fearainn'],
  ['civil_parish', '(?:civil )?parish|par|paroiste(?: dli)?'],
  ['barony', 'barony|baruntacht'],
  ['county', 'county|co|contae'],
  ['province', 'province|cuige'],
];
/** These match folded words, each followed by a space. */
const LEVEL_FORMS = LEVEL_WORDS.map(([level, words]) => ({
  level,
  form: new RegExp(`^((?:in )?(?:the )?(?:${words}) (?:of )?)?(.+? )((?:${words}) )?$`),
}));
const COUNTRY =
  /^((republic of |northern |n )?ireland|(tuaisceart |poblacht na )?h?eire(ann)?|uk|united kingdom|ni|roi) $/;
const MAX_PLACE_WORDS = 6;
/** More than an address has. Only so many are read from the end of longer text. */
const MAX_PLACES = 6;

/**
 * The text is always a name, since "Old Kildare" is one. Its parts after a comma are also where the
 * rest lies, and so are its last words if they are a region's name.
 */
export function addressesOf(
  text: string,
  regionsByName: RegionsByName,
): { addresses: Address[]; unknownPlaces: string[] } {
  const [first = [], ...later] = partsOf(text);
  const places = later
    .slice(-MAX_PLACES)
    .flatMap((words) => readPart(words, words === later[later.length - 1], regionsByName));
  const isKnown = ({ regions }: Within): boolean => regions.length > 0;
  const addresses = splitsOf(first, regionsByName).flatMap((split): Address[] => {
    const within = narrowed([...split.within, ...places.filter(isKnown)]);
    const named = withoutLevel(split.words);
    const asWritten = named.level ? [{ name: split.words.join(' '), level: null }] : [];
    return [...asWritten, named].map((each) => ({ ...each, within, leftOut: [] }));
  });
  if (fold(addresses[0].name) !== fold(text)) {
    addresses.unshift({ name: text, level: null, within: [], leftOut: [] });
  }
  return {
    addresses,
    unknownPlaces: places.filter((place) => !isKnown(place)).map((place) => place.text),
  };
}

/** The addresses with only their largest part, then only their smallest, then none. */
export function widerAddresses(addresses: Address[]): Address[] {
  return addresses.flatMap(({ within, ...address }) => {
    const choices =
      within.length > 1 ? [within.slice(-1), within.slice(0, 1), []] : within.map(() => []);
    return choices.map((kept: Within[]) => ({
      ...address,
      within: kept,
      leftOut: within.filter((place) => !kept.includes(place)).map((place) => place.text),
    }));
  });
}

/** The words between commas, without a country at the end. "X, Upper" is one part. */
function partsOf(text: string): string[][] {
  const parts: string[][] = [];
  for (const words of text.split(/[,;\n]/).map(wordsOf)) {
    if (parts.length > 0 && words.every(isQualifier)) parts[parts.length - 1].push(...words);
    else if (words.length > 0) parts.push(words);
  }
  return withoutCountry(parts);
}

/** "Ireland" alone is still a name to look for. */
function withoutCountry(parts: string[][]): string[][] {
  const [before, last = []] = [parts.slice(0, -1), parts[parts.length - 1]];
  const cut = last.findIndex((_, i) => COUNTRY.test(spaced(last.slice(i))));
  if (cut > 0) return [...before, last.slice(0, cut)];
  return cut === 0 && before.length > 0 ? withoutCountry(before) : parts;
}

/** The words as they stand, and then with each region in turn taken off their end. */
function splitsOf(
  words: string[],
  regionsByName: RegionsByName,
): { words: string[]; within: Within[] }[] {
  const splits = [{ words, within: [] as Within[] }];
  for (let cut = Math.max(1, words.length - MAX_PLACE_WORDS); cut < words.length; cut++) {
    const place = placeNamed(words.slice(cut), regionsByName);
    if (place.regions.length === 0) continue;
    const rest = splitsOf(words.slice(0, cut), regionsByName);
    const placed = rest.map((each) => ({ ...each, within: [...each.within, place] }));
    return [...splits, ...placed].slice(0, MAX_PLACES);
  }
  return splits;
}

/** A part after a comma may be several regions, misspelt or, if it is the last, half typed. */
function readPart(words: string[], isLast: boolean, regionsByName: RegionsByName): Within[] {
  for (const split of splitsOf(words, regionsByName)) {
    const place = placeNamed(split.words, regionsByName);
    if (place.regions.length > 0) return [place, ...split.within];
  }
  // A word such as "County" with nothing after it yet says nothing.
  if (withoutLevel([...words, 'x']).name === 'x') return [];
  const begun = (spellings: string[]): string[] =>
    isLast ? [...regionsByName.keys()].filter((name) => name.startsWith(spellings[0])) : [];
  const nearest = (spellings: string[]): string[] =>
    nearestNames(spellings, regionsByName.keys()).slice(0, 3);
  const place = placeNamed(words, regionsByName, begun);
  return [place.regions.length > 0 ? place : placeNamed(words, regionsByName, nearest)];
}

function placeNamed(
  words: string[],
  regionsByName: RegionsByName,
  namesFor = (spellings: string[]): string[] => spellings,
): Within {
  const { name, level } = withoutLevel(words);
  const regions = namesFor(spellingsOf(name))
    .flatMap((each) => regionsByName.get(each) ?? [])
    .filter((region) => !level || region.level === level);
  return { text: words.join(' '), regions };
}

/** "parish of Raheny" is the civil parish "Raheny". */
function withoutLevel(words: string[]): Pick<Address, 'name' | 'level'> {
  const folded = spaced(words);
  for (const { level, form } of LEVEL_FORMS) {
    const [, before = '', name = '', after = ''] = form.exec(folded) ?? [];
    if (!before && !after) continue;
    const [start, count] = [before, name].map((text) => text.split(' ').length - 1);
    return { name: words.slice(start, start + count).join(' '), level };
  }
  return { name: words.join(' '), level: null };
}

/**
 * An address runs from small to large and ends with its county if it can. So in "Glebe, Donegal,
 * Donegal" the first Donegal is the parish.
 */
function narrowed(places: Within[]): Within[] {
  const rankOf = ({ level }: Region): number => LEVELS.indexOf(level);
  let ceiling = Infinity;
  const fromLast = [...places].reverse().map(({ text, regions }) => {
    const lower = regions.filter((region) => rankOf(region) < ceiling);
    const counties = lower.filter(({ level }) => level === 'county');
    const fitting = counties.length > 0 ? counties : lower;
    if (fitting.length > 0) ceiling = Math.max(...fitting.map(rankOf));
    return { text, regions: fitting.length > 0 ? fitting : regions };
  });
  return fromLast.reverse();
}

function spaced(words: string[]): string {
  return words.map((word) => `${fold(word)} `).join('');
}
