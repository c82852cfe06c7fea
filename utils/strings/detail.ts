import { bilingual } from '@/utils/strings/bilingual';

export const detailStrings = bilingual(
  {
    title: 'Details',
    gone: 'This place is no longer in the app’s data.',
    hectares: (amount: string): string => `${amount} hectares`,
    hierarchy: 'Lies in',
    showOnMap: 'Show on the map',
    glossary: 'Words in the Irish name',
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
    hectares: (amount) => `${amount} heicteár`,
    hierarchy: 'Suite laistigh de',
    showOnMap: 'Taispeáin ar an léarscáil',
    glossary: 'Focail san ainm Gaeilge',
    noGlossary: 'Níl gluais ann don ainm seo fós',
    glossaryCaveat: 'Seo gnáthbhrí na bhfocal. Ní taighde ar bhunús an ainm é.',
    visits: 'Do chuairteanna',
    noVisits: 'Níl aon cheann ar taifead',
    openLogainm: 'Oscail sa bhunachar logainmneacha',
    needsConnection: 'Ceangal de dhíth',
    noLogainmId: 'Níl iontráil sa bhunachar logainmneacha nasctha leis an áit seo.',
    openFailed: 'Níorbh fhéidir an leathanach a oscailt.',
  },
);
