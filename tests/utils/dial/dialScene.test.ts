import { openDataFolder } from '@/services/cli/nodeDatabase';
import { createTownlands } from '@/services/townlands/townlands';
import { dialSceneOf } from '@/utils/dial/dialScene';
import { placeAt } from '@/utils/location/place';

import { at } from '../../support/district';
import { FOLDERS } from '../../support/folders';

const RADIUS = 150;

async function sceneAt({ lat, lon }) {
  const around = await createTownlands(openDataFolder(FOLDERS.district)).loadAround(lat, lon);
  return dialSceneOf(placeAt({ lat, lon, accuracyM: 5 }, around), RADIUS);
}

test('the current townland fits the dial, with north up and the walker in the middle', async () => {
  const { paths, pointsPerM } = await sceneAt(at(0, 100));
  const corners = paths
    .get('r10')
    .match(/-?[\d.]+ -?[\d.]+/g)
    .map((pair) => pair.split(' ').map(Number));
  expect(Math.max(...corners.map((corner) => Math.hypot(...corner)))).toBeLessThan(RADIUS);
  expect(corners).toContainEqual([
    expect.closeTo(200 * pointsPerM, 0),
    expect.closeTo(-100 * pointsPerM, 0),
  ]);
});

test('a smaller townland is drawn over a larger, and each label lies in its own townland', async () => {
  const { paths, labels, pointsPerM } = await sceneAt(at(0, 0));
  const order = [...paths.keys()];
  expect(order.indexOf('r16')).toBeGreaterThan(order.indexOf('r15'));
  const east = labels.find(({ townland }) => townland.nameEn === 'Eastfield');
  expect(east.x / pointsPerM).toBeGreaterThan(250);
  expect(Math.abs(east.y / pointsPerM)).toBeLessThan(150);
  expect(labels.map(({ townland }) => townland.id)).not.toContain('r10');
});
