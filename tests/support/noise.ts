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

/** Errors of 68% within 10 m that persist for about 40 s, as a real receiver's do. */
export function drifting(seed, stepS) {
  const kept = Math.exp(-stepS / 40);
  const kick = normal(seed, (10 / 1.51) * Math.sqrt(1 - kept * kept));
  let error = { lat: 0, lon: 0 };
  return (point) => {
    const fix = kick({ lat: point.lat + error.lat * kept, lon: point.lon + error.lon * kept });
    error = { lat: fix.lat - point.lat, lon: fix.lon - point.lon };
    return fix;
  };
}

export function normal(seed, sigmaM) {
  const random = seededRandom(seed);
  return (point) => {
    const [awayM, angle] = [
      sigmaM * Math.sqrt(-2 * Math.log(1 - random())),
      2 * Math.PI * random(),
    ];
    return shifted(point, awayM * Math.sin(angle), awayM * Math.cos(angle));
  };
}
