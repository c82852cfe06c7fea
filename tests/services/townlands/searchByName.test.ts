import { openNodeDatabase } from '@/services/cli/nodeDatabase';
import { searchByName } from '@/services/townlands/searchByName';
import { groupsOf } from '@/utils/search/results';

import { scratchFolder } from '../../support/folders';
import { writeNamesData } from '../../support/namesData';

const scratch = scratchFolder();
let db;
beforeEach(() => {
  writeNamesData(scratch('names.db'));
  db = openNodeDatabase(scratch('names.db'));
});
afterEach(() => db.closeAsync());
const areasFor = async (text) => (await searchByName(db, text, false)).areas;

test('a village comes first, then namesakes by county, then partial and near names', async () => {
  const groups = groupsOf(await areasFor('Gortaleen')).map(({ likeness, counties, areas }) => [
    counties[0]?.nameEn ?? likeness,
    ...areas.map(({ nameEn }) => nameEn),
  ]);
  expect(groups).toEqual([
    ['exact', 'Knockaderry'],
    ['Clare', 'Gortaleen', 'Gortaleen'],
    ['Galway', 'Gortaleen'],
    ['Offaly', 'Gortaleen'],
    ['partial', 'Upper Gortaleen North', 'Gortaleen Upper'],
    ['near', 'Gortalleen'],
  ]);
});

test('a village gives its townland, and its own point', async () => {
  expect((await areasFor('gort lin'))[0]).toMatchObject({
    nameEn: 'Knockaderry',
    landmark: { nameEn: 'Gortaleen', class: 'village' },
    lat: 53.001,
    lon: -7.859,
  });
});

test('an exact name elsewhere comes before near ones in the county', async () => {
  expect(await searchByName(db, 'Gortalleen, Clare', false)).toMatchObject({
    notFoundIn: ['Clare'],
    areas: [
      { nameEn: 'Gortalleen', likeness: 'exact', isElsewhere: true },
      { nameEn: 'Gortaleen', likeness: 'near', isElsewhere: false },
      { nameEn: 'Gortaleen', likeness: 'near', isElsewhere: false },
    ],
  });
});

test('a summit in no townland finds nothing', async () => {
  expect(await areasFor('Sea Stack')).toEqual([]);
});

test.each([
  ['Gortaleen Upr.', 'Gortaleen Upper'],
  ['Upper Gortaleen', 'Gortaleen Upper'],
  ['Gortaleen N. Upr', 'Upper Gortaleen North'],
  ['Mt Finan', 'Mountfinan'],
  ['Saint Finans Well', 'St. Finan’s Well'],
  ['St Finan’s parish', 'Saint Finan’s'],
  ['Mount Derry', 'Mountfinan'],
  ['Derry Mt', 'Mountfinan'],
  ['King’s County', 'Offaly'],
])('%j is exactly %s', async (text, nameEn) => {
  expect((await areasFor(text))[0]).toMatchObject({ nameEn, likeness: 'exact' });
});

test.each([
  ['Gortaleen, Kings Co.', 'Offaly'],
  ['Gortaleen, Contae an Chláir', 'Clare'],
  ['Gortaleen Co. na Gaillimhe', 'Galway'],
  ['Gortaleen, St. Finan’s', 'Clare'],
])('%j keeps to %s', async (text, county) => {
  const areas = await areasFor(text);
  expect([...new Set(areas.map(({ counties }) => counties[0].nameEn))]).toEqual([county]);
});
