import fc from 'fast-check';

import { PREFIX_ENTRIES } from '@/services/dataBuild/enrich/glossary/compounds';
import { glossaryTablesOf } from '@/services/dataBuild/enrich/glossary/glossaryTables';
import { glossOf } from '@/services/dataBuild/enrich/glossary/glossOf';
import { SPELLINGS } from '@/services/dataBuild/enrich/glossary/lexicon';
import { PHRASE_SPELLINGS } from '@/services/dataBuild/enrich/glossary/phrases';

const elementsOf = (name) =>
  glossOf(name)
    .glossary.map(({ elementGa }) => elementGa)
    .join(' ');

describe.each([
  [
    'reads through mutations',
    [
      ['An Mhóin Mhór', 'móin mór'],
      ['Baile na gCloch', 'baile cloch'],
      ['Carraig na bhFiach', 'carraig fiach'],
      ['Gort na mBó', 'gort bó'],
      ['Cnoc na nGabhar', 'cnoc gabhar'],
      ['Ard na nÉan', 'ard éan'],
      ['Baile an tSagairt', 'baile sagart'],
      ['An tOileán Rua', 'oileán rua'],
      ['Cois na hAbhann', 'cois abhainn'],
      ['Mín an Tairbh', 'mín tarbh'],
    ],
  ],
  [
    'gives the dictionary form of genitives, plurals and older spellings',
    [
      ['Ceann Átha an Mhuilinn', 'ceann áth muileann'],
      ['Na Coillte Beaga', 'coill beag'],
      ['Barr an tSléibhe', 'barr sliabh'],
      ['Páirc na bhFianna', 'páirc fia'],
      ['Leaba na bhFiann', 'leaba fiann'],
      ['An Tulaigh Thoir', 'tulach thoir'],
      ['Druim Buidhe', 'droim buí'],
    ],
  ],
  [
    'splits compounds',
    [
      ['An Seanbhaile', 'sean baile'],
      ['An Dúchoill', 'dubh coill'],
      ['Barr an tSeanchnoic', 'barr sean cnoc'],
      ['An Bhreac-chluain', 'breac cluain'],
      ['Liatroim', 'liath droim'],
      ['Baile Gharbháin', 'baile'],
      ['An tSeanmhainistir', 'sean mainistir'],
      ['Eadarinis', 'eadar inis'],
      ['Cruachroim', 'crua droim'],
    ],
  ],
  [
    'reads a first word, and no other, through a regular ending or lost fadas',
    [
      ['An Chraobhaigh Mhór', 'craobhach mór'],
      ['Na Mulláin', 'mullán'],
      ['Na Cillíní', 'cillín'],
      ['Dun na Móna', 'dún móin'],
      ['An Phairc Mhor', 'páirc mór'],
      ['Baile Chraobhaigh', 'baile'],
      ['Cnoc na Saile', 'cnoc'],
    ],
  ],
  [
    'copes with punctuation and case',
    [
      ["Log a' Tairbh", 'log tarbh'],
      ["Cois a' t-Srutha", 'cois sruth'],
      ['Léim na h-Eilte', 'léim eilit'],
      ['Baile-an-iubhair', 'baile iúr'],
      ['BAILE NA GCLOCH', 'baile cloch'],
      ['taobh na habhann,', 'taobh abhainn'],
      ['An Ros (Barr)', 'ros'],
      ['baile fearainn Cluain Leathan', 'cluain leathan'],
      ['', ''],
    ],
  ],
  [
    'reads each of two joined names, and gives a word once',
    [
      ['An Gort Mór agus An Chúil Mhór', 'gort mór cúil'],
      ['An Cnoc nó Barr an Chnoic', 'cnoc barr'],
    ],
  ],
  [
    'leaves out surnames and saints',
    [
      ['Baile Uí Dhuibh', 'baile'],
      ['Baile Mhic an Bhaird Thuaidh', 'baile thuaidh'],
      ['Fearann Mhic Giolla Rua', 'fearann'],
      ['Gort Mhic Con Mara Beag', 'gort beag'],
      ['Oileán Mhaol Rúnaigh', 'oileán'],
      ['Cill Chuilinn', 'cill'],
      ['Cill an Chuilinn', 'cill cuileann'],
      ['An Chill Mhór', 'cill mór'],
    ],
  ],
  [
    'leaves out doubtful forms',
    [
      ['Gníomh go Leith', 'gníomh'],
      ['An Eachlainn', ''],
      ['Kilmore', ''],
      ['Doire na mBreac', 'doire'],
      ['Cnoc an Choill', 'cnoc'],
      ['Baile an Chúil', 'baile'],
      ['Ard an Toir', 'ard'],
      ['An Láir Bhán', 'bán'],
      ['Droim Dhá Thiar', 'droim dá'],
    ],
  ],
])('%s', (_, cases) => {
  test.each(cases)('"%s" gives "%s"', (name, elements) => {
    expect(elementsOf(name)).toBe(elements);
  });
});

test.each([
  ['An Bán Mór', 'bán', 'lea'],
  ['An Cnoc Bán', 'bán', 'white'],
  ['An Chorr Bheag', 'corr', 'hill'],
  ['Corr-lios', 'corr', 'projecting'],
])('the sense follows the position: in %s, %s is "%s"', (name, element, sense) => {
  expect(glossOf(name).glossary.find(({ elementGa }) => elementGa === element).meaningEn).toContain(
    sense,
  );
});

test.each([
  ['Oileán an Mhadra Uisce', ['island', 'otter']],
  ['Carraig an Mhadaidh Rua', ['rock', 'fox']],
  ['Cnoc na gCearc Fraoigh', ['hill', 'grouse']],
  ['Cnoc na Circe Fraoigh Thuaidh', ['hill', 'grouse', 'north']],
  ['Cnoc an Mhic Tíre', ['hill', 'wolf']],
  ['Cnoc an Mhuilinn Ghaoithe', ['hill', 'windmill']],
  ['Béal Átha na Muice', ['approach to a ford', 'pig']],
  ['Cnoc Dhá Ghlas', ['hill', 'two streams']],
  ['Cnoc an Mhadra', ['hill', 'dog']],
  ['Madra an Uisce', ['dog', 'water']],
  ['Cnoc Mhic Thíre', ['hill']],
])('a phrase is glossed whole, and only a phrase: %s is %j', (name, meanings) => {
  expect(glossOf(name).glossary.map(({ meaningEn }) => meaningEn)).toEqual(meanings);
});

test.each([
  ['An tInbhear Mór', []],
  ['Oileán an Mhadra Uisce', []],
  ['An tOgúl Mór', ['tOgúl']],
  ['Cill Chuilinn', ['Chuilinn']],
  ['Baile Mhic an Bhaird Thuaidh', ['Mhic an Bhaird']],
  ['Gort-ui-Bhriain', ['ui-Bhriain']],
  ['Cnoc na n-Ogúl (Smith)', ['n-Ogúl']],
  ['Baile Sheáin Mór agus Gort Sheáin nó Manainn', ['Sheáin', 'Manainn']],
  ['Manainn', []],
])('beside its rows, %s has these parts with none: %j', (name, parts) => {
  expect(glossOf(name).unglossed).toEqual(parts);
});

test('every entry has an Irish meaning that is neither its English one nor the word itself', () => {
  const entries = [...SPELLINGS, ...PHRASE_SPELLINGS].map(({ entry }) => entry);
  expect(
    [...entries, ...PREFIX_ENTRIES].filter(
      ({ elementGa, meaningEn, meaningGa }) =>
        !meaningGa || [elementGa, meaningEn].includes(meaningGa),
    ),
  ).toEqual([]);
});

test('no spelling has two entries at one place in a name', () => {
  const keys = SPELLINGS.flatMap(({ text, places }) => places.map((place) => `${place} ${text}`));
  expect(keys.filter((key, i) => keys.indexOf(key) !== i)).toEqual([]);
});

test('every spelling is lower case and composed, as the matcher expects', () => {
  expect(SPELLINGS.filter(({ text }) => !/^[a-záéíóú]+$/.test(text))).toEqual([]);
});

const ECLIPSES = { b: 'm', c: 'g', d: 'n', f: 'bh', g: 'n', p: 'b', t: 'd', s: 't' };
const capital = (word) => word[0].toUpperCase() + word.slice(1);
const MUTATIONS = [
  capital,
  (word) => capital(word.replace(/^([bcdfgmpst])(?!h)/, '$1h')),
  (word) => (ECLIPSES[word[0]] ?? '') + capital(word),
  ...['h', 'n', 't', 't-'].map(
    (prefix) => (word) => (/^[aeiouáéíóú]/.test(word) ? prefix : '') + capital(word),
  ),
];

test('any spelling is found under any mutation, composed or not', () => {
  const afterArticle = SPELLINGS.filter(({ places }) => places.includes('afterArticle'));
  fc.assert(
    fc.property(
      fc.constantFrom(...afterArticle),
      fc.constantFrom(...MUTATIONS),
      fc.constantFrom('NFC', 'NFD'),
      ({ text, entry }, mutate, form) => {
        expect(glossOf(`Xyz na ${mutate(text)}`.normalize(form)).glossary).toEqual([entry]);
      },
    ),
    { seed: 8, numRuns: 1000 },
  );
});

test('any text gives rows without repeats', () => {
  const piece = fc.oneof(
    fc.constantFrom('an', 'na', 'Uí', 'Cill', 'Maol', 'Baile', 'Bán', 'Seanbhaile', 'nó', '('),
    fc.string({ maxLength: 4 }),
  );
  fc.assert(
    fc.property(fc.array(piece), fc.constantFrom(' ', '-'), (pieces, gap) => {
      const elements = glossOf(pieces.join(gap)).glossary.map(({ elementGa }) => elementGa);
      expect(elements).toEqual([...new Set(elements)]);
    }),
    { seed: 9 },
  );
});

test("Logainm's meaning replaces that of a word with one sense, and no other", () => {
  const meanings = new Map([
    ['bán', 'grassland'],
    ['corr', 'heron'],
    ['cnoc', 'hill, height'],
  ]);
  const meaningsIn = (name) =>
    glossaryTablesOf([glossOf(name)], meanings).GlossaryWord.map(({ meaningEn }) => meaningEn);
  expect(meaningsIn('An Cnoc Bán')).toEqual(['hill, height', 'white']);
  expect(meaningsIn('An Corrchnoc')).toEqual([expect.stringContaining('pointed'), 'hill, height']);
});

test("the Irish meaning stays where Logainm's English replaces ours", () => {
  const gloss = glossOf('Muc');
  expect(glossaryTablesOf([gloss], new Map([['muc', 'swine']])).GlossaryWord).toMatchObject([
    { meaningEn: 'swine', meaningGa: gloss.glossary[0].meaningGa },
  ]);
});
