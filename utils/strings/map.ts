import { bilingual } from '@/utils/strings/bilingual';

export const mapStrings = bilingual(
  {
    title: 'Map',
    locate: 'Centre on my location',
    noPosition: 'There is no location to centre on. Turn location on, or set one on the Compass.',
    someEstimated: 'Includes estimated boundaries',
    failed: 'The map could not be drawn. The compass and search still work.',
  },
  {
    title: 'Léarscáil',
    locate: 'Láraigh ar mo shuíomh',
    noPosition: 'Níl suíomh ar bith ann. Cuir an suíomh ar siúl, nó socraigh ceann ar an gCompás.',
    someEstimated: 'Tá teorainneacha measta san áireamh',
    failed: 'Níorbh fhéidir an léarscáil a tharraingt. Oibríonn an compás agus an cuardach fós.',
  },
);
