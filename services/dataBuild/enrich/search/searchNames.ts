import type { AreaFacts } from '@/services/dataBuild/shape/area';
import { fold } from '@/utils/search/fold';

export type AllNames = Pick<AreaFacts, 'nameEn' | 'nameGa' | 'otherNames'>;

/** Every folded name that finds an area: each in full, each half of "X or Y", and with no article. */
export function searchNamesOf({ nameEn, nameGa, otherNames }: AllNames): string[] {
  const names = [nameEn, nameGa ?? '', ...otherNames]
    .flatMap(withHalves)
    .flatMap((name) => [
      name,
      name.replace(/^(An t(?=[A-ZÁÉÍÓÚ])|Na h(?=[AEIOUÁÉÍÓÚ])|An |Na |The )/, ''),
    ]);
  return [...new Set(names.map(fold))].filter(Boolean);
}

export function withHalves(name: string): string[] {
  return [name, ...name.split(/ (?:or|nó) /)];
}
