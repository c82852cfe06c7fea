import { compassPoint, dragTurnDeg } from '@/utils/compass/heading';

test.each([
  [0, 0],
  [22, 0],
  [23, 1],
  [180, 4],
  [338, 0],
  [-45, 7],
])('%d° is compass point %d', (degrees, point) => {
  expect(compassPoint(degrees)).toBe(point);
});

test('dragging the top of the dial a quarter turn clockwise turns the walker left', () => {
  expect(dragTurnDeg(100, 0, 100, 100)).toBeCloseTo(-90);
});
