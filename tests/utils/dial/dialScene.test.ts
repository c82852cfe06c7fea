import fc from 'fast-check';

import { openDataFolder } from '@/services/cli/nodeDatabase';
import { createTownlands } from '@/services/townlands/townlands';
import { ownerAt } from '@/utils/dial/dialCells';
import { namesOf, namesThatFit, placeOf, tagOf } from '@/utils/dial/dialNames';
import { FINENESS } from '@/utils/dial/dialOutlines';
import { fromPlane } from '@/utils/dial/dialPlane';
import { dotRadius, rangeFacing, RANGES_M } from '@/utils/dial/dialScale';
import { createSceneKeeper, isGapWater, townlandUnder } from '@/utils/dial/dialScene';
import { areaHaOf, ringsOf, signedArea, toShape, toVertex } from '@/utils/geometry/outline';
import { createSurroundings } from '@/utils/geometry/surroundings';

import { at } from '../../support/district';
import { FOLDERS } from '../../support/folders';
import { contains } from '../../support/slowGeometry';

const REACH = 130;
const AUTO = { chosenM: null, leastM: 0 };

const standIn = (surroundings, standpoint) => ({
  standpoint,
  surroundings,
  current: surroundings.locate(standpoint.lat, standpoint.lon),
});
const district = ({ lat, lon }) =>
  createTownlands(openDataFolder(FOLDERS.district)).loadAround(lat, lon);
const sceneAt = async (point, zoom = AUTO) =>
  createSceneKeeper()(standIn(await district(point), point), REACH, zoom);

/** From corners in metres east and north of the district's origin. */
function townlandOf(id, corners) {
  const ring = corners.map((corner) => toVertex(at(...corner)).map(Math.round));
  const outline = [[[...ring, ring[0]]]];
  return { id, nameEn: id, areaHa: areaHaOf(outline), ...toShape(outline) };
}
const rectangle = (id, west, south, east, north) =>
  townlandOf(id, [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ]);

const ringsOfPath = (path) =>
  path.match(/M[^Z]+/g).map((ring) => {
    const corners = ring
      .match(/-?\d+ -?\d+/g)
      .map((pair) => pair.split(' ').map((n) => n / FINENESS));
    return [...corners, corners[0]];
  });

const metres = fc.integer({ min: -1500, max: 1500 });
const tangles = fc
  .array(fc.array(fc.tuple(metres, metres), { minLength: 3, maxLength: 25 }), {
    minLength: 1,
    maxLength: 5,
  })
  .map((all) => all.map((corners, i) => townlandOf(`Place ${i}`, corners)));

test('the paths and the cells show the ground that is there, however it is cut by the rim', () => {
  let probeCount = 0;
  fc.assert(
    fc.property(tangles, fc.constantFrom(...RANGES_M), (townlands, chosenM) => {
      const around = createSurroundings(at(0, 0), townlands);
      const { sheet } = createSceneKeeper()(standIn(around, at(0, 0)), REACH, { ...AUTO, chosenM });
      const drawn = sheet.outlines.map(({ townland, path }) => [townland, ringsOfPath(path)]);
      const truthAt = (x, y) => {
        const { lat, lon } = fromPlane(sheet.plane, { x, y });
        return around.locate(lat, lon);
      };
      // The middles of cells, away from any boundary.
      for (let x = -124; x <= 124; x += 40) {
        for (let y = -124; y <= 124; y += 40) {
          const truth = truthAt(x, y);
          const steps = [-2, -1, 0, 1, 2];
          if (steps.some((dx) => steps.some((dy) => truthAt(x + dx, y + dy) !== truth))) continue;
          expect(drawn.findLast(([, rings]) => contains(rings, [x, y]))?.[0] ?? null).toBe(truth);
          expect(ownerAt(sheet, { x, y })).toBe(truth);
          probeCount++;
        }
      }
    }),
    { seed: 5, numRuns: 60 },
  );
  expect(probeCount).toBeGreaterThan(2000);
});

test('outer rings all run one way and holes the other, so that one path fills all the land', () => {
  const square = (half) => ringsOf(rectangle('', -half, -half, half, half))[0];
  const [outer, hole] = [square(200), square(100)];
  const townlands = [
    [outer, hole],
    [[...outer].reverse(), hole],
  ].map((rings, i) => ({ id: `r${i}`, areaHa: 9, ...toShape([rings]) }));
  const stand = standIn(createSurroundings(at(0, 0), townlands), at(0, 150));
  const { outlines } = createSceneKeeper()(stand, REACH, { ...AUTO, chosenM: 600 }).sheet;
  const ways = outlines.map(({ path }) =>
    ringsOfPath(path).map((ring) => Math.sign(signedArea(ring))),
  );
  expect(ways).toEqual([
    [-1, 1],
    [-1, 1],
  ]);
});

test('a step slides the sheet, and a longer walk draws another', async () => {
  const around = await district(at(0, 0));
  const keep = createSceneKeeper();
  const [first, stepped, walked] = [0, 20, 190].map((eastM) =>
    keep(standIn(around, at(eastM, 0)), REACH, AUTO),
  );
  expect(stepped.sheet).toBe(first.sheet);
  expect(stepped.walker.x).toBeCloseTo(20 * first.sheet.pointsPerM, 1);
  expect(walked.sheet).not.toBe(first.sheet);
});

test('the range suits what is around the walker, not the far end of a long townland', () => {
  const around = createSurroundings(at(0, 0), [
    rectangle('long', -100, -100, 100, 2800),
    rectangle('around', -3000, -3000, 3000, 3000),
  ]);
  expect(createSceneKeeper()(standIn(around, at(0, 0)), REACH, AUTO).sheet.rangeM).toBe(250);
});

test.each(RANGES_M)('at %d m the dot covers no boundary 100 m away, on any dial', (rangeM) => {
  for (const reach of [46, 90, 184]) {
    expect(dotRadius(reach / rangeM)).toBeLessThan((100 * reach) / rangeM);
  }
});

test('the range widens until the faced townland is in view', () => {
  expect(rangeFacing(300, 600)).toBe(0);
  for (let facedM = 5; facedM <= 3000; facedM += 5) {
    expect(Math.max(250, rangeFacing(facedM, 250))).toBeGreaterThanOrEqual(
      Math.min(3000, facedM * 1.15),
    );
  }
});

test.each([
  ['Lough Neagh', { lat: 54.62, lon: -6.4 }, true],
  ['Manhattan, where the terrain has no heights', { lat: 40.71, lon: -74 }, false],
])('whether ground at sea level is drawn as water: %s', async (_, point, isWater) => {
  expect(isGapWater((await sceneAt(point)).sheet, () => true)).toBe(isWater);
});

test('a tap finds the townland under it at any heading, and none on the ring', async () => {
  const scene = await sceneAt(at(0, 0), { ...AUTO, chosenM: 600 });
  const nameAt = (y, headingDeg) => townlandUnder(scene, { x: 0, y }, headingDeg)?.nameEn;
  expect([nameAt(-100, 90), nameAt(100, 90), nameAt(0, 0), nameAt(-140, 90)]).toEqual([
    'Eastfield',
    'Westfield',
    'Ballylar',
    undefined,
  ]);
});

test('at every heading, names lie on their own ground, inside the ring and apart', async () => {
  const scene = await sceneAt(at(0, 0), { ...AUTO, chosenM: 800 });
  const names = namesOf(scene, ({ nameEn }) => nameEn, 14);
  for (let headingDeg = 0; headingDeg < 360; headingDeg += 5) {
    const shown = namesThatFit(scene, names, headingDeg, [], ['r10']).map((name) => ({
      ...name,
      ...placeOf(name, headingDeg, REACH),
    }));
    expect(shown.length).toBeGreaterThanOrEqual(2);
    for (const a of shown) {
      expect(a.id).not.toBe('r10');
      expect(townlandUnder(scene, a, headingDeg).id).toBe(a.id);
      expect(Math.hypot(Math.abs(a.x) + a.width / 2, Math.abs(a.y) + a.height / 2)).toBeLessThan(
        REACH + 0.1,
      );
      const touching = shown.filter(
        (b) =>
          Math.abs(a.x - b.x) < (a.width + b.width) / 2 &&
          Math.abs(a.y - b.y) < (a.height + b.height) / 2,
      );
      expect(touching).toEqual([a]);
    }
  }
});

test('the faced name is always on the dial, and covers no mark on the line', async () => {
  const scene = await sceneAt(at(0, 0));
  const [townland] = scene.sheet.surroundings.townlands;
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 0, max: 400 }), { minLength: 1, maxLength: 4 }),
      fc.constantFrom('Glebe', 'Sevenchurches or Camaderry'),
      (ups, name) => {
        const crossings = ups
          .sort((a, b) => a - b)
          .map((up) => ({ townland, distanceM: up / scene.sheet.pointsPerM }));
        const { x, y, width, height, lines } = tagOf(scene, crossings, 0, name, 14);
        expect(lines.length).toBeLessThanOrEqual(2);
        expect(Math.abs(y) + height / 2).toBeLessThanOrEqual(REACH + 1e-9);
        const covered = ups.filter(
          (up) => Math.abs(up + y) < height / 2 && Math.abs(x) < width / 2,
        );
        expect(covered).toEqual([]);
      },
    ),
    { seed: 6 },
  );
});

test.each([
  [60, 1],
  [120, -1],
])(
  'a faced name with no room on the line goes to the side of its ground, at %d°',
  async (headingDeg, side) => {
    const point = at(0, 0);
    const scene = await sceneAt(point, { ...AUTO, chosenM: 600 });
    const faced = scene.sheet.surroundings.facing(point.lat, point.lon, headingDeg);
    const next = { ...faced, distanceM: faced.distanceM + 25 };
    expect(Math.sign(tagOf(scene, [faced, next], headingDeg, 'Eastfield', 14).x)).toBe(side);
  },
);
