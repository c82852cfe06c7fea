import {
  CELLS,
  ISLET,
  isSea,
  LAKE,
  type Spot,
  type Square,
  squareOf,
} from '@/services/dataBuild/sample/layout';
import { clamp } from '@/utils/general/numbers';

/** A line through the island, with a height in metres at each turn. */
type Course = [x: number, y: number, heightM: number][];

/** In cells from the centre: past the islet, and short of where the cells end. */
const OPEN_SEA = 6.9;
const LOWLAND_M = 45;
const LAKE_M = 30;

/** From the start point, the first three stand one behind another to the north. */
// prettier-ignore
const RIDGES: [width: number, crest: Course][] = [
  [0.45, [[-3.4, 1.1, 170], [-1.9, 1.5, 190], [-0.8, 1.75, 235], [0, 1.8, 150], [0.6, 1.9, 160], [1.1, 2, 80]]],
  [0.56, [[-3.8, 2.2, 220], [-2.8, 2.9, 330], [-2, 2.9, 470], [-1.2, 3, 290], [-0.5, 2.8, 250], [0.2, 3, 310], [0.9, 3.05, 170], [1.8, 3, 80]]],
  [0.7, [[-2.4, 4, 330], [-1.6, 4.2, 470], [-0.9, 4.2, 690], [0, 4.4, 400], [0.8, 4.4, 490], [1.5, 4.4, 260], [2.2, 4.4, 90]]],
  [0.6, [[0.4, 0.4, 190], [-0.3, -0.5, 150], [-1.6, -0.6, 210], [-3.6, -0.4, 300]]],
  [0.6, [[4.2, 1.9, 130], [4.2, 0.6, 270], [3.5, -0.6, 220], [3.2, -2, 330]]],
  [0.7, [[-1.8, -4, 200], [-0.2, -3.4, 410], [1.4, -3.9, 260]]],
];

/** Into the lake, and out of it to the sea. */
// prettier-ignore
export const RIVERS: Course[] = [
  [[0.6, -2.3, 110], [1.5, -1.6, 70], [2.1, -0.6, 48], [1.9, 0.3, 36], [2, 1.05, LAKE_M]],
  [[2.2, 1.95, LAKE_M], [2.6, 2.6, 22], [2.7, 3.3, 12], [3.2, 4, 1]],
];

const SEA = CELLS.filter(isSea).map(squareOf);

/** Ridges on a rolling lowland, cut by the river's valley and falling to the shore. */
export function heightOf(spot: Spot): number {
  if (Math.hypot(...spot) > OPEN_SEA) return 0;
  const inland = Math.min(...SEA.map((square) => distanceTo(square, spot)));
  if (inland === 0) return distanceTo(ISLET, spot) === 0 ? 18 * roughness(spot) : 0;

  // Like the highest of the ridges, but with rounded floors where they meet.
  const rises = RIDGES.map(([width, crest]) =>
    Math.max(...along(crest, spot).map(({ away, heightM }) => heightM * fall(away / width))),
  );
  let height = (LOWLAND_M ** 4 + rises.reduce((sum, rise) => sum + rise ** 4, 0)) ** (1 / 4);
  height *= roughness(spot);
  height = blend(2, height, inland / 0.6);
  const [bed] = RIVERS.flatMap((river) => along(river, spot)).sort((a, b) => a.away - b.away);
  height = blend(Math.min(bed.heightM, height), height, bed.away / 0.8);
  return blend(LAKE_M, height, distanceTo(squareOf(LAKE), spot) / 0.6);
}

/** A slope that is steep below the crest and eases towards its foot. */
function fall(widths: number): number {
  return Math.exp(0.12 - Math.hypot(widths, 0.2) ** 1.3);
}

/** Near 1. Waves at odd angles, each finer and fainter than the last, make spurs and gullies. */
function roughness([x, y]: Spot): number {
  return [3.1, 5.3, 8.9, 14.3, 23.9].reduce((sum, rate, i) => {
    const [across, down] = [Math.cos(2.4 * i), Math.sin(2.4 * i)];
    const bend = Math.sin(0.6 * rate * (y * across - x * down));
    return sum + (0.16 / rate) * Math.sin(rate * (x * across + y * down) + bend);
  }, 1);
}

function blend(from: number, to: number, share: number): number {
  const t = Math.min(share, 1);
  return from + (to - from) * t * t * (3 - 2 * t);
}

function distanceTo([west, south, side]: Square, [x, y]: Spot): number {
  return Math.hypot(
    Math.max(0, west - x, x - west - side),
    Math.max(0, south - y, y - south - side),
  );
}

/** How far off each stretch of a course is, and its height at the nearest point. */
function along(course: Course, [x, y]: Spot): { away: number; heightM: number }[] {
  return course.slice(1).map(([toX, toY, toM], i) => {
    const [fromX, fromY, fromM] = course[i];
    const [dx, dy] = [toX - fromX, toY - fromY];
    const t = clamp(((x - fromX) * dx + (y - fromY) * dy) / (dx * dx + dy * dy), 0, 1);
    return {
      away: Math.hypot(x - fromX - t * dx, y - fromY - t * dy),
      heightM: fromM + t * (toM - fromM),
    };
  });
}
