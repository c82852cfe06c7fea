import { courseBetween } from '@/utils/geometry/nearest';

import { at } from '../../support/district';
import { wait } from '../../support/fakeDevice';
import { drifting, normal } from '../../support/noise';
import { runningApp, withFakeClock } from '../../support/runningApp';

withFakeClock();
const SEEDS = [1, 2, 3, 4, 5];

describe('at the line between Ballylar and Eastfield, 200 m east', () => {
  test('swaying 3 m to each side every 44 s changes nothing', async () => {
    const { device, follow } = await runningApp();
    await follow(260, (s) => [at(199.9 + 3 * Math.sin((2 * Math.PI * s) / 44), s * 1.3 - 170), 10]);
    expect(device.tick).not.toHaveBeenCalled();
  });

  test.each(SEEDS)('a walk along it with drifting fixes ticks at most once (%d)', async (seed) => {
    const { device, follow } = await runningApp();
    const drift = drifting(seed, 1);
    await follow(260, (s) => [drift(at(200, s * 1.3 - 170)), 10]);
    expect(device.tick.mock.calls.length).toBeLessThanOrEqual(1);
  });

  test.each(SEEDS)('a clean crossing at ±5 m shows within 15 m (%d)', async (seed) => {
    const { device, follow, current } = await runningApp();
    const jitter = normal(seed, 1.5);
    await follow(26, (s) => [jitter(at(180 + s * 1.4, 0)), 5]);
    expect([current(), device.tick.mock.calls.length]).toEqual(['Eastfield', 1]);
  });

  test.each(SEEDS)('standing just over it shows within 60 s (%d)', async (seed) => {
    const { follow, current } = await runningApp();
    const jitter = normal(seed, 2);
    await follow(15, (s) => [at(180 + s * 1.4, 0), 10]);
    await follow(60, () => [jitter(at(204, 0)), 10]);
    expect(current()).toBe('Eastfield');
  });

  test('walking on just over it shows in the end', async () => {
    const { device, follow, current } = await runningApp();
    await device.fix(at(195, -190), 10);
    await follow(240, (s) => [at(208, s * 1.3 - 190), 10]);
    expect(current()).toBe('Eastfield');
  });

  test('“Near the boundary” is steady at the edge of its reach', async () => {
    const { follow, state } = await runningApp();
    const jitter = normal(1, 2);
    const said = [];
    await follow(240, (s) => {
      said.push(state().place?.nearBoundaryWith?.nameEn ?? '');
      return [jitter(at(170, s * 1.2 - 140)), 10];
    });
    expect(said.filter((name, i) => name !== said[i - 1])).toEqual(['', 'Eastfield']);
    await follow(1, () => [at(140, 0), 10]);
    expect(state().place.nearBoundaryWith).toBeNull();
  });

  test('while the card is held back, Facing and the arrows agree with it', async () => {
    const { device, state, current, faced } = await runningApp();
    await device.fix(at(150, 0), 20);
    await device.fix(at(215, 0), 20);
    const seen = [];
    for (const degrees of [0, 90, 180, 270]) {
      device.turn(degrees);
      await wait(1500);
      seen.push([faced(), Math.round(state().facing.distanceM / 10) * 10]);
    }
    expect([current(), ...seen]).toEqual([
      'Ballylar',
      ['Northfield', 200],
      ['Eastfield', 0],
      ['Southfield', 200],
      ['Westfield', 500],
    ]);
    const east = state().neighbours.find(({ townland }) => townland.nameEn === 'Eastfield');
    expect(east.bearingDeg).toBeCloseTo(90, 0);
  });
});

test.each([
  ['past a corner', at(150, 150), at(210, 210), at(200, 200)],
  ['under a townland drawn over it', at(170, -400), at(140, -400), at(150, -400)],
  ['on the water', at(680, 0), at(715, 0), at(700, 0)],
])('the standpoint is just inside the townland for a fix %s', async (_, from, to, edge) => {
  const { device, state, current } = await runningApp();
  await device.fix(from, 20);
  const held = current();
  await device.fix(to, 20);
  const { standpoint, surroundings } = state().place;
  expect([current(), surroundings.locate(standpoint.lat, standpoint.lon).nameEn]).toEqual([
    held,
    held,
  ]);
  expect(courseBetween(standpoint, edge).distanceM).toBeLessThan(2);
});

describe('approximate fixes', () => {
  test('do not unseat a good one that they could be, and never tick', async () => {
    const { device, follow, current, state } = await runningApp();
    await device.fix(at(0, 0));
    await follow(180, () => [at(1100, 0), 1500]);
    expect([current(), state().dialPlace.position.isApproximate]).toEqual(['Ballylar', true]);
    await device.fix(at(0, 9000), 1500);
    expect(current()).toMatch(/^Muckanagh/);
    await device.fix(at(0, 0));
    expect([current(), device.tick.mock.calls.length]).toEqual(['Ballylar', 0]);
  });

  test.each([
    [2000, at(0, -900)],
    [50, at(0, -630)],
  ])('at ±%d m are not outside coverage with a townland in reach', async (accuracyM, point) => {
    const { device, banners, current } = await runningApp();
    await device.fix(at(0, -3000));
    expect(banners()).toEqual(['outside']);
    await device.fix(point, accuracyM);
    expect([banners(), current()]).toEqual([[], 'Southfield']);
  });

  test('are outside coverage beyond the search only when they are far from Ireland', async () => {
    const { device, banners } = await runningApp();
    await device.fix(at(0, -5000), 8000);
    expect(banners()).toEqual(['tooVague']);
    await device.fix({ lat: 40.7, lon: -74 }, 8000);
    expect(banners()).toEqual(['outside']);
  });
});
