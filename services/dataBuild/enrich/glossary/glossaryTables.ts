import { PREFIX_ENTRIES } from '@/services/dataBuild/enrich/glossary/compounds';
import { SPELLINGS } from '@/services/dataBuild/enrich/glossary/lexicon';
import type { Gloss, GlossaryEntry, GlossaryWord } from '@/utils/data/glossary';
import { groupBy } from '@/utils/general/groups';

interface GlossaryTables {
  GlossaryWord: (GlossaryWord & { key: number })[];
  GlossaryItem: { areaKey: number; position: number; wordKey: number }[];
}

const SENSES = groupBy(
  [...new Set([...SPELLINGS.map(({ entry }) => entry), ...PREFIX_ENTRIES])],
  ({ elementGa }) => elementGa,
);

/**
 * Stores each meaning once. `glosses` is in the order of the areas' keys. `meanings` replaces the
 * English for the words that it has, and the Irish stays.
 */
export function glossaryTablesOf(glosses: Gloss[], meanings: Map<string, string>): GlossaryTables {
  const words = new Map<string, GlossaryWord & { key: number }>();
  const GlossaryItem = glosses.flatMap(({ glossary, unglossed }, i) =>
    [
      ...glossary.map((entry) => withMeaningFrom(meanings, entry)),
      ...unglossed.map((elementGa) => ({ elementGa, meaningEn: null, meaningGa: null })),
    ].map((row, position) => {
      const sense = `${row.elementGa}: ${row.meaningEn}`;
      const word = words.get(sense) ?? { ...row, key: words.size + 1 };
      words.set(sense, word);
      return { areaKey: i + 1, position, wordKey: word.key };
    }),
  );
  return { GlossaryWord: [...words.values()], GlossaryItem };
}

/** A word with several senses, such as bán, keeps its own: a headword does not say which is meant. */
function withMeaningFrom(meanings: Map<string, string>, entry: GlossaryEntry): GlossaryEntry {
  const meaningEn = SENSES.get(entry.elementGa)?.length === 1 && meanings.get(entry.elementGa);
  return meaningEn ? { ...entry, meaningEn } : entry;
}
