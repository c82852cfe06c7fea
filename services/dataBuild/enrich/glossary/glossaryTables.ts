import { PREFIX_ENTRIES } from '@/services/dataBuild/enrich/glossary/compounds';
import { SPELLINGS } from '@/services/dataBuild/enrich/glossary/lexicon';
import type { GlossaryEntry } from '@/utils/data/glossary';
import { groupBy } from '@/utils/general/groups';

interface GlossaryTables {
  GlossaryWord: (GlossaryEntry & { key: number })[];
  GlossaryItem: { areaKey: number; position: number; wordKey: number }[];
}

const SENSES = groupBy(
  [...new Set([...SPELLINGS.map(({ entry }) => entry), ...PREFIX_ENTRIES])],
  ({ elementGa }) => elementGa,
);

/**
 * Stores each meaning once. `glossaries` has each area's rows, in the order of the areas' keys, and
 * `meanings` replaces their English for the words that it has. A word with several senses, such as
 * bán, keeps its own, since a headword does not say which of them a meaning is for.
 */
export function glossaryTablesOf(
  glossaries: GlossaryEntry[][],
  meanings: Map<string, string>,
): GlossaryTables {
  const words = new Map<string, GlossaryEntry & { key: number }>();
  const GlossaryItem = glossaries.flatMap((entries, i) =>
    entries.map((entry, position) => {
      const hasOneSense = SENSES.get(entry.elementGa)?.length === 1;
      const meaningEn =
        (hasOneSense && meanings.get(entry.elementGa.toLowerCase())) || entry.meaningEn;
      const sense = `${entry.elementGa}: ${meaningEn}`;
      const word = words.get(sense) ?? { ...entry, meaningEn, key: words.size + 1 };
      words.set(sense, word);
      return { areaKey: i + 1, position, wordKey: word.key };
    }),
  );
  return { GlossaryWord: [...words.values()], GlossaryItem };
}
