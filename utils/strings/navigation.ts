import { bilingual } from '@/utils/strings/bilingual';

export const navigationStrings = bilingual(
  { home: 'Return to the main screen' },
  { home: 'Fill ar an bpríomhscáileán' },
);
