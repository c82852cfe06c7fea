/** One Irish word of a name, in its dictionary form, with its usual meaning in placenames. */
export interface GlossaryEntry {
  elementGa: string;
  meaningEn: string;
  meaningGa: string | null;
}
