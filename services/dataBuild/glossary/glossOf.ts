import type { GlossaryEntry } from '@/utils/glossary';

const TABLE: GlossaryEntry[] = [
  { elementGa: 'baile', meaningEn: 'townland, town, homestead', meaningGa: 'áit chónaithe' },
  { elementGa: 'cill', meaningEn: 'church', meaningGa: 'eaglais' },
  { elementGa: 'cnoc', meaningEn: 'hill', meaningGa: 'ardán talún' },
];

export function glossOf(nameGa: string): GlossaryEntry[] {
  const words = new Set(nameGa.toLowerCase().split(' '));
  return [...words].flatMap((word) => TABLE.filter(({ elementGa }) => elementGa === word));
}
