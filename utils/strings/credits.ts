import type { Source } from '@/utils/data/dataVersion';
import { bilingual } from '@/utils/strings/bilingual';

interface Wording {
  name: string;
  /** Said after the source's own notice, which is never translated. */
  terms?: string;
  /** All that the map has room for. */
  brief: string;
}

const OSM = '© OpenStreetMap contributors';
const OMT = '© OpenMapTiles';
const TAILTE = '© Tailte Éireann';

export const creditStrings = bilingual<Record<Source, Wording>>(
  {
    sample: {
      name: 'Hy-Brasil sample',
      terms: 'An invented island. Its names, boundaries and hills are not real.',
      brief: 'An invented island',
    },
    townlands: {
      name: 'Townlands: OpenStreetMap, through townlands.ie',
      terms: 'Open Database Licence',
      brief: OSM,
    },
    tailteBoundaries: { name: 'Boundaries: Tailte Éireann', terms: 'CC BY 4.0', brief: TAILTE },
    tailteNames: { name: 'Names: Tailte Éireann', terms: 'CC BY 4.0', brief: TAILTE },
    osniBoundaries: { name: 'Boundaries: Ordnance Survey of Northern Ireland', brief: 'OSNI' },
    logainm: { name: 'Names: Logainm, the Placenames Database of Ireland', brief: 'Logainm' },
    terrain: { name: 'Heights: Copernicus', brief: 'Copernicus' },
    baseMap: {
      name: 'Water, woods, roads, settlements and summits: OpenStreetMap, through OpenMapTiles',
      terms: 'Open Database Licence',
      brief: OMT,
    },
  },
  {
    sample: {
      name: 'Sampla Uí Bhreasail',
      terms:
        'Oileán samhailteach. Is cumadóireacht iad na hainmneacha, na teorainneacha agus na cnoic.',
      brief: 'Oileán samhailteach',
    },
    townlands: {
      name: 'Bailte fearainn: OpenStreetMap, trí townlands.ie',
      terms: 'Ceadúnas Oscailte Bunachar Sonraí (ODbL)',
      brief: OSM,
    },
    tailteBoundaries: { name: 'Teorainneacha: Tailte Éireann', terms: 'CC BY 4.0', brief: TAILTE },
    tailteNames: { name: 'Ainmneacha: Tailte Éireann', terms: 'CC BY 4.0', brief: TAILTE },
    osniBoundaries: {
      name: 'Teorainneacha: Suirbhéireacht Ordanáis Thuaisceart Éireann',
      brief: 'OSNI',
    },
    logainm: { name: 'Ainmneacha: Logainm, Bunachar Logainmneacha na hÉireann', brief: 'Logainm' },
    terrain: { name: 'Airde na talún: Copernicus', brief: 'Copernicus' },
    baseMap: {
      name: 'Uisce, coillte, bóithre, lonnaíochtaí agus mullaí: OpenStreetMap, trí OpenMapTiles',
      terms: 'Ceadúnas Oscailte Bunachar Sonraí (ODbL)',
      brief: OMT,
    },
  },
);
