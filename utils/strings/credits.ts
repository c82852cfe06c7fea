import type { Source } from '@/utils/data/dataVersion';
import { bilingual } from '@/utils/strings/bilingual';

interface Wording {
  name: string;
  /** Said after the source's own notice, which is never translated. */
  terms?: string;
}

export const creditStrings = bilingual<Record<Source, Wording>>(
  {
    sample: {
      name: 'Hy-Brasil sample',
      terms: 'An invented island. Its names, boundaries and hills are not real.',
    },
    townlands: {
      name: 'Townlands: OpenStreetMap, through townlands.ie',
      terms: 'Open Database Licence',
    },
    tailteBoundaries: { name: 'Boundaries: Tailte Éireann', terms: 'CC BY 4.0 licence' },
    tailteNames: { name: 'Names: Tailte Éireann', terms: 'CC BY 4.0 licence' },
    osniBoundaries: { name: 'Boundaries: Ordnance Survey of Northern Ireland' },
    logainm: { name: 'Names: Logainm, the Placenames Database of Ireland' },
    terrain: { name: 'Heights: Copernicus' },
    baseMap: {
      name: 'Water, woods, roads, settlements and summits: OpenStreetMap, through OpenMapTiles',
      terms: 'Open Database Licence',
    },
  },
  {
    sample: {
      name: 'Sampla Uí Bhreasail',
      terms: 'Oileán cumtha. Ní ann do na hainmneacha, do na teorainneacha ná do na cnoic.',
    },
    townlands: {
      name: 'Bailte fearainn: OpenStreetMap, trí townlands.ie',
      terms: 'Ceadúnas Oscailte Bunachar Sonraí (ODbL)',
    },
    tailteBoundaries: { name: 'Teorainneacha: Tailte Éireann', terms: 'Ceadúnas CC BY 4.0' },
    tailteNames: { name: 'Ainmneacha: Tailte Éireann', terms: 'Ceadúnas CC BY 4.0' },
    osniBoundaries: {
      name: 'Teorainneacha: Suirbhéireacht Ordanáis Thuaisceart Éireann',
    },
    logainm: { name: 'Ainmneacha: Logainm, Bunachar Logainmneacha na hÉireann' },
    terrain: { name: 'Airde na talún: Copernicus' },
    baseMap: {
      name: 'Uisce, coillte, bóithre, lonnaíochtaí agus mullaí: OpenStreetMap, trí OpenMapTiles',
      terms: 'Ceadúnas Oscailte Bunachar Sonraí (ODbL)',
    },
  },
);
