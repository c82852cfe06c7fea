import { type Element, ELEMENTS } from '@/services/dataBuild/enrich/glossary/elements';
import type { GlossaryEntry } from '@/utils/data/glossary';
import { fold } from '@/utils/search/fold';

/** Where a word stands in a name. A leading article does not count as a word. */
export type Slot = 'first' | 'afterArticle' | 'afterWord';

interface Spelling {
  text: string;
  /** False for datives, older forms and dialect, which the standard tables leave out. */
  isStandard: boolean;
  places: Slot[];
  entry: GlossaryEntry;
}

const MARKS: Record<Slot, string> = { first: '^', afterArticle: '+', afterWord: '>' };
const PLACES = Object.keys(MARKS) as Slot[];

export const SPELLINGS: Spelling[] = ELEMENTS.flatMap(spellingsOf);

const ENTRIES = new Map(
  SPELLINGS.flatMap(({ text, places, entry }) =>
    places.map((place) => [`${place} ${text}`, entry] as const),
  ),
);

/** Without its fada a word of two letters is too often another word, as ré is. */
const FIRST_WORDS_WITHOUT_FADAS = new Map(
  SPELLINGS.filter(({ text, places }) => text.length > 2 && places.includes('first')).map(
    ({ text, entry }) => [fold(text), entry],
  ),
);

/** Regular datives and plurals. */
const FIRST_WORD_ENDINGS: [ending: RegExp, dictionaryEnding: string][] = [
  [/aigh$/, 'ach'],
  [/igh$/, 'each'],
  [/acha$/, 'ach'],
  [/áin$/, 'án'],
  [/íní$/, 'ín'],
  [/óga$/, 'óg'],
];

/**
 * The entry of a lower-case, unmutated spelling at that place in a name. A first word is also read
 * through a regular ending or lost fadas. Later in a name that would misread people's names.
 */
export function entryOf(spelling: string, place: Slot): GlossaryEntry | undefined {
  const listed = ENTRIES.get(`${place} ${spelling}`);
  if (listed || place !== 'first') return listed;
  const rule = FIRST_WORD_ENDINGS.find(([ending]) => ending.test(spelling));
  const inflected = rule && ENTRIES.get(`${place} ${spelling.replace(...rule)}`);
  return inflected ?? FIRST_WORDS_WITHOUT_FADAS.get(spelling);
}

function spellingsOf([spellings, meaningEn, meaningGa]: Element): Spelling[] {
  const parsed = spellings
    .split(' | ')
    .flatMap((group, i) =>
      group.split(' ').map((marked) => ({ ...unmark(marked), isStandard: i === 0 })),
    );
  const entry = { elementGa: parsed[0].text, meaningEn, meaningGa };
  return parsed.map((spelling) => ({ ...spelling, entry }));
}

export function unmark(marked: string): Pick<Spelling, 'text' | 'places'> {
  const places = PLACES.filter((place) => marked.includes(MARKS[place]));
  return { text: marked.replace(/\P{L}/gu, ''), places: places.length > 0 ? places : PLACES };
}
