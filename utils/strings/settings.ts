import { type Bilingual, bilingual } from '@/utils/strings/bilingual';

/** Each language is named in itself. */
export const LANGUAGE_NAMES: Bilingual<string> = { en: 'English', ga: 'Gaeilge' };

export const settingsStrings = bilingual(
  {
    title: 'Settings',
    language: 'Interface language',
    privacy: 'Your history stays on this phone. It is not backed up, or copied to a new phone.',
    keepAwake: 'Keep the screen on',
    keepAwakeHelp: 'While the Compass is showing and following your location',
    replayTour: 'Replay the tour',
    about: 'About',
    appVersion: 'App version',
    dataVersion: 'Data version',
    sources: 'Data sources',
  },
  {
    title: 'Socruithe',
    language: 'Teanga an chomhéadain',
    privacy:
      'Fanann do stair ar an bhfón seo. Ní dhéantar cúltaca di agus ní chóipeáiltear chuig fón nua í.',
    keepAwake: 'Coinnigh an scáileán ar siúl',
    keepAwakeHelp: 'Fad atá an Compás ar taispeáint agus do shuíomh á leanúint aige',
    replayTour: 'Féach ar an réamhrá arís',
    about: 'Eolas',
    appVersion: 'Leagan na haipe',
    dataVersion: 'Leagan na sonraí',
    sources: 'Foinsí na sonraí',
  },
);
