import type { AllNames } from '@/services/dataBuild/enrich/search/searchNames';
import type { Names } from '@/utils/data/townland';
import type { LatLon } from '@/utils/geometry/outline';
import { fold } from '@/utils/search/fold';

export interface CountyFacts {
  names: string[];
  /** `titles` have "Contae" and the genitive, as in Contae Chorcaí for the plain Corcaigh. */
  irish?: { plain: string; titles: string[] };
  jurisdiction: 'IE' | 'NI';
  town: LatLon & { labelEn: string; labelGa: string };
}

type Row = [
  names: string,
  plainIrishAndGenitives: string,
  jurisdiction: 'IE' | 'NI',
  en: string,
  ga: string,
  lat: number,
  lon: number,
];

/** What no source file says: each county's other names, its jurisdiction and its county town. */
// prettier-ignore
const ROWS: Row[] = [
  ['Antrim', 'Aontroim;Aontroma', 'NI', 'Antrim', 'Aontroim', 54.715, -6.214],
  ['Armagh', 'Ard Mhacha;Ard Mhacha', 'NI', 'Armagh', 'Ard Mhacha', 54.349, -6.654],
  ['Carlow', 'Ceatharlach;Cheatharlach', 'IE', 'Carlow', 'Ceatharlach', 52.836, -6.926],
  ['Cavan', 'An Cabhán;an Chabháin', 'IE', 'Cavan', 'An Cabhán', 53.991, -7.36],
  ['Clare', 'An Clár;an Chláir', 'IE', 'Ennis', 'Inis', 52.844, -8.986],
  ['Cork', 'Corcaigh;Chorcaí', 'IE', 'Cork', 'Corcaigh', 51.898, -8.474],
  ['Donegal', 'Dún na nGall;Dhún na nGall', 'IE', 'Lifford', 'Leifear', 54.834, -7.484],
  ['Down', 'An Dún;an Dúin', 'NI', 'Downpatrick', 'Dún Pádraig', 54.328, -5.715],
  ['Dublin', 'Baile Átha Cliath;Bhaile Átha Cliath;Átha Cliath', 'IE', 'Dublin', 'Baile Átha Cliath', 53.349, -6.26],
  ['Fermanagh', 'Fear Manach;Fhear Manach', 'NI', 'Enniskillen', 'Inis Ceithleann', 54.345, -7.638],
  ['Galway', 'Gaillimh;na Gaillimhe', 'IE', 'Galway', 'Gaillimh', 53.274, -9.049],
  ['Kerry', 'Ciarraí;Chiarraí', 'IE', 'Tralee', 'Trá Lí', 52.27, -9.702],
  ['Kildare', 'Cill Dara;Chill Dara', 'IE', 'Naas', 'An Nás', 53.217, -6.664],
  ['Kilkenny', 'Cill Chainnigh;Chill Chainnigh', 'IE', 'Kilkenny', 'Cill Chainnigh', 52.652, -7.253],
  ['Laois', 'Laois;Laoise', 'IE', 'Portlaoise', 'Port Laoise', 53.034, -7.3],
  ['Leitrim', 'Liatroim;Liatroma', 'IE', 'Carrick-on-Shannon', 'Cora Droma Rúisc', 53.947, -8.09],
  ['Limerick', 'Luimneach;Luimnigh', 'IE', 'Limerick', 'Luimneach', 52.662, -8.627],
  ['Londonderry;Derry', 'Doire;Dhoire', 'NI', 'Coleraine', 'Cúil Raithin', 55.132, -6.668],
  ['Longford', 'An Longfort;an Longfoirt', 'IE', 'Longford', 'An Longfort', 53.727, -7.798],
  ['Louth', 'Lú;Lú', 'IE', 'Dundalk', 'Dún Dealgan', 54.004, -6.402],
  ['Mayo', 'Maigh Eo;Mhaigh Eo', 'IE', 'Castlebar', 'Caisleán an Bharraigh', 53.855, -9.298],
  ['Meath', 'An Mhí;na Mí', 'IE', 'Navan', 'An Uaimh', 53.652, -6.686],
  ['Monaghan', 'Muineachán;Mhuineacháin', 'IE', 'Monaghan', 'Muineachán', 54.248, -6.969],
  ['Offaly', 'Uíbh Fhailí;Uíbh Fhailí', 'IE', 'Tullamore', 'Tulach Mhór', 53.274, -7.492],
  ['Roscommon', 'Ros Comáin;Ros Comáin', 'IE', 'Roscommon', 'Ros Comáin', 53.631, -8.19],
  ['Sligo', 'Sligeach;Shligigh', 'IE', 'Sligo', 'Sligeach', 54.27, -8.473],
  ['Tipperary', 'Tiobraid Árann;Thiobraid Árann', 'IE', 'Clonmel', 'Cluain Meala', 52.355, -7.704],
  ['Tyrone', 'Tír Eoghain;Thír Eoghain', 'NI', 'Omagh', 'An Ómaigh', 54.599, -7.302],
  ['Waterford', 'Port Láirge;Phort Láirge', 'IE', 'Waterford', 'Port Láirge', 52.259, -7.112],
  ['Westmeath', 'An Iarmhí;na hIarmhí', 'IE', 'Mullingar', 'An Muileann gCearr', 53.526, -7.339],
  ['Wexford', 'Loch Garman;Loch Garman', 'IE', 'Wexford', 'Loch Garman', 52.337, -6.463],
  ['Wicklow', 'Cill Mhantáin;Chill Mhantáin', 'IE', 'Wicklow', 'Cill Mhantáin', 52.979, -6.044],
];

export const COUNTIES: CountyFacts[] = ROWS.map(
  ([names, irishNames, jurisdiction, labelEn, labelGa, lat, lon]) => {
    const [plain, ...genitives] = irishNames.split(';');
    return {
      names: names.split(';'),
      irish: { plain, titles: genitives.map((genitive) => `Contae ${genitive}`) },
      jurisdiction,
      town: { labelEn, labelGa, lat, lon },
    };
  },
);

export function factsOf(county: Names, table: CountyFacts[]): CountyFacts | undefined {
  const given = county.nameEn.split('/').map(fold);
  return table.find(({ names }) => names.some((name) => given.includes(fold(name))));
}

/** A county shows its plain Irish name, and every other form of either name still finds it. */
export function namesOfCounty(county: AllNames, facts: CountyFacts | undefined): AllNames {
  const { nameEn, nameGa, otherNames } = county;
  const irish = facts?.irish ? [facts.irish.plain, ...facts.irish.titles] : [];
  return {
    nameEn,
    nameGa: facts?.irish?.plain ?? nameGa,
    otherNames: [...otherNames, ...(facts?.names ?? []), ...irish, ...(nameGa ? [nameGa] : [])],
  };
}
