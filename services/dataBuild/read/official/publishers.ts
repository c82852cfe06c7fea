import type { SourceCredit } from '@/utils/data/dataVersion';

export interface Publisher {
  name: string;
  /** What the ids of its townlands start with. */
  prefix: string;
  /** Each field's names in the known editions, in capitals. A shapefile cuts them to ten letters. */
  fields: Record<'id' | 'nameEn' | 'nameGa' | 'logainmId', string[]>;
  credit(year: string): string;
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
  credit: () => '© Tailte Éireann. CC BY 4.0.',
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
  credit: (year) =>
    `Contains LPS Intellectual Property © Crown copyright and database right (${year}). This information is licensed under the terms of the Open Government Licence.`,
};

export const PUBLISHERS = [TAILTE, OSNI];

export function creditOf(publisher: Publisher, what: string, date: string): SourceCredit {
  return { name: `${publisher.name}, ${what}`, date, credit: publisher.credit(date.slice(0, 4)) };
}
