import { bilingual } from '@/utils/strings/bilingual';

export const tourStrings = bilingual(
  {
    next: 'Next',
    skip: 'Skip',
    finish: 'Continue',
    progress: (step: number, count: number): string => `${step} of ${count}`,
    slides: [
      {
        title: 'Every field lies in a townland',
        body: 'Townlands are Ireland’s smallest and oldest land divisions. There are about 61,000, and most of their names come from Irish.',
      },
      {
        title: 'Point your phone at the next hill',
        body: 'The compass names the townland you stand in and the one you face. The map shows them all, with their parishes, baronies and counties.',
      },
      {
        title: 'No signal, no account, no tracking',
        body: 'Everything is on your phone, and nothing leaves it unless you share it. The app asks for your location, and uses it only while it is open or recording a walk that you started.',
      },
    ],
  },
  {
    next: 'Ar aghaidh',
    skip: 'Léim thairis',
    finish: 'Lean ort',
    progress: (step, count) => `${step} as ${count}`,
    slides: [
      {
        title: 'Tá gach gort i mbaile fearainn',
        body: 'Is iad na bailte fearainn na ranna talún is lú agus is sine in Éirinn. Tá thart ar 61,000 díobh ann, agus is ón nGaeilge a thagann formhór na n-ainmneacha.',
      },
      {
        title: 'Dírigh d’fhón ar an gcéad chnoc eile',
        body: 'Ainmníonn an compás an baile fearainn ina bhfuil tú agus an ceann os do chomhair. Tá siad go léir ar an léarscáil, leis na paróistí, na barúntachtaí agus na contaetha.',
      },
      {
        title: 'Gan chomhartha, gan chuntas, gan rianú',
        body: 'Tá gach rud ar d’fhón, agus ní fhágann aon rud é mura gcomhroinneann tú féin é. Iarrann an aip do shuíomh, agus ní úsáideann sí é ach fad atá sí ar oscailt nó ag taifeadadh siúlóide a thosaigh tú.',
      },
    ],
  },
);
