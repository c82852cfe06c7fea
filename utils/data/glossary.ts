/** One Irish word or phrase of a name, in its dictionary form, with its usual meaning in placenames. */
export interface GlossaryEntry {
  elementGa: string;
  meaningEn: string;
  meaningGa: string;
}

export interface Gloss {
  glossary: GlossaryEntry[];
  /** The parts of the name that have no row, as written. Empty when no part has one. */
  unglossed: string[];
}

/** As stored. A part of a name that the glossary lacks is a word with no meanings. */
export type GlossaryWord = GlossaryEntry | { elementGa: string; meaningEn: null; meaningGa: null };
