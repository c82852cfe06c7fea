/** Invented names, put together from common placename words. */
const HEADS: [en: string, ga: string, isFeminine: boolean][] = [
  ['Bally', 'Baile', false],
  ['Knock', 'Cnoc', false],
  ['Drum', 'Droim', false],
  ['Lis', 'Lios', false],
  ['Gort', 'Gort', false],
  ['Derry', 'Doire', false],
  ['Glen', 'Gleann', false],
  ['Kil', 'Coill', true],
  ['Cloon', 'Cluain', true],
  ['Carrig', 'Carraig', true],
];

const TAILS: [en: string, afterMasculine: string, afterFeminine?: string][] = [
  ['more', 'Mór', 'Mhór'],
  ['beg', 'Beag', 'Bheag'],
  ['duff', 'Dubh'],
  ['bane', 'Bán', 'Bhán'],
  ['roe', 'Rua'],
  ['glass', 'Glas', 'Ghlas'],
  ['nagloch', 'na gCloch'],
  ['namona', 'na Móna'],
  ['naveagh', 'na bhFiach'],
  ['atober', 'an Tobair'],
  ['nashee', 'na Sí'],
];

export function sampleName(index: number): { en: string; ga: string } {
  const [headEn, headGa, isFeminine] = HEADS[index % HEADS.length];
  const [tailEn, masculine, feminine = masculine] = TAILS[index % TAILS.length];
  return { en: headEn + tailEn, ga: `${headGa} ${isFeminine ? feminine : masculine}` };
}
