import { normaliseDeg } from '@/utils/compass/heading';
import { clamp, toDegrees, toRadians } from '@/utils/general/numbers';

/** In the phone's own axes: x to its right edge, y to its top edge and z out of its screen. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

/** How the phone is held: the world's directions, as unit vectors in the phone's axes. */
interface Attitude {
  east: Vector;
  north: Vector;
  up: Vector;
}

/** The sine of the roll over which a phone goes from level to held on its side. */
const ON_ITS_SIDE = { from: 0.5, to: 0.8 };

/**
 * Where the phone points: its top edge when flat and its back when raised. Both lie square to the
 * screen's right edge, which stays level at any tilt, so the heading is taken from that. Only a
 * phone on its side has no level edge, and there the back takes over. `screenDeg` is how far the
 * phone is turned anticlockwise under a picture that stays upright.
 */
export function pointingDeg({ east, north, up }: Attitude, screenDeg: number): number {
  const screenRad = toRadians(screenDeg);
  const right = { x: Math.cos(screenRad), y: -Math.sin(screenRad), z: 0 };
  const { from, to } = ON_ITS_SIDE;
  const byBack = clamp((Math.abs(dot(right, up)) - from) / (to - from), 0, 1);
  const eastward = (1 - byBack) * -dot(right, north) - byBack * east.z;
  const northward = (1 - byBack) * dot(right, east) - byBack * north.z;
  return normaliseDeg(toDegrees(Math.atan2(eastward, northward)));
}

/** From the Euler angles that browsers and Android both give: about z, then x, then y. */
export function attitudeOfAngles(alphaRad: number, betaRad: number, gammaRad: number): Attitude {
  const [cosA, cosB, cosG] = [alphaRad, betaRad, gammaRad].map(Math.cos);
  const [sinA, sinB, sinG] = [alphaRad, betaRad, gammaRad].map(Math.sin);
  const east = {
    x: cosA * cosG - sinA * sinB * sinG,
    y: -sinA * cosB,
    z: cosA * sinG + sinA * sinB * cosG,
  };
  const up = { x: -cosB * sinG, y: sinB, z: cosB * cosG };
  return { east, north: cross(up, east), up };
}

/** From the magnetic field and a vector that points away from the ground. */
export function attitudeOfField(field: Vector, skyward: Vector): Attitude {
  const up = unit(skyward);
  const east = unit(cross(field, up));
  return { east, north: cross(up, east), up };
}

/** One step of a low-pass filter. */
export function easeToward(from: Vector, to: Vector, share: number): Vector {
  return {
    x: from.x + (to.x - from.x) * share,
    y: from.y + (to.y - from.y) * share,
    z: from.z + (to.z - from.z) * share,
  };
}

function dot(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

function cross(a: Vector, b: Vector): Vector {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

function unit({ x, y, z }: Vector): Vector {
  const size = Math.hypot(x, y, z);
  return { x: x / size, y: y / size, z: z / size };
}
