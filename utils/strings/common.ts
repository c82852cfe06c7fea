import { nameIn } from '@/utils/data/localName';
import type { CountyNames } from '@/utils/data/townland';
import { bilingual } from '@/utils/strings/bilingual';

export const commonStrings = bilingual(
  {
    appName: 'Townland Compass',
    compass: 'Compass',
    back: 'Back',
    close: 'Close',
    loading: 'Loading…',
    tryAgain: 'Try again',
    loadFailed: 'This could not be read.',
    levels: {
      townland: 'Townland',
      civil_parish: 'Civil parish',
      barony: 'Barony',
      county: 'County',
      province: 'Province',
    },
    boundaryEstimated: 'Boundary estimated',
    county: ({ countyEn }: CountyNames): string => (countyEn ? `Co. ${countyEn}` : ''),
    sampleData: 'Sample data',
    sampleDataHelp: 'This island is invented. For Ireland, run “npm run data” while online.',
  },
  {
    appName: 'Compás na mBailte Fearainn',
    compass: 'Compás',
    // "Siar" is also west.
    back: 'Ar ais',
    close: 'Dún',
    loading: 'Á lódáil…',
    tryAgain: 'Bain triail eile as',
    loadFailed: 'Níorbh fhéidir é seo a léamh.',
    levels: {
      townland: 'Baile fearainn',
      civil_parish: 'Paróiste dlí',
      barony: 'Barúntacht',
      county: 'Contae',
      province: 'Cúige',
    },
    boundaryEstimated: 'Teorainn mheasta',
    // "Contae" would need the genitive, which the data lacks.
    county: ({ countyEn, countyGa }) => nameIn('ga', { nameEn: countyEn ?? '', nameGa: countyGa }),
    sampleData: 'Sonraí samplacha',
    sampleDataHelp: 'Oileán cumtha é seo. Chun Éire a fháil, rith “npm run data” agus tú ar líne.',
  },
);
