import { openDataFolder } from '@/services/cli/nodeDatabase';
import { createTownlands } from '@/services/townlands/townlands';
import { loadWater } from '@/services/townlands/water';
import { edgeAhead, whyNoTownland } from '@/utils/compass/noTownland';

import { at } from '../../support/district';
import { FOLDERS } from '../../support/folders';

test.each([
  ['Lough Neagh', 54.6, -6.4, true, 'water'],
  ['O’Connell Street', 53.35, -6.26, false, 'noneHere'],
  ['either, with no terrain', 53.35, -6.26, null, 'waterOrNone'],
  ['Paris', 48.85, 2.35, true, 'abroad'],
  ['Kintyre', 55.42, -5.6, false, 'abroad'],
])('%s', (_, lat, lon, isWater, why) => {
  expect(whyNoTownland({ lat, lon }, isWater)).toBe(why);
});

test.each([
  ['a lake', at(835, 100), 270, { distanceM: expect.closeTo(35, -0.5), isWater: true }],
  ['dry ground', at(0, 500), 0, { distanceM: expect.closeTo(100, -0.5), isWater: false }],
  ['nothing', at(0, 9000), 0, null],
])('the line ahead leaves the townland for %s', async (_, standpoint, headingDeg, edge) => {
  const db = openDataFolder(FOLDERS.district);
  const surroundings = await createTownlands(db).loadAround(standpoint.lat, standpoint.lon);
  const { isWaterAt } = await loadWater(db, standpoint);
  expect(edgeAhead({ standpoint, surroundings }, headingDeg, isWaterAt)).toEqual(edge);
});
