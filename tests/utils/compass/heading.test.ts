import fc from 'fast-check';

import { compassPoint, dragTurnDeg, magneticHeadingDeg, turnDeg } from '@/utils/compass/heading';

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

test('the raw field gives the heading at any modest tilt, with either sign of gravity', () => {
  const tilt = fc.integer({ min: -50, max: 50 });
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 359 }),
      tilt,
      tilt,
      fc.constantFrom(1, -1),
      (headingDeg, pitchDeg, rollDeg, sign) => {
        const rotate = (a, b, degrees) => {
          const [cos, sin] = [
            Math.cos((degrees * Math.PI) / 180),
            Math.sin((degrees * Math.PI) / 180),
          ];
          return [a * cos + b * sin, b * cos - a * sin];
        };
        const inPhoneAxes = (east, north, up) => {
          const [right, ahead] = rotate(east, north, -headingDeg);
          const [y, raised] = rotate(ahead, up, pitchDeg);
          const [z, x] = rotate(raised, right, rollDeg);
          return { x, y, z };
        };
        const found = magneticHeadingDeg(inPhoneAxes(0, 18, -46), inPhoneAxes(0, 0, sign));
        expect(turnDeg(found, headingDeg)).toBeCloseTo(0, 6);
      },
    ),
    { seed: 3 },
  );
});
