import { seenAt } from '@/utils/view/panorama';
import { COLUMN_COUNT, COLUMN_DEG, columnAt } from '@/utils/view/viewpoint';

import { hill, inventedLand, randomLand, rectangle } from '../../support/inventedLand';
import { seededRandom } from '../../support/random';
import { slowGeometry } from '../../support/slowGeometry';
import { slowSeen } from '../../support/slowView';

const FROM = { lat: 53.2, lon: -7.01 };

test.each([1, 2, 3])('what is seen agrees with the slow version on random land %i', (seed) => {
  const random = seededRandom(seed);
  const { from, townlands, heightAt, panorama } = randomLand(random);
  const [view, { locate }] = [panorama({ townlands }), slowGeometry(townlands)];
  const named = new Set();
  for (let i = 0; i < 120; i++) {
    const column = Math.floor(random() * COLUMN_COUNT);
    const horizon = view.horizons[column];
    const slope = horizon[Math.floor(random() * horizon.length)] + (random() - 0.7) * 0.01;
    // The answer counts only where a twentieth of a degree would not change it.
    const [low, exact, high] = [-0.001, 0, 0.001].map((by) => {
      const ground = slowSeen(heightAt, from, column * COLUMN_DEG, slope + by);
      return ground && { id: locate(ground), distanceM: ground.distanceM };
    });
    if (low?.id !== exact?.id || high?.id !== exact?.id) continue;
    const seen = seenAt(view, column, slope);
    expect(seen && (seen.townland?.id ?? null)).toBe(exact && exact.id);
    expect(seen === null).toBe(exact === null);
    if (!seen) continue;
    expect(seen.distanceM).toBeGreaterThanOrEqual(low.distanceM - 10);
    expect(seen.distanceM).toBeLessThanOrEqual(high.distanceM + 10);
    named.add(exact.id);
  }
  expect(named.size).toBeGreaterThan(5);
});

test('a boundary 19 km off is met where the geodesic meets it, though the meridians converge', () => {
  const land = inventedLand(FROM, (eastM) => (eastM > 19_000 ? 900 : 0));
  // A line that sets out due east has drifted 38 m south of its parallel by here.
  const townlands = [
    land.townland('North', rectangle(15_000, -20, 21_000, 2000)),
    land.townland('South', rectangle(15_000, -2000, 21_000, -20)),
  ];
  expect(seenAt(land.panorama({ townlands }), columnAt(90), 0.02).townland.id).toBe('South');
});

describe('on a shore, with a ridge to the north and a higher hill behind it', () => {
  const [ridge, far, hidden] = [
    hill(0, 1000, 100, 500),
    hill(0, 6000, 900, 1200),
    hill(0, 3000, 60, 400),
  ];
  const land = inventedLand(FROM, (e, n) =>
    n < -500 ? 0 : 20 + ridge(e, n) + far(e, n) + hidden(e, n),
  );
  const view = land.panorama({
    townlands: [
      land.townland('Home', rectangle(-3000, -500, 3000, 1500)),
      land.townland('Glen', rectangle(-200, 2500, 200, 3500)),
      land.townland('Mountain', rectangle(-3000, 4000, 3000, 8000)),
    ],
    lakes: [land.townland('Lough', rectangle(500, -200, 900, 200))],
    summits: [
      land.summit('Big', [0, 6000], 'Mountain'),
      land.summit('Hidden', [0, 3000], 'Glen'),
      land.summit('Underfoot', [20, 20], 'Home'),
    ],
  });
  const at = (headingDeg, slope) => seenAt(view, columnAt(headingDeg), slope);

  test('the ridge hides the glen, and the mountain shows over it', () => {
    expect(view.bands[0].flatMap(({ townland }) => townland?.id ?? [])).toEqual([
      'Home',
      'Mountain',
    ]);
    expect(at(0, 0.12).townland.id).toBe('Mountain');
    expect(at(0, 0.2)).toBeNull();
  });

  test('only summits in sight are given, each with its townland', () => {
    expect(view.summits).toMatchObject([
      { nameEn: 'Big', townland: { id: 'Mountain' }, column: 0 },
    ]);
  });

  test('the sea and a lake are water, and dry ground in no townland is not', () => {
    expect(at(180, -0.01)).toMatchObject({ townland: null, isWater: true });
    expect(at(90, -10 / 700)).toMatchObject({ townland: { id: 'Home' }, isWater: true });
    expect(at(90, -10 / 4000)).toMatchObject({ townland: null, isWater: false });
  });
});
