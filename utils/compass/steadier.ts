import { turnDeg } from '@/utils/compass/heading';

const TREMOR_DEG = 4;

/** Gives back the same heading until one comes that is further from it than a hand's tremor. */
export function createSteadier(): (headingDeg: number) => number {
  let steadyDeg = 0;
  return (headingDeg) => {
    if (Math.abs(turnDeg(steadyDeg, headingDeg)) > TREMOR_DEG) steadyDeg = headingDeg;
    return steadyDeg;
  };
}
