import type { Names } from '@/utils/data/townland';
import type { LatLon } from '@/utils/geometry/outline';
import { fold } from '@/utils/search/fold';

export interface CountyFacts {
  names: string[];
  jurisdiction: 'IE' | 'NI';
  town: LatLon & { labelEn: string; labelGa: string };
}

type Row = [
  names: string,
  jurisdiction: 'IE' | 'NI',
  en: string,
  ga: string,
  lat: number,
  lon: number,
];

/** What no source file says: each county's other names, its jurisdiction and its county town. */
const ROWS: Row[] = [
  ['Antrim', 'NI', 'Antrim', 'Aontroim', 54.715, -6.214],
  ['Armagh', 'NI', 'Armagh', 'Ard Mhacha', 54.349, -6.654],
  ['Carlow', 'IE', 'Carlow', 'Ceatharlach', 52.836, -6.926],
  ['Cavan', 'IE', 'Cavan', 'An Cabhán', 53.991, -7.36],
  ['Clare', 'IE', 'Ennis', 'Inis', 52.844, -8.986],
  ['Cork', 'IE', 'Cork', 'Corcaigh', 51.898, -8.474],
  ['Donegal', 'IE', 'Lifford', 'Leifear', 54.834, -7.484],
  ['Down', 'NI', 'Downpatrick', 'Dún Pádraig', 54.328, -5.715],
  ['Dublin', 'IE', 'Dublin', 'Baile Átha Cliath', 53.349, -6.26],
  ['Fermanagh', 'NI', 'Enniskillen', 'Inis Ceithleann', 54.345, -7.638],
  ['Galway', 'IE', 'Galway', 'Gaillimh', 53.274, -9.049],
  ['Kerry', 'IE', 'Tralee', 'Trá Lí', 52.27, -9.702],
  ['Kildare', 'IE', 'Naas', 'An Nás', 53.217, -6.664],
  ['Kilkenny', 'IE', 'Kilkenny', 'Cill Chainnigh', 52.652, -7.253],
  ['Laois', 'IE', 'Portlaoise', 'Port Laoise', 53.034, -7.3],
  ['Leitrim', 'IE', 'Carrick-on-Shannon', 'Cora Droma Rúisc', 53.947, -8.09],
  ['Limerick', 'IE', 'Limerick', 'Luimneach', 52.662, -8.627],
  ['Londonderry;Derry', 'NI', 'Coleraine', 'Cúil Raithin', 55.132, -6.668],
  ['Longford', 'IE', 'Longford', 'An Longfort', 53.727, -7.798],
  ['Louth', 'IE', 'Dundalk', 'Dún Dealgan', 54.004, -6.402],
  ['Mayo', 'IE', 'Castlebar', 'Caisleán an Bharraigh', 53.855, -9.298],
  ['Meath', 'IE', 'Navan', 'An Uaimh', 53.652, -6.686],
  ['Monaghan', 'IE', 'Monaghan', 'Muineachán', 54.248, -6.969],
  ['Offaly', 'IE', 'Tullamore', 'Tulach Mhór', 53.274, -7.492],
  ['Roscommon', 'IE', 'Roscommon', 'Ros Comáin', 53.631, -8.19],
  ['Sligo', 'IE', 'Sligo', 'Sligeach', 54.27, -8.473],
  ['Tipperary', 'IE', 'Clonmel', 'Cluain Meala', 52.355, -7.704],
  ['Tyrone', 'NI', 'Omagh', 'An Ómaigh', 54.599, -7.302],
  ['Waterford', 'IE', 'Waterford', 'Port Láirge', 52.259, -7.112],
  ['Westmeath', 'IE', 'Mullingar', 'An Muileann gCearr', 53.526, -7.339],
  ['Wexford', 'IE', 'Wexford', 'Loch Garman', 52.337, -6.463],
  ['Wicklow', 'IE', 'Wicklow', 'Cill Mhantáin', 52.979, -6.044],
];

export const COUNTIES: CountyFacts[] = ROWS.map(
  ([names, jurisdiction, labelEn, labelGa, lat, lon]) => ({
    names: names.split(';'),
    jurisdiction,
    town: { labelEn, labelGa, lat, lon },
  }),
);

export function factsOf(county: Names, table: CountyFacts[]): CountyFacts | undefined {
  const given = county.nameEn.split('/').map(fold);
  return table.find(({ names }) => names.some((name) => given.includes(fold(name))));
}
