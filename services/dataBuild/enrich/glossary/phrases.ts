import { unmark } from '@/services/dataBuild/enrich/glossary/lexicon';
import type { Word } from '@/services/dataBuild/enrich/glossary/words';
import type { GlossaryEntry } from '@/utils/data/glossary';
import { unmutated } from '@/utils/irish/mutations';

/** The spellings of each word, dictionary form first. The first word's take an element's marks. */
type Phrase = [firsts: string, seconds: string, meaningEn: string, meaningGa: string];

/** Model-written. Pairs that mean something other than their two words do. */
const PHRASES: Phrase[] = [
  ['^áit', 'tí tighe toighe', 'house site', 'láthair a raibh teach uirthi'],
  ['baile', 'biataigh', 'ballybetagh, a large division of land', 'roinn mhór talún'],
  ['béal béil', 'átha', 'approach to a ford', 'bealach isteach chuig áth'],
  ['+bean +ban +mná', 'rialta', 'nun', "ball d'ord crábhaidh ban"],
  ['+bean +ban +mná', 'uasal uaisle', 'lady', 'bean ardchéime'],
  ['+bean +ban +mná', 'sí', 'banshee, fairy woman', 'síóg mná'],
  ['+bráthair +bráthar +bráithre', 'dubh dubha', 'Dominican friar', 'Doiminiceach'],
  ['+cailleach +caillí', 'dhubh duibhe', 'nun, cormorant', 'bean rialta, broigheall'],
  ['cearc circe', 'fhraoigh', 'grouse', 'éan donnrua sléibhe'],
  ['cloch cloiche', 'mhuilinn muillinn', 'millstone', 'bró'],
  ['cloch cloiche', 'aoil', 'limestone', 'aolchloch'],
  ['coileach coiligh', 'fraoigh', 'grouse cock', 'fireannach na circe fraoigh'],
  ['dá', 'ghlas ghlais', 'two streams', 'dhá shruthán'],
  ['fear fir', 'bréige', 'standing stone, scarecrow', 'gallán, taibhse préachán'],
  ['+fiach +fiaigh +féich', 'dubh duibh', 'raven', 'préachán mór dubh'],
  ['+mac +mic', 'tíre', 'wolf', 'faolchú'],
  ['madra madraí madadh madaidh mada', 'alla allaidh allta', 'wolf', 'mac tíre'],
  ['madra madraí madadh madaidh mada', 'rua ruadh ruaidh', 'fox', 'sionnach'],
  ['madra madraí madadh madaidh mada', 'uisce', 'otter', 'dobharchú'],
  ['muileann muilinn', 'gaoithe', 'windmill', 'muileann a gcasann an ghaoth é'],
  ['sceach sceiche', 'gheal gile', 'whitethorn', 'tor deilgneach a bhfuil bláth bán air'],
  ['teach tí', 'pobail', 'chapel', 'séipéal'],
];

export const PHRASE_SPELLINGS = PHRASES.flatMap(([firsts, seconds, meaningEn, meaningGa]) => {
  const [heads, tails] = [firsts.split(' ').map(unmark), seconds.split(' ')];
  const entry = { elementGa: `${heads[0].text} ${tails[0]}`, meaningEn, meaningGa };
  return heads.flatMap(({ text, places }) =>
    tails.map((tail) => ({ text: `${text} ${unmutated(tail)}`, places, entry })),
  );
});

/** The phrase that two words in a row make, if any. An article between them parts them. */
export function phraseOf(first: Word, second: Word | undefined): GlossaryEntry | undefined {
  if (second?.place !== 'afterWord') return undefined;
  const pair = `${unmutated(first.text)} ${unmutated(second.text)}`;
  return PHRASE_SPELLINGS.find(({ text, places }) => text === pair && places.includes(first.place))
    ?.entry;
}
