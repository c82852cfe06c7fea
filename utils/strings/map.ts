import { bilingual } from '@/utils/strings/bilingual';

export const mapStrings = bilingual(
  {
    title: 'Map',
    locate: 'Centre on my location',
    youAreIn: (name: string): string => `You are in ${name}`,
    someEstimated: 'Includes estimated boundaries',
    failed: 'The map could not be drawn. The compass and search still work.',
  },
  {
    title: 'Léarscáil',
    locate: 'Láraigh ar mo shuíomh',
    youAreIn: (name) => `Tá tú anseo: ${name}`,
    someEstimated: 'Tá teorainneacha measta san áireamh',
    failed: 'Níorbh fhéidir an léarscáil a tharraingt. Oibríonn an compás agus an cuardach fós.',
  },
);
