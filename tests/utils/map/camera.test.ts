import fc from 'fast-check';

import { scaleBarOf } from '@/utils/general/scaleBar';
import { courseBetween } from '@/utils/geometry/nearest';
import { toShape, toVertex } from '@/utils/geometry/outline';
import { cameraToFit, metresPerPoint, toMercator } from '@/utils/map/camera';
import { cameraOnLand } from '@/utils/map/landInSight';
import { levelAt } from '@/utils/map/levels';

const RUNS = { seed: 12, numRuns: 300 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const views = fc.record({ width: between(300, 1400), height: between(180, 900) });

/** How far a point is from the view's centre, in points across and down. */
function offsetOf(point, camera) {
  const centre = toMercator(camera);
  return toMercator(point).map((at, axis) => Math.abs(at - centre[axis]) * 512 * 2 ** camera.zoom);
}

function expectInView(point, camera, { width, height }) {
  const [across, down] = offsetOf(point, camera);
  expect(across).toBeLessThan(width / 2);
  expect(down).toBeLessThan(height / 2);
}

test('any area, from a field to a province, fits any view', () => {
  const spans = between(-3, 0.4).map((power) => 10 ** power);
  fc.assert(
    fc.property(between(51, 54), spans, spans, views, (lat, northDeg, eastDeg, view) => {
      const corners = [
        { lat, lon: -10 },
        { lat: lat + northDeg, lon: -10 + eastDeg },
      ];
      const [[minX, minY], [maxX, maxY]] = corners.map(toVertex);
      const camera = cameraToFit({ minX, minY, maxX, maxY }, view);
      corners.forEach((corner) => expectInView(corner, camera, view));
    }),
    RUNS,
  );
});

describe('keeping land in sight', () => {
  // A triangle, so that half of its box is sea.
  const ring = [
    [-10, 52],
    [-6, 52],
    [-6, 55],
    [-10, 52],
  ].map(([lon, lat]) => toVertex({ lat, lon }));
  const land = [{ id: 'land', areaHa: 1, ...toShape([[ring]]) }];
  const view = { width: 390, height: 600 };

  test('leaves a camera inland or just offshore alone', () => {
    expect(cameraOnLand({ lat: 52.5, lon: -7, zoom: 17 }, view, land)).toBeNull();
    expect(cameraOnLand({ lat: 51.998, lon: -8, zoom: 13 }, view, land)).toBeNull();
  });

  test('brings one back from the sea within the island’s box', () => {
    const { lat, lon, zoom } = cameraOnLand({ lat: 54.8, lon: -9.8, zoom: 12 }, view, land);
    expect(zoom).toBe(12);
    expect(lat - 52).toBeCloseTo(((lon + 10) * 3) / 4, 5);
  });

  test('from anywhere, one move is enough', () => {
    const cameras = fc.record({
      lat: between(-80, 80),
      lon: between(-180, 180),
      zoom: between(4, 17),
    });
    fc.assert(
      fc.property(cameras, (camera) => {
        expect(cameraOnLand(cameraOnLand(camera, view, land) ?? camera, view, land)).toBeNull();
      }),
      RUNS,
    );
  });
});

test('the scale bar is as long as the distance that it names', () => {
  fc.assert(
    fc.property(between(51, 56), between(4, 17), (lat, zoom) => {
      const camera = { lat, lon: -8, zoom };
      const { label, width } = scaleBarOf(metresPerPoint(camera), 110);
      const [, figure, kilo] = label.match(/^([125]0*)\u00a0(k?)m$/);
      const end = { lat, lon: -8 + (width / 512 / 2 ** zoom) * 360 };
      expect(courseBetween(camera, end).distanceM / figure / (kilo ? 1000 : 1)).toBeCloseTo(1, 3);
      expect(width).toBeGreaterThan(40);
      expect(width).toBeLessThanOrEqual(110);
    }),
    RUNS,
  );
});

test.each([
  [5.4, 'province'],
  [6, 'county'],
  [8, 'barony'],
  [10, 'civil_parish'],
  [12, 'townland'],
])('zoom %d names and picks the %s', (zoom, level) => expect(levelAt(zoom)).toBe(level));
