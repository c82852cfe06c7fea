import type { Names } from '@/utils/data/townland';

/** Keeps a label within Latin-1, so that the map never asks for glyphs that are not bundled. */
export function toMapText(name: string): string {
  return (
    name
      .normalize()
      .replace(/[‘’]/g, "'")
      .replace(/[“”]/g, '"')
      .replace(/[‐-―]/g, '-')
      // The old spelling's dot over a consonant is today's h.
      .replace(/[^ -ÿ]/g, (letter) => letter.normalize('NFKD').replace('\u0307', 'h'))
      .replace(/[^ -ÿ]/g, '')
  );
}

/** The name fields of a map feature. */
export function labelsOf({ nameEn, nameGa }: Names): { en: string; ga?: string } {
  return { en: toMapText(nameEn), ...(nameGa && nameGa !== nameEn && { ga: toMapText(nameGa) }) };
}
