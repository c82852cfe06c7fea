import { toDegrees } from '@/utils/general/numbers';

const SMOOTHING = 0.2;
const SETTLED_DEG = 0.25;

/** Into 0 ≤ degrees < 360. */
export function normaliseDeg(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** The shorter turn from one heading to another: −180 ≤ turn < 180, clockwise positive. */
export function turnDeg(fromDeg: number, toDeg: number): number {
  return normaliseDeg(toDeg - fromDeg + 180) - 180;
}

/** One tick of exponential smoothing. Lands exactly on the target, so that the clock can stop. */
export function smoothToward(headingDeg: number, targetDeg: number): number {
  const turn = turnDeg(headingDeg, targetDeg);
  return Math.abs(turn) < SETTLED_DEG ? targetDeg : normaliseDeg(headingDeg + turn * SMOOTHING);
}

/** 0 for north, 1 for north-east, and so on to 7. */
export function compassPoint(headingDeg: number): number {
  return Math.round(normaliseDeg(headingDeg) / 45) % 8;
}

/**
 * The change of heading when a finger on the dial moves by (byX, byY) to (x, y), in screen points
 * from the centre. The ground follows the finger, so dragging clockwise turns the walker left.
 */
export function dragTurnDeg(x: number, y: number, byX: number, byY: number): number {
  const angleDeg = (right: number, down: number): number => toDegrees(Math.atan2(right, -down));
  return turnDeg(angleDeg(x, y), angleDeg(x - byX, y - byY));
}
