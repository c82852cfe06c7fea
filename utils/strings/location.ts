import { bilingual } from '@/utils/strings/bilingual';

export const locationStrings = bilingual(
  {
    banners: {
      locating: 'Locating…',
      locationOff: 'Location off — enable in Settings or set a location',
      approximateOnly:
        'Only your approximate location is shared. Turn on precise location for this app in the phone’s Settings.',
      simulated: 'Simulated location',
      outside: 'Outside coverage',
      tooVague: 'Your location is too vague to name a townland.',
      unreadable: 'The townland data could not be read here.',
    },
    whyOutside: {
      water: 'You are on water, which is in no townland.',
      noneHere: 'This ground is in no townland. Some places, such as central Dublin, have none.',
      waterOrNone: 'You are on water, or in a place such as central Dublin that has no townlands.',
      abroad: 'You are away from Ireland.',
    },
    advice:
      'Move to where you can see open sky. With no phone signal, a first fix can take a few minutes.',
    openSettings: 'Open Settings',
    useMyLocation: 'Use my location',
    setLocation: 'Set location…',
    headingAccess: {
      needed: 'This browser asks before it shares the compass.',
      allow: 'Turn on the compass',
      refused: 'The compass was not allowed. Close and reopen the browser to be asked again.',
    },
    noFix: 'No location yet',
    lastKnown: 'Last known',
    minutesAgo: (count: number): string => `${count} min ago`,
    hoursAgo: (count: number): string => `${count} h ago`,
    approximate: 'Approximate',
  },
  {
    banners: {
      locating: 'Do shuíomh á aimsiú…',
      locationOff: 'Suíomh múchta — cuir ar siúl sna Socruithe é nó socraigh suíomh',
      approximateOnly:
        'Níl ach do gharshuíomh á chomhroinnt. Cuir an suíomh beacht ar siúl don aip seo i Socruithe an fhóin.',
      simulated: 'Suíomh ionsamhlaithe',
      outside: 'Lasmuigh de na bailte fearainn',
      tooVague: 'Níl do shuíomh cruinn go leor chun baile fearainn a ainmniú.',
      unreadable: 'Níorbh fhéidir sonraí na mbailte fearainn a léamh anseo.',
    },
    whyOutside: {
      water: 'Tá tú ar uisce nach bhfuil in aon bhaile fearainn.',
      noneHere:
        'Níl an talamh seo in aon bhaile fearainn. Tá áiteanna ann nach bhfuil ceann ar bith iontu, lár Bhaile Átha Cliath mar shampla.',
      waterOrNone:
        'Tá tú ar uisce, nó in áit nach bhfuil bailte fearainn inti, lár Bhaile Átha Cliath mar shampla.',
      abroad: 'Níl tú in Éirinn.',
    },
    advice:
      'Téigh go háit a bhfuil radharc agat ar an spéir. Mura bhfuil comhartha fóin agat, b’fhéidir go mbeidh ort fanacht cúpla nóiméad.',
    openSettings: 'Oscail na Socruithe',
    useMyLocation: 'Úsáid mo shuíomh',
    setLocation: 'Socraigh suíomh…',
    headingAccess: {
      needed: 'Iarrann an brabhsálaí seo cead sula gcomhroinneann sé an compás.',
      allow: 'Cuir an compás ar siúl',
      refused:
        'Níor ceadaíodh an compás. Dún an brabhsálaí agus oscail arís é chun go n-iarrfar cead athuair.',
    },
    noFix: 'Níl suíomh ann fós',
    lastKnown: 'An suíomh is déanaí',
    minutesAgo: (count) => `${count} nóim ó shin`,
    hoursAgo: (count) => `${count} u ó shin`,
    approximate: 'Garshuíomh',
  },
);
