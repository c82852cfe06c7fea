import { clamp } from '@/utils/general/numbers';
import {
  type Box,
  boxOf,
  type Outline,
  type Ring,
  scaleAt,
  toLatLon,
} from '@/utils/geometry/outline';

const ROWS = 48;

/**
 * The ground that two outlines share, to within a few hundredths of either. It is summed along a
 * fixed number of rows, which is hundreds of times faster than clipping.
 */
export function overlapHa(a: Outline, b: Outline): number {
  const boxesOfB = b.map(([outer]) => boxOf(outer));
  let sum = 0;
  for (const part of a) {
    const box = boxOf(part[0]);
    b.forEach((other, i) => (sum += partOverlapHa(part, other, commonBox(box, boxesOfB[i]))));
  }
  return sum;
}

/** The ground that two boxes share, which no overlap of their outlines can pass. */
export function boxOverlapHa(a: Box, b: Box): number {
  return boxHa(commonBox(a, b));
}

function boxHa({ minX, minY, maxX, maxY }: Box): number {
  if (minX >= maxX || minY >= maxY) return 0;
  const { xM, yM } = scaleAt(toLatLon([minX, (minY + maxY) / 2]).lat);
  return ((maxX - minX) * xM * (maxY - minY) * yM) / 10_000;
}

function commonBox(a: Box, b: Box): Box {
  return {
    minX: Math.max(a.minX, b.minX),
    minY: Math.max(a.minY, b.minY),
    maxX: Math.min(a.maxX, b.maxX),
    maxY: Math.min(a.maxY, b.maxY),
  };
}

function partOverlapHa(a: Ring[], b: Ring[], box: Box): number {
  const { minX, minY, maxX, maxY } = box;
  if (minX >= maxX || minY >= maxY) return 0;
  const step = (maxY - minY) / ROWS;
  const [rowsOfA, rowsOfB] = [a, b].map((rings) => crossingsOf(rings, minY + step / 2, step));
  const length = rowsOfA.reduce((sum, row, i) => sum + sharedLength(row, rowsOfB[i]), 0);
  return (boxHa(box) * length) / (ROWS * (maxX - minX));
}

/** For each row, the x of every edge that crosses it, from west to east. */
function crossingsOf(rings: Ring[], firstY: number, step: number): number[][] {
  const rows: number[][] = [];
  while (rows.length < ROWS) rows.push([]);
  const rowAbove = (y: number): number => clamp(Math.ceil((y - firstY) / step), 0, ROWS);
  for (const ring of rings) {
    for (let i = 1; i < ring.length; i++) {
      const [a, b] = [ring[i - 1], ring[i]];
      const end = rowAbove(Math.max(a[1], b[1]));
      for (let row = rowAbove(Math.min(a[1], b[1])); row < end; row++) {
        rows[row].push(a[0] + ((b[0] - a[0]) * (firstY + row * step - a[1])) / (b[1] - a[1]));
      }
    }
  }
  return rows.map((row) => row.sort((p, q) => p - q));
}

/** Each list holds the starts and ends of its stretches in turn. */
function sharedLength(a: number[], b: number[]): number {
  let length = 0;
  for (let i = 0, j = 0; i < a.length && j < b.length;) {
    length += Math.max(0, Math.min(a[i + 1], b[j + 1]) - Math.max(a[i], b[j]));
    if (a[i + 1] < b[j + 1]) i += 2;
    else j += 2;
  }
  return length;
}
