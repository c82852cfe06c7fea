import type { GlossaryEntry } from '@/utils/data/glossary';

interface GlossaryTables {
  GlossaryWord: (GlossaryEntry & { key: number })[];
  GlossaryItem: { areaKey: number; position: number; wordKey: number }[];
}

/**
 * Stores each meaning once. `glossaries` has each area's rows, in the order of the areas' keys, and
 * `meanings` replaces their English for the words that it has.
 */
export function glossaryTablesOf(
  glossaries: GlossaryEntry[][],
  meanings: Map<string, string>,
): GlossaryTables {
  const words = new Map<string, GlossaryEntry & { key: number }>();
  const GlossaryItem = glossaries.flatMap((entries, i) =>
    entries.map((entry, position) => {
      const meaningEn = meanings.get(entry.elementGa.toLowerCase()) ?? entry.meaningEn;
      const sense = `${entry.elementGa}: ${meaningEn}`;
      const word = words.get(sense) ?? { ...entry, meaningEn, key: words.size + 1 };
      words.set(sense, word);
      return { areaKey: i + 1, position, wordKey: word.key };
    }),
  );
  return { GlossaryWord: [...words.values()], GlossaryItem };
}
