import { bilingual } from '@/utils/strings/bilingual';

export const shareStrings = bilingual(
  {
    share: 'Share',
    copied: 'Copied to the clipboard',
    failed: 'This could not be shared. Try again.',
  },
  {
    share: 'Comhroinn',
    copied: 'Cóipeáilte chuig an ngearrthaisce',
    failed: 'Níorbh fhéidir é seo a chomhroinnt. Bain triail eile as.',
  },
);
