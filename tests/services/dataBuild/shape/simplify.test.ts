import fc from 'fast-check';

import { toPreciseOutline } from '@/services/dataBuild/shape/area';
import { simplifyAreas } from '@/services/dataBuild/shape/simplify';
import { courseToLines } from '@/utils/geometry/nearest';
import { ringsOf, toLatLon } from '@/utils/geometry/outline';

import { at, ringOf } from '../../../support/district';

const area = (...rings) => ({ outline: toPreciseOutline([rings]) });
const wiggle = fc.array(
  fc.integer({ min: -40, max: 40 }).map((n) => n / 10),
  { minLength: 20, maxLength: 80, size: 'max' },
);
const verticesOf = (ring) => [...new Set(ring.map(String))].sort();

test('both sides of a shared edge get the same line, within 2 m of the source', () => {
  fc.assert(
    fc.property(wiggle, (offsets) => {
      const line = offsets.map((eastM, i) => [eastM, i * 4]);
      const shapes = simplifyAreas([
        area(ringOf(...line, [-300, 40])),
        area(ringOf([300, 40], ...[...line].reverse())),
      ]);
      const [west, east] = shapes.map((shape) =>
        ringsOf(shape)[0].filter((v) => Math.abs(toLatLon(v).lon - at(0, 0).lon) < 0.001),
      );
      expect(verticesOf(west)).toEqual(verticesOf(east));
      expect(verticesOf(west).length).toBeLessThan(line.length);
      const errorsM = line.map(
        (point) => courseToLines(at(...point), ringsOf(shapes[0])).distanceM,
      );
      expect(Math.max(...errorsM)).toBeLessThanOrEqual(2);
    }),
    { seed: 6 },
  );
});

test('an enclave and its hole get the same ring, wherever each starts', () => {
  fc.assert(
    fc.property(wiggle, fc.nat(19), (offsets, start) => {
      const loop = offsets.map((offsetM, i) => {
        const angle = (2 * Math.PI * i) / offsets.length;
        return [(40 + offsetM) * Math.sin(angle), (40 + offsetM) * Math.cos(angle)];
      });
      const hole = ringOf(...[...loop.slice(start), ...loop.slice(0, start)].reverse());
      const [outer, inner] = simplifyAreas([
        area(ringOf([-99, -99], [0, 199], [99, -99]), hole),
        area(ringOf(...loop)),
      ]);
      expect(verticesOf(ringsOf(outer)[1])).toEqual(verticesOf(ringsOf(inner)[0]));
    }),
    { seed: 7 },
  );
});
