import { fold } from '@/utils/search/fold';

export const MAX_SEARCH_LENGTH = 200;
export const MAX_MATCHES = 50;
const COUNTY_WORD = /^(co|county|contae)$/;

export interface CountyName {
  foldedName: string;
  countyKey: number;
}

interface SearchTerm {
  folded: string;
  /** Null for anywhere. */
  countyKeys: number[] | null;
}

/**
 * The ways to take what was typed. It is always a name, since "Old Kildare" is one. Where its last
 * words are a county, the rest is also a name in that county.
 */
export function searchTermsOf(text: string, counties: CountyName[]): SearchTerm[] {
  const words = text
    .split(/(,)|[\s.]+/)
    .filter(Boolean)
    .map((word) => (word === ',' ? word : fold(word)));
  const terms: SearchTerm[] = [{ folded: fold(text), countyKeys: null }];
  for (let cut = 1; cut < words.length; cut++) {
    const hasCountyWord = COUNTY_WORD.test(words[cut - 1]);
    const place = fold(words.slice(cut).join(''));
    // Irish lenites a county after "Contae": Co. Chill Dara.
    const spellings = [place, place.replace(/^([bcdfgmpst])h/, '$1')];
    // After a comma or "Co." the county may be half typed.
    const mayBePartial = hasCountyWord || words[cut - 1] === ',';
    const found = counties.filter(({ foldedName }) =>
      spellings.some((spelling) =>
        mayBePartial ? foldedName.startsWith(spelling) : foldedName === spelling,
      ),
    );
    if (!place || found.length === 0) continue;
    const name = fold(words.slice(0, hasCountyWord ? cut - 1 : cut).join(''));
    terms.push({
      folded: name || found[0].foldedName,
      countyKeys: found.map(({ countyKey }) => countyKey),
    });
  }
  return terms.filter(({ folded }) => folded);
}
