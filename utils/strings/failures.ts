import { bilingual } from '@/utils/strings/bilingual';

export const failureStrings = bilingual(
  {
    blocking: {
      damaged: {
        title: 'Reinstall the app',
        body: 'The townland data could not be opened. If the phone is full, free some space and try again first, because removing the app also removes your history.',
      },
      inUse: {
        title: 'Open in another tab',
        body: 'Another tab is using this app’s data, which has been left as it is. Close that tab and try again.',
      },
      unexpected: {
        title: 'Something went wrong',
        body: 'Your history and settings are safe.',
      },
    },
    storage: {
      corrupt: 'Your saved history was damaged. It has been set aside and a new one started.',
      locked: 'History and settings are in use elsewhere, so changes are not being saved.',
      newer: 'History and settings were saved by a newer version. Update the app to use them.',
      full: 'The storage is full, so the last change was not saved. What was saved before is safe.',
      failed: 'History or settings could not be read or saved.',
    },
  },
  {
    blocking: {
      damaged: {
        title: 'Athshuiteáil an aip',
        body: 'Níorbh fhéidir sonraí na mbailte fearainn a oscailt. Má tá an fón lán, déan spás agus bain triail eile as ar dtús, mar imíonn do stair leis an aip.',
      },
      inUse: {
        title: 'Ar oscailt i gcluaisín eile',
        body: 'Tá sonraí na haipe in úsáid ag cluaisín eile, agus fágadh mar atá iad. Dún an cluaisín sin agus bain triail eile as.',
      },
      unexpected: {
        title: 'Tharla earráid',
        body: 'Tá do stair agus do shocruithe slán.',
      },
    },
    storage: {
      corrupt: 'Bhí damáiste déanta do do stair. Cuireadh ar leataobh í agus tosaíodh ceann nua.',
      locked:
        'Tá an stair agus na socruithe in úsáid in áit eile, mar sin níl athruithe á sábháil.',
      newer:
        'Shábháil leagan níos nuaí an stair agus na socruithe. Nuashonraigh an aip chun iad a úsáid.',
      full: 'Tá an stóras lán, mar sin níor sábháladh an t-athrú deireanach. Tá gach rud roimhe sin slán.',
      failed: 'Níorbh fhéidir an stair nó na socruithe a léamh nó a shábháil.',
    },
  },
);
