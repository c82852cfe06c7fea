import { toVertex } from '@/utils/geometry/outline';
import { boundaryWith, lengthM } from '@/utils/geometry/sharedBoundary';

import { box } from '../../support/district';

const rings = (...sides) => [box(...sides).map(([lon, lat]) => toVertex({ lat, lon }))];

test.each([
  ['a whole side', [1000, 100, 1200, 400], 300],
  ['part of a side', [1000, 900, 1200, 1400], 100],
  ['a side that parts by a metre', [1001, 100, 1200, 400], 300],
  ['a side that overlaps by a metre', [999, 100, 1200, 400], 300],
  ['an island drawn over it', [400, 400, 500, 500], 400],
  ['a corner only', [1000, 1000, 1200, 1200], 0],
  ['the far bank of a 10 m river', [1010, 100, 1200, 400], 0],
])('the boundary shared along %s', (_, sides, expectedM) => {
  const sharedM = lengthM(boundaryWith(rings(0, 0, 1000, 1000))(rings(...sides)));
  expect(Math.abs(sharedM - expectedM)).toBeLessThan(3);
});
