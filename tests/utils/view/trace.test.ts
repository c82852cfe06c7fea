import fc from 'fast-check';

import { traceRings } from '@/utils/view/picture/trace';

import { contains } from '../../support/slowGeometry';

const stretches = fc
  .uniqueArray(fc.integer({ min: 0, max: 30 }), { maxLength: 8 })
  .map((ends) => ends.sort((a, b) => a - b).slice(ends.length % 2));

test('on each column, the rings hold exactly the stretches given', () => {
  fc.assert(
    fc.property(fc.array(stretches, { maxLength: 6 }), (columns) => {
      const rings = traceRings(columns, 1, (x, y) => ({ x, y })).map((ring) =>
        [...ring, ring[0]].map(({ x, y }) => [x, y]),
      );
      columns.forEach((ends, column) => {
        for (let y = 0.5; y < 30; y++) {
          const isGiven = ends.filter((end) => end < y).length % 2 === 1;
          expect(contains(rings, [column + 1e-6, y])).toBe(isGiven);
        }
      });
    }),
    { seed: 1 },
  );
});
