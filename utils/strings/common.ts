import { bilingual } from '@/utils/strings/bilingual';
import type { CountyNames } from '@/utils/townland';

export const commonStrings = bilingual(
  {
    appName: 'Townland Compass',
    compass: 'Compass',
    back: 'Back',
    close: 'Close',
    loading: 'Loading…',
    tryAgain: 'Try again',
    loadFailed: 'This could not be read.',
    noIrishName: 'No Irish name recorded',
    boundaryEstimated: 'Boundary estimated',
    county: ({ countyEn }: CountyNames): string => (countyEn ? `Co. ${countyEn}` : ''),
    sampleData: 'Sample data',
    sampleDataHelp: 'This island is invented. For Ireland, run “npm run data” while online.',
  },
  {
    appName: 'Compás na mBailte Fearainn',
    compass: 'Compás',
    back: 'Siar',
    close: 'Dún',
    loading: 'Á lódáil…',
    tryAgain: 'Bain triail eile as',
    loadFailed: 'Níorbh fhéidir é seo a léamh.',
    noIrishName: 'Níl ainm Gaeilge ar taifead',
    boundaryEstimated: 'Teorainn mheasta',
    // "Contae" would need the genitive, which the data lacks.
    county: ({ countyEn, countyGa }) => countyGa ?? countyEn ?? '',
    sampleData: 'Sonraí samplacha',
    sampleDataHelp: 'Oileán cumtha é seo. Chun Éire a fháil, rith “npm run data” agus tú ar líne.',
  },
);
