import fc from 'fast-check';
import Papa from 'papaparse';

import { copyStrings } from '@/utils/strings/historyCopy';
import { readCopy } from '@/utils/userData/copy/readCopy';
import { reportRestore } from '@/utils/userData/copy/report';
import { COPY_HEAD, copyRows } from '@/utils/userData/copy/writeCopy';

import { visitNumber } from '../../support/userDatabase';

const VISITS = [
  { ...visitNumber(1), nameEn: 'Glebe, "Upper"', nameGa: 'An tÁth Mór' },
  { ...visitNumber(2, Date.parse('2027-01-02T00:03:04.567Z')), countyEn: null, countyGa: null },
];
const write = (visits) => COPY_HEAD + copyRows(visits);
const read = (text) => [...readCopy(text)].flat();
const COPY = write(VISITS);
const TABLE = Papa.parse(COPY.trim()).data;
const resaved = (change, config) => Papa.unparse(TABLE.map(change), config);
const withCell = (heading, value) =>
  resaved((cells, row) => (row === 2 ? cells.with(TABLE[0].indexOf(heading), value) : cells));

function messageFor(text) {
  try {
    return read(text);
  } catch ({ refusal }) {
    return reportRestore(refusal, copyStrings.en).detail;
  }
}

test('a copy has a byte-order mark, and the walker’s date and time', () => {
  expect(COPY).toMatch(/^\ufeffDate,Time,Townland,Irish name,/);
  expect(COPY).toContain('\r\n2027-06-20,11:00,"Glebe, ""Upper""",An tÁth Mór,Laois,Laois,r1,');
});

test('any name comes back as it was, and none can run as a formula', () => {
  const name = fc
    .string({ unit: fc.constantFrom(...'=+-@\'",;\t\n aÁ'), minLength: 1 })
    .map((text) => `${text.trimStart()}x`);
  const survives = fc.property(name, fc.integer({ min: 1, max: 700 }), (nameEn, count) => {
    const visits = Array(count).fill({ ...VISITS[0], nameEn });
    const text = write(visits);
    expect(Papa.parse(text, { delimiter: ',' }).data[1][2]).not.toMatch(/^\s*[=+\-@]/);
    expect(JSON.stringify(read(text))).toBe(JSON.stringify(visits));
  });
  fc.assert(survives, {
    seed: 12,
    numRuns: 60,
    examples: [
      ["'=1+1", 1],
      ['=HYPERLINK("x")', 1],
    ],
  });
});

test.each([
  ['semicolons', resaved((cells) => cells, { delimiter: ';' })],
  ['tabs and old Mac line ends', resaved((cells) => cells, { delimiter: '\t', newline: '\r' })],
  ['every cell quoted', resaved((cells) => cells, { quotes: true })],
  ['columns moved and added', resaved((cells) => ['A note', ...cells.toReversed()])],
  [
    'its own dates',
    resaved((cells, row) => (row ? ['1/2/27', '9:05 AM', ...cells.slice(2)] : cells)),
  ],
  ['a title and empty rows', `My walks,,\n\n${COPY.slice(1)},,,\r\n\r\n`],
  ['a time in another zone', withCell('First seen', '2027-01-01 19:03:04.567-05:00')],
  ['decomposed fadas', COPY.normalize('NFD')],
])('re-saved with %s, it gives the same visits', (_, text) => expect(read(text)).toEqual(VISITS));

test.each([
  [withCell('First seen', '02/01/2027 00:03'), 'Row 3, First seen “02/01/2027 00:03”: It must be'],
  [withCell('First seen', '2027-01-02T00:03:04'), 'Row 3, First seen'],
  [withCell('Last seen', '2027-02-30T00:00:00Z'), 'Row 3, Last seen'],
  [withCell('Last seen', '2026-01-01T00:00:00Z'), 'It is earlier than'],
  [withCell('Townland', ''), 'Row 3, Townland: This cell is empty'],
  [withCell('Townland id', '1.2E+07'), 'Row 3, Townland id “1.2E+07”: This is not an id'],
  [withCell('Visit id', VISITS[0].id), 'A different visit has the same id'],
  [withCell('Minutes ahead of UTC', '1:00'), 'whole number of minutes'],
  [withCell('County', 'x'.repeat(501)), 'too long'],
  [Buffer.from(COPY.slice(1), 'latin1').toString(), 'Row 2, Irish name “An t�th M�r”: Its fadas'],
  [Buffer.from(COPY.slice(1)).toString('latin1'), 'Its fadas are damaged'],
  [COPY.slice(0, -8), 'Row 3, Last seen'],
  [COPY.replace('Secretfield 2', '"Secretfield 2'), 'Row 3: A quotation mark'],
  [`${COPY}"${'x'.repeat(200_000)}`, 'Row 4: A quotation mark'],
  [COPY.replace('Secretfield 2', 'Secretfield, 2'), 'Row 3: It has more cells'],
  [resaved((cells) => cells.slice(0, -1)), 'Row 1, Last seen: There must be exactly one column'],
  ['name,age\nAoife,3', 'This is not a copy'],
  ['', 'This is not a copy'],
])('a doubtful file is refused, with the row and the cause (%#)', (text, message) => {
  expect(messageFor(text)).toContain(message);
});
