import { bilingual } from '@/utils/strings/bilingual';

export const failureStrings = bilingual(
  {
    blocking: {
      damaged: {
        title: 'Reinstall the app',
        body: 'The townland data is damaged. Try again first, because removing the app also removes your history.',
      },
      noRoom: {
        title: 'Free some space',
        body: 'There is no room on the phone for the townland data. Free about 100 MB and try again. Keep the app, because removing it also removes your history.',
      },
      notFetched: {
        title: 'The download did not finish',
        body: 'The townlands have to be downloaded once. Check the connection and try again. Your history and settings are safe.',
      },
      insecure: {
        title: 'This needs a secure address',
        body: 'Browsers give location and storage only to secure sites. Open the app at an address that begins with https.',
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
      corrupt:
        'Your saved history was damaged. It has been set aside, and what could be read was kept. Recording may now be off: see History.',
      locked: 'History and settings are in use elsewhere, so changes are not being saved.',
      newer: 'History and settings were saved by a newer version. Update the app to use them.',
      full: 'The storage is full. What was saved is safe, and new visits and settings will be saved once there is room.',
      failed: 'History or settings could not be read or saved.',
    },
  },
  {
    blocking: {
      damaged: {
        title: 'Athshuiteáil an aip',
        body: 'Tá damáiste déanta do shonraí na mbailte fearainn. Bain triail eile as ar dtús, mar scriostar do stair má bhaineann tú an aip.',
      },
      noRoom: {
        title: 'Déan spás ar an bhfón',
        body: 'Níl spás ar an bhfón do shonraí na mbailte fearainn. Déan thart ar 100 MB de spás agus bain triail eile as. Coinnigh an aip, mar scriostar do stair má bhaineann tú í.',
      },
      notFetched: {
        title: 'Níor críochnaíodh an íoslódáil',
        body: 'Ní mór na bailte fearainn a íoslódáil uair amháin. Seiceáil an ceangal agus bain triail eile as. Tá do stair agus do shocruithe slán.',
      },
      insecure: {
        title: 'Tá seoladh slán ag teastáil',
        body: 'Ní cheadaíonn brabhsálaithe suíomh ná stóras ach do láithreáin shlána. Oscail an aip ag seoladh a thosaíonn le https.',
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
      corrupt:
        'Bhí damáiste déanta do do stair. Cuireadh ar leataobh í, agus coinníodh an méid di a bhí inléite. B’fhéidir go bhfuil an taifeadadh múchta anois: féach ar an Stair.',
      locked:
        'Tá an stair agus na socruithe in úsáid in áit eile, mar sin níl athruithe á sábháil.',
      newer:
        'Is leagan níos nuaí a shábháil an stair agus na socruithe. Nuashonraigh an aip chun iad a úsáid.',
      full: 'Tá an stóras lán. Tá gach rud a sábháladh slán, agus sábhálfar cuairteanna agus socruithe nua nuair a bheidh spás ann.',
      failed: 'Níorbh fhéidir an stair nó na socruithe a léamh nó a shábháil.',
    },
  },
);
