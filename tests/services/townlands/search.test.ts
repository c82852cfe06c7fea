import fc from 'fast-check';

import { openDataFolder } from '@/services/cli/nodeDatabase';
import { areaIdAt } from '@/services/townlands/areas';
import { createSearcher, searchFor } from '@/services/townlands/search';
import { fold } from '@/utils/search/fold';

import { at } from '../../support/district';
import { FOLDERS } from '../../support/folders';

const db = openDataFolder(FOLDERS.district);
const sample = openDataFolder(FOLDERS.sample);
const idsFor = async (...args) => (await searchFor(db, ...args)).areas.map(({ id }) => id);

test.each([
  ['  BALLY lar ', ['r10']],
  ['baile lair', ['r10']],
  ['moin mor', ['r11']],
  ['Mhóin Mhór', ['r11']],
  ['baile cloch', ['r13']],
  ['na tuairini', ['r17']],
  ['Test Upr.', ['r200']],
  ['Test, Upper', ['r200']],
  ['The Northfield', ['r13']],
  ['Townland of Northfield', ['r13']],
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
  ['An Ghléib, Contae Laoise', ['w14']],
  ['Glebe, Queen’s County', ['w14']],
  ['Glebe Queens Co. Ireland', ['w14']],
  ['Glebe, Leix', ['w14']],
  ['Glebe, Londondery', ['r20']],
  ['Glebe, Upper Test', ['w14']],
  ['Glebe, barony of Test', ['w14']],
  ['Glebe, Kiltest parish', ['w14', 'r20']],
  ['Glebe, parish of Kiltest, Upper Test, Co. Laois, Leinster, Ireland', ['w14']],
  ['Glebe Kiltest Derry Northern Ireland', ['r20']],
  ['Glebe, Co. Laois R32 AB12', ['w14']],
  ['Kiltest, Upper Test, Laois', ['r100']],
  ['Glebe, County', ['w14', 'r20']],
  ['geo:0,0?q=Glebe%2C+Derry', ['r20']],
  [',', []],
  ['Glebe, Contae Dhoire', ['r20']],
  ['Kiltest, Laois', ['r100']],
  ['Kiltest, Derry', ['r100']],
  ['%', []],
  ['_', []],
  ['*', []],
  ["x_y' OR 1=1 --", []],
])('%j finds %j', async (text, ids) => {
  expect(await idsFor(text)).toEqual(ids);
});

test('exact names come first, then prefixes, then substrings', async () => {
  const { areas } = await searchFor(sample, 'gle');
  expect(areas[0].nameEn).toMatch(/^Gle/);
  expect(await idsFor('Ballynamonaster')).toEqual(['r18']);
  expect(await idsFor('la')).toEqual(['r400', 'r300', 'r10', 'r100', 'r18', 'r16']);
  expect(await idsFor('over')).toEqual(['r16', 'r17']);
});

test.each([
  ['Balilarr', 'r10'],
  ['Nortfeeld', 'r13'],
  ['Oberwater', 'r17'],
  ['Ovrewater', 'r17'],
  ['Overwaker, Laois', 'r17'],
  ['Overwater Lower', 'r17'],
  ['moin muar', 'r11'],
])('%j is near %s, and is marked so', async (text, id) => {
  expect((await searchFor(db, text)).areas[0]).toMatchObject({ id, likeness: 'near' });
});

test.each([
  ['Northfield, Co. Derry', ['Co Derry'], 'exact'],
  ['Northfield, Kiltest, Derry', ['Derry'], 'exact'],
  ['Nortfield, Derry', ['Derry'], 'near'],
])('%j is offered elsewhere, and says so', async (text, notFoundIn, likeness) => {
  expect(await searchFor(db, text)).toMatchObject({
    notFoundIn,
    areas: [{ id: 'r13', isElsewhere: true, likeness }],
  });
});

test('a part of the address that is no region is left out and named', async () => {
  expect(await searchFor(db, 'Glebe, Main Street, Derry')).toMatchObject({
    areas: [{ id: 'r20', isElsewhere: false }],
    unknownPlaces: ['Main Street'],
  });
});

test('a parish has every county that it lies in', async () => {
  const [{ counties }] = (await searchFor(db, 'Kiltest, Derry')).areas;
  expect(counties.map(({ nameEn }) => nameEn).sort()).toEqual(['Laois', 'Londonderry']);
});

test('a location gives its townland, and a refused one its cause', async () => {
  const { lat, lon } = at(0, 300);
  expect(await searchFor(db, `geo:${lat},${lon}`)).toMatchObject({ townland: { id: 'r13' } });
  expect(await searchFor(db, '53.5, -7.25')).toMatchObject({ kind: 'point', townland: null });
  expect(await searchFor(db, 'A65 F4E2')).toEqual({ kind: 'refused', refusal: 'eircode' });
  expect(await searchFor(db, 'a'.repeat(201))).toEqual({ kind: 'tooLong' });
});

test('while one search runs, only the last text typed waits for it', async () => {
  const searcher = createSearcher(db, false);
  const first = searcher('north');
  await null;
  const outcomes = await Promise.all([first, ...['g', 'gl', 'westfield'].map(searcher)]);
  expect(outcomes.map((each) => each?.areas[0].id)).toEqual(['r13', undefined, undefined, 'r11']);
});

test('a failed search does not stop the next', async () => {
  const getAllAsync = jest.fn(db.getAllAsync).mockRejectedValueOnce(new Error('disk I/O error'));
  const searcher = createSearcher({ getAllAsync }, false);
  await expect(searcher('glebe')).rejects.toThrow('disk I/O error');
  expect((await searcher('glebe')).areas).toHaveLength(2);
});

test('any text gives an outcome, with no area twice', async () => {
  const piece = fc.constantFrom(
    ...'Glebe Co. Laois parish of Upper Ireland the , ( é 1'.split(' '),
    ' ',
  );
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: piece })),
      async (text) => {
        const ids = (await searchFor(db, text)).areas?.map(({ id }) => id) ?? [];
        expect(ids).toEqual([...new Set(ids)]);
      },
    ),
    { seed: 9, numRuns: 300 },
  );
});

test('a long list is cut at 50 and says so', async () => {
  const { areas, isCut } = await searchFor(sample, 'a');
  expect([new Set(areas.map(({ id }) => id)).size, isCut]).toEqual([50, true]);
  expect((await searchFor(sample, 'glebe')).isCut).toBe(false);
});

test('a townland comes with its parish, its county and a point inside it', async () => {
  const [area] = (await searchFor(db, 'northfield')).areas;
  expect(area).toMatchObject({
    level: 'townland',
    parish: { nameEn: 'Kiltest' },
    counties: [{ nameEn: 'Laois' }],
  });
  expect(await areaIdAt(db, 'townland', area)).toBe('r13');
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
        expect((await searchFor(sample, text)).areas.map((area) => area.id)).toContain(id);
      },
    ),
    { seed: 8, numRuns: 300 },
  );
});

test('any piece of a name finds what a scan of all the names does', async () => {
  const areas = await sample.getAllAsync('SELECT id, nameEn FROM Area', []);
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...areas),
      fc.nat(4),
      fc.integer({ min: 2, max: 8 }),
      async ({ nameEn }, start, length) => {
        const piece = fold(nameEn).slice(start, start + length);
        const { areas: found, isCut } = await searchFor(sample, piece);
        const scanned = areas.filter((area) => fold(area.nameEn).includes(piece));
        fc.pre(!isCut);
        expect(found.map(({ id }) => id)).toEqual(
          expect.arrayContaining(scanned.map(({ id }) => id)),
        );
      },
    ),
    { seed: 3, numRuns: 200 },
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
