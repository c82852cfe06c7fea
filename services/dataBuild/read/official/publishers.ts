import type { Source } from '@/utils/data/dataVersion';

export interface Publisher {
  name: string;
  /** What the ids of its townlands start with. */
  prefix: string;
  /** Each field's names in the known editions, in capitals. A shapefile cuts them to ten letters. */
  fields: Record<'id' | 'nameEn' | 'nameGa' | 'logainmId', string[]>;
  /** How its outlines are credited. */
  source: Source;
}

export const TAILTE: Publisher = {
  name: 'Tailte Éireann',
  prefix: 't',
  fields: {
    id: ['TD_ID', 'GUID'],
    nameEn: ['TD_ENGLISH', 'ENGLISH', 'ENG_NAME_VALUE', 'ENG_NAME_V'],
    nameGa: ['TD_GAEILGE', 'GAEILGE', 'GLE_NAME_VALUE', 'GLE_NAME_V'],
    logainmId: ['LOGAINM_ID'],
  },
  source: 'tailteBoundaries',
};

const OSNI: Publisher = {
  name: 'Ordnance Survey of Northern Ireland',
  prefix: 'n',
  fields: {
    id: ['TOWNLAND_I', 'TOWNLAND_ID'],
    nameEn: ['TOWNLANDNA', 'TOWNLANDNAME'],
    nameGa: [],
    logainmId: [],
  },
  source: 'osniBoundaries',
};

export const PUBLISHERS = [TAILTE, OSNI];
