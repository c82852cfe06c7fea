import { bilingual } from '@/utils/strings/bilingual';

export const walkStrings = bilingual(
  {
    record: 'Record a walk',
    recordHelp:
      'Keeps recording visits with the phone locked, for up to 12 hours. No track is kept.',
    notInBrowser: 'A browser cannot record with the screen off. The phone app can.',
    stopRecording: 'Stop recording the walk',
    stop: 'Stop',
    recordAgain: 'Record again',
    notices: {
      starting: 'Starting to record…',
      on: 'Recording a walk',
      cutShort: 'Your walk was cut short when the app closed. The visits until then are saved.',
      timeUp: 'Your walk stopped recording after 12 hours. Its visits are saved.',
      needsPrecise: 'To record a walk, turn on location and allow precise location for this app.',
      failed: 'The phone would not start recording the walk.',
    },
    systemNotice: {
      title: 'Recording a walk',
      body: 'Saving the townlands that you visit. Open the app to stop.',
    },
  },
  {
    record: 'Taifead siúlóid',
    recordHelp:
      'Taifeadtar cuairteanna agus an fón faoi ghlas, ar feadh suas le 12 uair an chloig. Ní stóráiltear do bhealach.',
    notInBrowser:
      'Ní féidir le brabhsálaí taifeadadh agus an scáileán múchta. Is féidir é sin a dhéanamh san aip don fhón.',
    stopRecording: 'Stad de thaifeadadh na siúlóide',
    stop: 'Stad',
    recordAgain: 'Taifead arís',
    notices: {
      starting: 'Ag tosú ar an taifeadadh…',
      on: 'Siúlóid á taifeadadh',
      cutShort:
        'Tháinig deireadh le taifeadadh do shiúlóide nuair a dúnadh an aip. Tá na cuairteanna go dtí sin sábháilte.',
      timeUp:
        'Tháinig deireadh le taifeadadh do shiúlóide tar éis 12 uair an chloig. Tá na cuairteanna sábháilte.',
      needsPrecise:
        'Chun siúlóid a thaifeadadh, cuir an suíomh ar siúl agus ceadaigh suíomh beacht don aip seo.',
      failed: 'Níorbh fhéidir tosú ar an tsiúlóid a thaifeadadh.',
    },
    systemNotice: {
      title: 'Siúlóid á taifeadadh',
      body: 'Tá na bailte fearainn a dtugann tú cuairt orthu á sábháil. Oscail an aip chun stad.',
    },
  },
);
