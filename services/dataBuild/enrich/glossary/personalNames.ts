import type { Word } from '@/services/dataBuild/enrich/glossary/words';
import { unmutated } from '@/utils/irish/mutations';

const setOf = (words: string): Set<string> => new Set(words.split(' '));

/** The next word is a person's name, even after an article: Mhic an Bhaird. */
const NAME_STARTS = setOf(
  'ó o uí ui í ua uíbh mac mic mag mág mig meic ní nic naomh san mo giolla gilla ' +
    'clann clainne cloinne muintir muintire cineál sliocht síol',
);
/** Inside a surname these carry it on for a word: Uí Mhaoil Dhúin, Mhic Con Mara. */
const NAME_LINKS = setOf('maol maoil con cú dubh duibh');
/** With no article between, the next word is usually a saint's name: Cill Chuáin. */
const HOLY_PLACES = setOf(
  'cill cille cillín teach tigh teampall teampaill tobar tobair díseart domhnach tearmann mainistir',
);
const PLAIN_ADJECTIVES = setOf(
  'mór móire beag nua dubh bán rua buí glas liath geal garbh fada gearr ard breac riabhach úr ' +
    'dearg maol salach íseal leathan loiscthe dóite',
);
/**
 * These tell the parts of a divided townland apart, and are never anyone's name. After "two", as in
 * Droim Dhá Thiar, one is some other noun.
 */
const DIVISIONS = setOf('thiar thoir theas thuaidh uachtarach íochtarach láir meánach');

/** The words of a name, less those that their neighbours show to be a surname or a saint. */
export function withoutPersonalNames(words: Word[]): Word[] {
  let expectsName = false;
  return words.filter(({ text }, i) => {
    const word = unmutated(text);
    const isInName = expectsName || (word === 'maol' && couldBeSaint(words[i + 1]));
    expectsName = NAME_STARTS.has(word) || (isInName && NAME_LINKS.has(word));
    if (DIVISIONS.has(text)) return words[i - 1]?.text !== 'dhá';
    const followsHolyPlace = i > 0 && HOLY_PLACES.has(unmutated(words[i - 1].text));
    return !isInName && !(followsHolyPlace && couldBeSaint(words[i]));
  });
}

/** True of the second word of Cill Chuáin and of Maol Domhnaigh, but not of An Chill Mhór. */
function couldBeSaint(word: Word | undefined): boolean {
  if (word?.place !== 'afterWord' || DIVISIONS.has(word.text)) return false;
  return !PLAIN_ADJECTIVES.has(unmutated(word.text));
}
