import { unmutated, withoutMarkedPrefixes } from '@/utils/irish/mutations';
import { fold } from '@/utils/search/fold';

const SHORT_FORMS = {
  upper: 'up upr uppr',
  lower: 'lr lwr lowr',
  north: 'n nth',
  south: 's sth',
  east: 'e',
  west: 'w',
  middle: 'mid',
  great: 'gt',
  little: 'lt lit',
  mount: 'mt',
  mountain: 'mtn',
  saint: 'st',
  demesne: 'dem dmn demense',
  island: 'is isl',
  park: 'pk',
  road: 'rd',
};
const FULL_WORDS = new Map(
  Object.entries(SHORT_FORMS).flatMap(([word, forms]) =>
    forms.split(' ').map((form) => [form, word]),
  ),
);
/** Words that tell a place's divisions apart, and which are written before or after its name. */
const QUALIFIERS = 'upper lower north south east west middle great big little old new'.split(' ');
const LAST_QUALIFIERS = new RegExp(`(${QUALIFIERS.join('|')})+$`);
const MIN_STEM = 3;
const IRISH_ARTICLE = /^(an|na)$/;

export function wordsOf(text: string): string[] {
  return text.split(/[\s.,;/()\-–—]+/).filter(fold);
}

export function isQualifier(word: string): boolean {
  return QUALIFIERS.includes(inFull(fold(word)));
}

/** Folded, with no "The", short forms in full and qualifiers last: "Upr Mt Cashel" is "mountcashelupper". */
export function plainEnglish(name: string): string {
  const words = wordsOf(name).map(fold);
  if (words.length < 2) return words.join('');
  if (words[0] === 'the') words.shift();
  const full = words.map(inFull);
  // At the end of a name, "Mt" is a mountain.
  if (words[words.length - 1] === 'mt') full[full.length - 1] = 'mountain';
  return [...full.filter((word) => !isQualifier(word)), ...full.filter(isQualifier).sort()].join(
    '',
  );
}

/** Folded, with no articles or mutations: "An Mhóin Mhór" is "moinmor". */
export function plainIrish(name: string): string {
  return wordsOf(withoutMarkedPrefixes(name.normalize('NFC')))
    .map(fold)
    .filter((word) => !IRISH_ARTICLE.test(word))
    .map(unmutated)
    .join('');
}

/** The folded forms under which typed text is looked up. One word is taken only as it stands. */
export function spellingsOf(name: string): string[] {
  const others = wordsOf(name).length > 1 ? [plainEnglish(name), plainIrish(name)] : [];
  return [...new Set([fold(name), ...others])].filter(Boolean);
}

/** A folded name without its last qualifiers: "murloughupper" is "murlough". */
export function stemOf(folded: string): string {
  const stem = folded.replace(LAST_QUALIFIERS, '');
  return stem.length < MIN_STEM ? folded : stem;
}

function inFull(word: string): string {
  return FULL_WORDS.get(word) ?? word;
}
