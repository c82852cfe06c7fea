import { openDataFolder } from '@/services/cli/nodeDatabase';
import { readArea } from '@/services/townlands/areas';
import { readParts } from '@/services/townlands/parts';

import { FOLDERS } from '../../support/folders';

const db = openDataFolder(FOLDERS.district);
const namesOf = (areas) => areas.map(({ nameEn }) => nameEn);

async function find(name) {
  const [area] = await db.getAllAsync('SELECT id, level FROM Area WHERE nameEn = ?', [name]);
  return area;
}

test.each([
  ['Ballylar', ['Kiltest', 'Upper Test', 'Laois', 'Leinster']],
  ['Upper Test', ['Laois', 'Leinster']],
  ['Leinster', []],
])('%s lies in %j', async (name, expected) => {
  expect(namesOf((await readArea(db, (await find(name)).id)).hierarchy)).toEqual(expected);
});

test('a parish lies in every county that has one of its townlands', async () => {
  const { hierarchy } = await readArea(db, (await find('Kiltest')).id);
  const counties = hierarchy.filter(({ level }) => level === 'county');
  expect(namesOf(counties).sort()).toEqual(['Laois', 'Londonderry']);
});

test.each([
  ['Kiltest', expect.arrayContaining(['Ballylar', "Kelly's Ring", 'Westfield'])],
  ['Upper Test', ['Kiltest']],
  ['Laois', ['Upper Test']],
  ['Londonderry', []],
  ['Leinster', expect.arrayContaining(['Laois'])],
])('%s lists its parts', async (name, expected) => {
  const { id, level } = await find(name);
  expect(namesOf(await readParts(db, id, level))).toEqual(expected);
});
