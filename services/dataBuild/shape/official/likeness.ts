import { type AllNames, searchNamesOf } from '@/services/dataBuild/enrich/search/searchNames';

const QUALIFIER = /\s*\(.*\)/;

/** The folded names by which two publishers may know one place. */
export function spellingsOf(names: AllNames): string[] {
  const unqualified = names.nameEn.replace(QUALIFIER, '');
  return searchNamesOf({ ...names, otherNames: [...names.otherNames, unqualified] });
}

/** From 0 to 1: the share of letter pairs that the two closest spellings have in common. */
export function likenessOf(ours: string[], theirs: string[]): number {
  return Math.max(0, ...ours.flatMap((a) => theirs.map((b) => diceOf(a, b))));
}

function diceOf(a: string, b: string): number {
  const unpaired = pairsOf(b);
  const common = pairsOf(a).filter((pair) => {
    const at = unpaired.indexOf(pair);
    return at >= 0 && unpaired.splice(at, 1);
  });
  return (2 * common.length) / (a.length + b.length + 2);
}

/** With the first and last letters paired with nothing. */
function pairsOf(word: string): string[] {
  return [...word, ''].map((letter, i) => (word[i - 1] ?? ' ') + letter);
}
