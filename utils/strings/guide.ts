import { bilingual } from '@/utils/strings/bilingual';

export const guideStrings = bilingual(
  {
    start: 'Guide me there',
    end: 'Stop guiding',
    caution: 'A straight line, not a right of way',
    waiting: 'Waiting for your location',
    arrived: 'You have arrived',
  },
  {
    start: 'Treoraigh ann mé',
    end: 'Stad den treorú',
    caution: 'Líne dhíreach í, ní cead slí',
    waiting: 'Ag fanacht le do shuíomh',
    arrived: 'Tá ceann scríbe bainte amach agat',
  },
);
