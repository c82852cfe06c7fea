import fc from 'fast-check';

import { attitudeOfAngles, attitudeOfField, pointingDeg } from '@/utils/compass/attitude';
import { turnDeg } from '@/utils/compass/heading';

function rotate(a, b, degrees) {
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  return [a * cos + b * sin, b * cos - a * sin];
}

/** A world vector as a phone sees it once turned, raised, rolled on its long axis and spun on its screen. */
const held =
  ({ heading, pitch = 0, roll = 0, spin = 0 }) =>
  (east, north, up) => {
    const [right, ahead] = rotate(east, north, -heading);
    const [top, raised] = rotate(ahead, up, pitch);
    const [z, side] = rotate(raised, right, roll);
    const [x, y] = rotate(side, top, spin);
    return { x, y, z };
  };

/** Both ways in which a phone reports the pose. The angles are those of Android's getOrientation. */
function attitudesOf(pose) {
  const see = held(pose);
  const [east, north, up] = [see(1, 0, 0), see(0, 1, 0), see(0, 0, 1)];
  const [azimuth, pitch, roll] = [
    Math.atan2(east.y, north.y),
    Math.asin(-up.y),
    Math.atan2(-up.x, up.z),
  ];
  return [
    attitudeOfAngles(-azimuth, -pitch, roll),
    attitudeOfField(see(0, 18, -46), see(0, 0, 9.8)),
  ];
}

const within = (min, max) => fc.integer({ min, max }).map((degrees) => degrees + 0.37);
const heading = within(0, 359);

test.each([
  ['from dipped, through upright, to overhead', { pitch: within(-60, 170) }, 0, 0.01],
  ['flat and rolled', { roll: within(-29, 29) }, 0, 0.01],
  [
    'upright and spun to any angle',
    { pitch: fc.constant(90.001), spin: within(-120, 120) },
    0,
    0.01,
  ],
  [
    'raised on its side under a portrait screen',
    { pitch: within(55, 125), spin: fc.constantFrom(90, -90) },
    0,
    0.01,
  ],
  ['in landscape', { pitch: within(-60, 170), spin: fc.constant(90) }, 90, 0.01],
  ['in the other landscape', { pitch: within(-60, 170), spin: fc.constant(-90) }, -90, 0.01],
  [
    'with a walker’s wobble',
    { pitch: within(0, 120), roll: within(-3, 2), spin: within(-3, 2) },
    0,
    4.5,
  ],
])('the heading holds %s', (_, pose, screenDeg, mostDeg) => {
  fc.assert(
    fc.property(fc.record({ heading, ...pose }), (each) => {
      for (const attitude of attitudesOf(each)) {
        expect(Math.abs(turnDeg(each.heading, pointingDeg(attitude, screenDeg)))).toBeLessThan(
          mostDeg,
        );
      }
    }),
    { seed: 3 },
  );
});

test('a degree of tilt never makes the heading jump', () => {
  const pose = fc.record({
    heading,
    pitch: within(0, 130),
    roll: within(-20, 20),
    spin: within(-30, 30),
  });
  fc.assert(
    fc.property(pose, (each) => {
      const [from, to] = [each, { ...each, pitch: each.pitch + 1 }].map((one) =>
        pointingDeg(attitudesOf(one)[0], 0),
      );
      expect(Math.abs(turnDeg(from, to))).toBeLessThan(3);
    }),
    { seed: 3, numRuns: 500 },
  );
});
