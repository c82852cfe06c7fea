import { formatAcres, formatHectares } from '@/utils/detail/size';
import { bilingual } from '@/utils/strings/bilingual';

const counted = (amount: string, unit: string): string =>
  `${amount} ${unit}${amount === '1' ? '' : 's'}`;
/** A noun stays singular after a number, and seven to ten eclipse it. */
const acresInIrish = (amount: string): string =>
  `${amount} ${/^([789]|10)$/.test(amount) ? 'n-acra' : 'acra'}`;

export const detailStrings = bilingual(
  {
    title: 'Details',
    gone: 'This place is no longer in the app’s data.',
    noIrishName:
      'The app’s sources record no Irish name for this place, though it may well have one.',
    facts: 'Facts',
    area: 'Area',
    size: (areaHa: number): string =>
      `${counted(formatHectares(areaHa), 'hectare')} • ${counted(formatAcres(areaHa), 'acre')}`,
    electoralDivision: 'Electoral division',
    gridReference: 'Irish Grid reference, near its middle',
    parishTownlands: 'All townlands in the parish',
    parts: {
      civil_parish: 'Townlands',
      barony: 'Civil parishes',
      county: 'Baronies',
      province: 'Counties',
    },
    and: 'and',
    /** A name with its level, where the name alone would not tell it. */
    cited: {
      civil_parish: (name: string): string => `${name} civil parish`,
      barony: (name: string): string => `${name} barony`,
    },
    hierarchy: 'Lies in',
    showOnMap: 'Show on the map',
    glossary: 'Words in the Irish name',
    notInGlossary: 'Not in the glossary',
    noGlossary: 'No glossary for this name yet',
    glossaryCaveat:
      'These are the usual meanings of the words, not a researched origin of the name.',
    visits: 'Your visits',
    noVisits: 'None recorded',
    openLogainm: 'Open in placenames database',
    needsConnection: 'Needs connection',
    noLogainmId: 'No placenames database entry is linked to this place.',
    openFailed: 'The page could not be opened.',
  },
  {
    title: 'Sonraí',
    gone: 'Níl an áit seo i sonraí na haipe a thuilleadh.',
    noIrishName:
      'Níl ainm Gaeilge na háite seo i bhfoinsí na haipe, cé gur dócha go bhfuil ceann uirthi.',
    facts: 'Fíricí',
    area: 'Achar',
    size: (areaHa) => `${formatHectares(areaHa)} heicteár • ${acresInIrish(formatAcres(areaHa))}`,
    electoralDivision: 'Toghroinn',
    gridReference: 'Tagairt eangaí, gar don lár',
    parishTownlands: 'Gach baile fearainn sa pharóiste',
    parts: {
      civil_parish: 'Bailte fearainn',
      barony: 'Paróistí dlí',
      county: 'Barúntachtaí',
      province: 'Contaetha',
    },
    and: 'agus',
    // The level follows in brackets, since before the name it would need the genitive.
    cited: {
      civil_parish: (name) => `${name} (paróiste dlí)`,
      barony: (name) => `${name} (barúntacht)`,
    },
    hierarchy: 'Na ranna ina bhfuil an áit',
    showOnMap: 'Taispeáin ar an léarscáil',
    glossary: 'Focail san ainm Gaeilge',
    notInGlossary: 'Gan mhíniú sa ghluais',
    noGlossary: 'Níl gluais ann don ainm seo fós',
    glossaryCaveat: 'Seo gnáthbhrí na bhfocal. Ní taighde ar bhunús an ainm é.',
    visits: 'Do chuairteanna',
    noVisits: 'Níl aon cheann ar taifead',
    openLogainm: 'Oscail sa bhunachar logainmneacha',
    needsConnection: 'Ceangal ag teastáil',
    noLogainmId: 'Níl iontráil sa bhunachar logainmneacha nasctha leis an áit seo.',
    openFailed: 'Níorbh fhéidir an leathanach a oscailt.',
  },
);
