import { scaleAt, UNITS_PER_DEG } from '@/utils/geometry/outline';

import { seededRandom } from './random';

export function shifted({ lat, lon }, eastM, northM) {
  const { xM, yM } = scaleAt(lat);
  return { lat: lat + northM / yM / UNITS_PER_DEG, lon: lon + eastM / xM / UNITS_PER_DEG };
}

/** Ways for a receiver that reports an accuracy of 10 m to be wrong. Each takes a seed. */
export const NOISES = {
  'anywhere within 10 m': (seed) => {
    const random = seededRandom(seed);
    return (point) => {
      const [awayM, angle] = [10 * Math.sqrt(random()), 2 * Math.PI * random()];
      return shifted(point, awayM * Math.sin(angle), awayM * Math.cos(angle));
    };
  },
  // Android's accuracy is the radius that holds 68% of fixes.
  'normal, 68% within 10 m': (seed) => normal(seed, 10 / 1.51),
  'normal, 10 m on each axis': (seed) => normal(seed, 10),
};

function normal(seed, sigmaM) {
  const random = seededRandom(seed);
  return (point) => {
    const [awayM, angle] = [
      sigmaM * Math.sqrt(-2 * Math.log(1 - random())),
      2 * Math.PI * random(),
    ];
    return shifted(point, awayM * Math.sin(angle), awayM * Math.cos(angle));
  };
}
