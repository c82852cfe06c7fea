import fc from 'fast-check';
import proj4 from 'proj4';

import { turnDeg } from '@/utils/compass/heading';
import { farCourseTo } from '@/utils/geometry/farCourse';
import { toLatLon, toShape } from '@/utils/geometry/outline';

const between = (min, max) => fc.integer({ min: min * 1e5, max: max * 1e5 });
const vertexIn = (west, south, east, north) => fc.tuple(between(west, east), between(south, north));
const IRELAND = vertexIn(-10.5, 51.5, -5.5, 55.25);
const offset = fc.integer({ min: -1500, max: 1500 });
const ring = fc
  .tuple(IRELAND, fc.array(fc.tuple(offset, offset), { minLength: 3, maxLength: 5 }))
  .map(([[x, y], corners]) => [...corners, corners[0]].map(([dx, dy]) => [x + dx, y + dy]));

/** The nearest of many points along the edges, on proj4's map of true distances and bearings. */
function slowCourse(from, corners) {
  const map = proj4(`+proj=aeqd +lat_0=${from.lat} +lon_0=${from.lon} +ellps=WGS84`);
  return corners
    .slice(1)
    .flatMap(([bx, by], i) =>
      Array.from({ length: 100 }, (_, step) => {
        const [ax, ay] = corners[i];
        const { lat, lon } = toLatLon([
          ax + ((bx - ax) * step) / 100,
          ay + ((by - ay) * step) / 100,
        ]);
        const [east, north] = map.forward([lon, lat]);
        return {
          distanceM: Math.hypot(east, north),
          bearingDeg: (Math.atan2(east, north) * 180) / Math.PI,
        };
      }),
    )
    .sort((a, b) => a.distanceM - b.distanceM)[0];
}

test.each([
  ['across Ireland', IRELAND, 0.00005],
  ['from America or Europe', fc.oneof(vertexIn(-120, 25, -60, 50), vertexIn(0, 37, 25, 60)), 0.002],
])('the course to the nearest edge agrees with the geodesic %s', (_, start, share) => {
  fc.assert(
    fc.property(start, ring, (vertex, corners) => {
      const from = toLatLon(vertex);
      const slow = slowCourse(from, corners);
      fc.pre(slow.distanceM > 10_000);
      const { distanceM, bearingDeg } = farCourseTo(toShape([[corners]]))(from);
      expect(Math.abs(distanceM / slow.distanceM - 1)).toBeLessThan(share);
      expect(Math.abs(turnDeg(bearingDeg, slow.bearingDeg))).toBeLessThan(0.2);
    }),
    { seed: 4, numRuns: 60 },
  );
});

test('close by, it leads to the middle of a side and to a detached part', () => {
  const square = (x, y) => [
    [
      [x, y],
      [x + 1000, y],
      [x + 1000, y + 1000],
      [x, y + 1000],
      [x, y],
    ],
  ];
  const courseFrom = farCourseTo(toShape([square(-7e5, 53e5), square(-7e5, 53.1e5)]));
  expect(courseFrom({ lat: 53.111, lon: -6.995 })).toEqual({
    distanceM: expect.closeTo(111.3, 0),
    bearingDeg: expect.closeTo(180, 1),
  });
});
