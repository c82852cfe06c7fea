import fc from 'fast-check';

import { openDataFolder } from '@/services/cli/nodeDatabase';
import { areaIdAt } from '@/services/townlands/areas';
import { searchAreas } from '@/services/townlands/search';

import { at } from '../../support/district';
import { FOLDERS } from '../../support/folders';

const db = openDataFolder(FOLDERS.district);
const sample = openDataFolder(FOLDERS.sample);
const idsFor = async (...args) => (await searchAreas(db, ...args)).matches.map(({ id }) => id);

test.each([
  ['  BALLY lar ', ['r10']],
  ['an bhaile', []],
  ['Baile La\u0301ir', ['r10']],
  ['midleton', ['r10']],
  ['Kelly’s Ring', ['r19']],
  ['Derry', ['r301']],
  ['County Laois', ['r300']],
  ['laighin', ['r400']],
  ['Glebe', ['w14', 'r20']],
  ['Glebe, Laois', ['w14']],
  ['glebe co. derry', ['r20']],
  ['glebe co.londonderry', ['r20']],
  ['Glebe Laois', ['w14']],
  ['Glebe, Lao', ['w14']],
  ['An Ghléib, Contae Dhoire', []],
  ['Glebe, Contae Dhoire', ['r20']],
  ['Kiltest, Laois', ['r100']],
  ['Kiltest, Derry', ['r100']],
  ['%', []],
  ['_', []],
  ['*', []],
  ["g_ebe' OR 1=1 --", []],
])('%j finds %j', async (text, ids) => {
  expect(await idsFor(text)).toEqual(ids);
});

test('exact matches come first, then prefixes, then substrings', async () => {
  const { matches } = await searchAreas(sample, 'gle');
  expect(matches[0].nameEn).toMatch(/^Gle/);
  expect(await idsFor('Ballynamonaster')).toEqual(['r18']);
  expect(await idsFor('la')).toEqual(['r400', 'r300', 'r10', 'r100', 'r18', 'r16']);
  expect(await idsFor('over')).toEqual(['r16', 'r17']);
});

test('a long list is cut at 50 and says so', async () => {
  const { matches, isCut } = await searchAreas(sample, 'a');
  expect([new Set(matches.map(({ id }) => id)).size, isCut]).toEqual([50, true]);
  expect((await searchAreas(sample, 'glebe')).isCut).toBe(false);
});

test('a townland comes with its parish, its county and a point inside it', async () => {
  const [match] = (await searchAreas(db, 'northfield')).matches;
  expect(match).toMatchObject({ level: 'townland', parishEn: 'Kiltest', countyEn: 'Laois' });
  expect(await areaIdAt(db, 'townland', match)).toBe('r13');
});

test('it can keep to townlands', async () => {
  expect(await idsFor('la', true)).toEqual(['r10', 'r18', 'r16']);
});

test('any name is found whatever its case, accents, spacing and punctuation', async () => {
  const areas = await sample.getAllAsync('SELECT id, nameEn, nameGa FROM Area', []);
  const changes = [
    (name) => name.toUpperCase(),
    (name) => name.normalize('NFD'),
    (name) => name.normalize('NFD').replace(/\p{M}/gu, ''),
    (name) => name.replaceAll(' ', ''),
    (name) => `\u00a0“${name.replaceAll(' ', ', ')}”\n`,
    (name) => `${name.slice(0, 3)}-${name.slice(3)}`,
  ];
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...areas),
      fc.boolean(),
      fc.subarray(changes),
      async ({ id, nameEn, nameGa }, isIrish, chosen) => {
        const text = chosen.reduce((name, change) => change(name), (isIrish && nameGa) || nameEn);
        expect((await searchAreas(sample, text)).matches.map((match) => match.id)).toContain(id);
      },
    ),
    { seed: 8, numRuns: 300 },
  );
});

test.each([
  ['civil_parish', 'r100'],
  ['barony', 'r200'],
  ['county', 'r300'],
])('a tap finds the %s', async (level, id) => {
  expect([await areaIdAt(db, level, at(0, 0)), await areaIdAt(db, level, at(9000, 0))]).toEqual([
    id,
    null,
  ]);
});
