import { bilingual } from '@/utils/strings/bilingual';

export const offlineStrings = bilingual(
  {
    title: 'Use offline',
    stages: {
      downloading: 'Downloading the townlands…',
      saving: 'Saving the map for use offline…',
      ready: 'Ready for use offline',
      outdated: 'An update is ready',
      failed: 'Not yet saved for use offline. Check the connection and the free space.',
      unavailable: 'The app cannot be saved for use offline here.',
    },
    restart: 'Restart',
    mayBeCleared:
      'The browser refused to keep this app’s storage for good, so it may clear the app and your history. Adding the app to your home screen makes that less likely.',
  },
  {
    title: 'Úsáid as líne',
    stages: {
      downloading: 'Na bailte fearainn á n-íoslódáil…',
      saving: 'An léarscáil á sábháil le húsáid as líne…',
      ready: 'Réidh le húsáid as líne',
      outdated: 'Tá leagan nua réidh',
      failed: 'Níl an aip sábháilte le húsáid as líne fós. Seiceáil an ceangal agus an spás saor.',
      unavailable: 'Ní féidir an aip a shábháil le húsáid as líne anseo.',
    },
    restart: 'Atosaigh',
    mayBeCleared:
      'Dhiúltaigh an brabhsálaí stóras na haipe seo a choinneáil go buan, mar sin d’fhéadfadh sé an aip agus do stair a scriosadh. Is lú an baol sin má chuireann tú an aip ar do scáileán baile.',
  },
);
