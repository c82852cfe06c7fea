import fc from 'fast-check';

import { areaHaOf, scaleAt, toLatLon, toShape } from '@/utils/geometry/outline';
import { createSurroundings } from '@/utils/geometry/surroundings';

import { slowGeometry } from '../../support/slowGeometry';

// A coarse lattice makes shared edges, shared vertices and grazing rays common. It lines up with
// the grid's own cell borders too.
const [X, Y] = [-128 * 5700, 64 * 82800];
const lattice = (step) =>
  fc
    .tuple(fc.integer({ min: -6, max: 6 }), fc.integer({ min: -6, max: 6 }))
    .map(([i, j]) => [X + i * step, Y + j * step]);
const close = (ring) => [...ring, ring[0]];
const rectangle = ([a, b]) => close([a, [a[0], b[1]], b, [b[0], a[1]]]);

const scene = fc.constantFrom(8, 64, 300).chain((step) => {
  const vertex = lattice(step);
  const ring = fc.oneof(
    fc
      .tuple(vertex, vertex)
      .filter(([a, b]) => a[0] !== b[0] && a[1] !== b[1])
      .map(rectangle),
    fc.uniqueArray(vertex, { minLength: 3, maxLength: 6, selector: String }).map(close),
  );
  const offset = fc.integer({ min: -999, max: 999 }).map((n) => (n * step) / 1000);
  return fc.record({
    // Two rings in one townland make a hole or a detached part.
    townlands: fc
      .array(fc.array(ring, { minLength: 1, maxLength: 2 }), { minLength: 2, maxLength: 7 })
      .map((all) =>
        all.map((rings, i) => {
          const outline = rings.map((each) => [each]);
          return { id: `r${(i * 7) % 12}`, areaHa: areaHaOf(outline), ...toShape(outline) };
        }),
      ),
    from: fc.oneof(
      vertex,
      fc.tuple(vertex, offset, offset).map(([[x, y], dx, dy]) => [x + dx, y + dy]),
    ),
    aim: fc.oneof(
      vertex,
      fc.constantFrom(0, 90, 180, 270),
      fc.integer({ min: 0, max: 3599 }).map((n) => n / 10),
    ),
  });
});

function headingOf(from, aim) {
  if (typeof aim === 'number') return aim;
  const { xM, yM } = scaleAt(toLatLon(from).lat);
  return (Math.atan2((aim[0] - from[0]) * xM, (aim[1] - from[1]) * yM) * 180) / Math.PI;
}

test('locate agrees with the obvious version, on edges, vertices, holes, gaps and overlaps', () => {
  fc.assert(
    fc.property(scene, ({ townlands, from }) => {
      const point = toLatLon(from);
      const found = createSurroundings(point, townlands).locate(point.lat, point.lon);
      expect(found?.id ?? null).toBe(slowGeometry(townlands).locate(point));
    }),
    { seed: 1, numRuns: 3000 },
  );
});

test('facing and beyond agree with the obvious version, through vertices and along edges', () => {
  const counts = { faced: 0, beyond: 0 };
  fc.assert(
    fc.property(
      scene,
      fc.constantFrom(undefined, undefined, 'r0'),
      ({ townlands, from, aim }, currentId) => {
        const point = toLatLon(from);
        const line = [point.lat, point.lon, headingOf(from, aim)];
        const around = createSurroundings(point, townlands);
        const faced = around.facing(...line, currentId);
        const fast = faced ? [faced, ...around.beyond(...line, faced)] : [];
        const slow = slowGeometry(townlands).ahead(point, line[2], currentId);
        expect(fast.map((each) => ({ ...each, id: each.townland.id }))).toMatchObject(
          slow.map((each) => ({ ...each, distanceM: expect.closeTo(each.distanceM, 2) })),
        );
        if (faced) counts.faced++;
        if (fast.length > 1) counts.beyond++;
      },
    ),
    { seed: 2, numRuns: 4000 },
  );
  expect(counts.faced).toBeGreaterThan(1000);
  expect(counts.beyond).toBeGreaterThan(300);
});

test('the first gap agrees with the obvious version', () => {
  let farCount = 0;
  fc.assert(
    fc.property(scene, ({ townlands, from, aim }) => {
      const point = toLatLon(from);
      const headingDeg = headingOf(from, aim);
      const slow = slowGeometry(townlands).gap(point, headingDeg);
      expect(createSurroundings(point, townlands).gap(point.lat, point.lon, headingDeg)).toEqual(
        slow && { ...slow, fromM: expect.closeTo(slow.fromM, 2) },
      );
      if (slow?.fromM > 25) farCount++;
    }),
    { seed: 3, numRuns: 600 },
  );
  expect(farCount).toBeGreaterThan(100);
});

test('on a shared edge the lowest id wins, compared as text', () => {
  const side = (id, width) => ({
    id,
    areaHa: Math.abs(width),
    ...toShape([
      [
        rectangle([
          [X, Y],
          [X + width, Y + 99],
        ]),
      ],
    ]),
  });
  const point = toLatLon([X, Y + 33]);
  const around = createSurroundings(point, [side('r9', 50), side('r10', -80)]);
  expect(around.locate(point.lat, point.lon).id).toBe('r10');
});
