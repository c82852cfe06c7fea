import { bilingual } from '@/utils/strings/bilingual';

export const setLocationStrings = bilingual(
  {
    title: 'Set location',
    field: 'Coordinates or grid reference',
    hint: 'Such as 53.0104, -6.3275 or 53°0′37″N 6°19′39″W, an Irish Grid reference such as T 123 968, ITM, a plus code or a map link.',
    pointIsIn: 'This point is in',
    pointIsOutside: 'This point is in no townland.',
    save: 'Save',
    byName: 'Find a townland by name',
    towns: 'County towns',
  },
  {
    title: 'Socraigh suíomh',
    field: 'Comhordanáidí nó tagairt eangaí',
    hint: 'Mar shampla 53.0104, -6.3275 nó 53°0′37″N 6°19′39″W, tagairt eangaí ar nós T 123 968, ITM, pluschód nó nasc léarscáile.',
    pointIsIn: 'Tá an pointe anseo',
    pointIsOutside: 'Níl an pointe seo in aon bhaile fearainn.',
    save: 'Sábháil',
    byName: 'Aimsigh baile fearainn de réir ainm',
    towns: 'Bailte contae',
  },
);
