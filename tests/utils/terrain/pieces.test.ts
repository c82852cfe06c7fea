import fc from 'fast-check';

import { decodePiece, encodePiece, PIECE_SIZE, topOfPiece } from '@/utils/terrain/pieces';

const COUNT = PIECE_SIZE ** 2;

test.each([
  ['gentle ground', 0, 3],
  ['cliffs and pits', -50, 1100],
])('a piece of %s comes back whole, in its place in a wider grid', (_, min, max) => {
  const pieces = fc.int16Array({ min, max, minLength: COUNT, maxLength: COUNT });
  fc.assert(
    fc.property(pieces, (heights) => {
      const width = PIECE_SIZE + 7;
      const grid = new Int16Array(width * PIECE_SIZE);
      decodePiece(encodePiece(heights), grid, 7, width);
      expect(grid.filter((_, i) => i % width >= 7)).toEqual(heights);
      expect(topOfPiece(encodePiece(heights))).toBe(Math.max(0, ...heights));
      expect(grid.some((height, i) => i % width < 7 && height !== 0)).toBe(false);
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('a lone sea stack on a flat sea comes back', () => {
  const heights = new Int16Array(COUNT).fill(600, 500, 501);
  const back = new Int16Array(COUNT);
  decodePiece(encodePiece(heights), back, 0, PIECE_SIZE);
  expect(back).toEqual(heights);
});
