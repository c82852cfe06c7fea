import { fold } from '@/utils/search/fold';

/** Names that no source gives: those in old records, and Irish genitives, which follow "Contae". */
const OTHER_NAMES: Record<string, string> = {
  antrim: 'Aontroim;Aontroma',
  armagh: 'Ard Mhacha',
  carlow: 'Ceatharlach;Cheatharlach;Catherlough',
  cavan: 'An Cabhán;an Chabháin',
  clare: 'An Clár;an Chláir',
  cork: 'Corcaigh;Chorcaí',
  donegal: 'Dún na nGall;Dhún na nGall;Tír Chonaill;Tirconnell;Tyrconnell',
  down: 'An Dún;an Dúin',
  dublin: 'Baile Átha Cliath;Bhaile Átha Cliath;Átha Cliath',
  fermanagh: 'Fear Manach;Fhear Manach',
  galway: 'Gaillimh;na Gaillimhe',
  kerry: 'Ciarraí;Chiarraí',
  kildare: 'Cill Dara;Chill Dara',
  kilkenny: 'Cill Chainnigh;Chill Chainnigh',
  laois: "Laoise;Queen's County;Queen's;Leix;Laoighis",
  leitrim: 'Liatroim;Liatroma',
  limerick: 'Luimneach;Luimnigh',
  londonderry: "Doire;Dhoire;L'Derry",
  longford: 'An Longfort;an Longfoirt',
  louth: 'Lú',
  mayo: 'Maigh Eo;Mhaigh Eo',
  meath: 'An Mhí;na Mí',
  monaghan: 'Muineachán;Mhuineacháin',
  offaly: "Uíbh Fhailí;King's County;King's",
  roscommon: 'Ros Comáin',
  sligo: 'Sligeach;Shligigh',
  tipperary: 'Tiobraid Árann;Thiobraid Árann;Tipperary North Riding;Tipperary South Riding',
  tyrone: 'Tír Eoghain;Thír Eoghain',
  waterford: 'Port Láirge;Phort Láirge',
  westmeath: 'An Iarmhí;na hIarmhí',
  wexford: 'Loch Garman',
  wicklow: 'Cill Mhantáin;Chill Mhantáin',
  connacht: 'Chonnacht;Connaught',
  leinster: 'Laighean',
  munster: 'Mumhan',
  ulster: 'Uladh',
};

/** For a county or province, given the names that it has. */
export function otherRegionNames(names: string[]): string[] {
  return names.flatMap((name) => OTHER_NAMES[fold(name)]?.split(';') ?? []);
}
