import { type Element, ELEMENTS } from '@/services/dataBuild/enrich/glossary/elements';
import type { GlossaryEntry } from '@/utils/data/glossary';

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

/** The entry of a lower-case, unmutated spelling at that place in a name. */
export function entryOf(spelling: string, place: Slot): GlossaryEntry | undefined {
  return ENTRIES.get(`${place} ${spelling}`);
}

function spellingsOf([spellings, meaningEn, meaningGa]: Element): Spelling[] {
  const parsed = spellings
    .split(' | ')
    .flatMap((group, i) =>
      group.split(' ').map((marked) => ({ ...unmark(marked), isStandard: i === 0 })),
    );
  const entry = { elementGa: parsed[0].text, meaningEn, meaningGa: meaningGa ?? null };
  return parsed.map((spelling) => ({ ...spelling, entry }));
}

function unmark(marked: string): Pick<Spelling, 'text' | 'places'> {
  const places = PLACES.filter((place) => marked.includes(MARKS[place]));
  return { text: marked.replace(/\P{L}/gu, ''), places: places.length > 0 ? places : PLACES };
}
