import { stemOf } from '@/utils/search/spellings';

/** Shorter names are near too many others to be worth guessing at. */
export const MIN_NEAR_LENGTH = 4;
const CONSONANTS = [...'bdfgjklmnprst'];
const VOWELS = 'aeiouy';
const ALIKE = 'ck cq kq cg fv bv vw uw sz cs dt mn bp xs'.split(' ');
/** What each slip costs. Anglicised names vary most in their vowels, doubling and silent letters. */
const COST = { silent: 2, vowel: 4, alike: 5, swap: 7, other: 9, qualifier: 3 };
const CLOSE_COST = 2 * COST.vowel;

/** The consonants that are heard in a folded name, which most of its spellings share. */
export function consonantsOf(folded: string): string {
  return folded
    .replace(/^kn/, 'n')
    .replace(/g+h/g, '')
    .replace(/ph|v/g, 'f')
    .replace(/[cq]/g, 'k')
    .replace(/x/g, 'ks')
    .replace(/z/g, 's')
    .replace(/(.)\1+/g, '$1')
    .replace(/[aeiouyhw]/g, '');
}

/** The consonants with one of them dropped, added, changed or swapped with the next. */
export function slipsOf(consonants: string): string[] {
  const slips = [];
  for (let i = 0; i <= consonants.length; i++) {
    const [head, tail] = [consonants.slice(0, i), consonants.slice(i)];
    const rest = tail.slice(1);
    slips.push(head + rest, head + rest.charAt(0) + tail.charAt(0) + rest.slice(1));
    // A stray letter may have split a doubled one.
    if (head.endsWith(rest[0])) slips.push(head + rest.slice(1));
    for (const letter of CONSONANTS) slips.push(head + letter + tail, head + letter + rest);
  }
  return slips;
}

/** Those of the folded names that are near any of the spellings, the nearest first. */
export function nearestNames(
  spellings: string[],
  names: Iterable<string>,
  isWide = true,
): string[] {
  const measures = spellings.filter(({ length }) => length >= MIN_NEAR_LENGTH).map(measureFrom);
  const near: [name: string, cost: number][] = [];
  for (const name of names) {
    let least = Infinity;
    for (const costOf of measures) least = Math.min(least, costOf(name));
    if (least < (isWide ? Infinity : CLOSE_COST)) near.push([name, least]);
  }
  return near.sort((a, b) => a[1] - b[1]).map(([name]) => name);
}

/** A name may have a qualifier that the spelling lacks, or lack one that it has. */
function measureFrom(spelling: string): (name: string) => number {
  const stem = stemOf(spelling);
  const [fromWhole, fromStem] = [spelling, stem].map(distanceFrom);
  return (name) => {
    const nameStem = stemOf(name);
    const whole = fromWhole(name);
    if (stem === spelling && nameStem === name) return whole;
    return Math.min(whole, fromStem(nameStem) + COST.qualifier);
  };
}

const SUBSTITUTIONS = new Uint8Array(128 * 128).fill(COST.other);
for (const [pairs, cost] of [
  [ALIKE, COST.alike],
  [[...VOWELS].flatMap((a) => [...VOWELS].map((b) => a + b)), COST.vowel],
  [['iy'], COST.silent],
] as const) {
  for (const pair of pairs) {
    const [a, b] = [pair.charCodeAt(0), pair.charCodeAt(1)];
    SUBSTITUTIONS[a * 128 + b] = SUBSTITUTIONS[b * 128 + a] = cost;
  }
}

/** What it costs to leave out the letter at `i`. */
function dropCost(text: string, i: number): number {
  const letter = text[i];
  const next = text[i + 1];
  const isSilent =
    letter === text[i - 1] ||
    letter === 'h' ||
    (letter === 'g' && next === 'h') ||
    (letter === 'c' && next === 'k') ||
    (letter === 'k' && (next === 'n' || text[i - 1] === 'c')) ||
    (letter === 'e' && !next);
  if (isSilent) return COST.silent;
  return letter === 'w' || VOWELS.includes(letter) ? COST.vowel : COST.other;
}

/** A weighted edit distance, or Infinity past a limit that grows with the spelling's length. */
function distanceFrom(spelling: string): (name: string) => number {
  const { length } = spelling;
  const limit = Math.min(length + 4, 16);
  const drops = Array.from(spelling, (_, i) => dropCost(spelling, i));
  const first = [0];
  drops.forEach((cost, i) => first.push(first[i] + cost));
  const rows = [[...first], [...first], [...first]];

  return (name) => {
    if (Math.abs(name.length - length) > 4) return Infinity;
    let [before, above] = [first, first];
    for (let j = 0; j < name.length; j++) {
      const row = rows[j % 3];
      const code = name.charCodeAt(j);
      const drop = dropCost(name, j);
      let least = (row[0] = above[0] + drop);
      for (let i = 0; i < length; i++) {
        const typed = spelling.charCodeAt(i);
        let cost = above[i] + (typed === code ? 0 : SUBSTITUTIONS[typed * 128 + code]);
        if (above[i + 1] + drop < cost) cost = above[i + 1] + drop;
        if (row[i] + drops[i] < cost) cost = row[i] + drops[i];
        if (i && j && typed === name.charCodeAt(j - 1) && code === spelling.charCodeAt(i - 1)) {
          cost = Math.min(cost, before[i - 1] + COST.swap);
        }
        row[i + 1] = cost;
        if (cost < least) least = cost;
      }
      // A swap can still undo part of this row's cost.
      if (least > limit + COST.other - COST.swap) return Infinity;
      before = above;
      above = row;
    }
    return above[length] > limit ? Infinity : above[length];
  };
}
