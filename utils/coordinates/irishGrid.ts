import { project, unproject } from '@/utils/coordinates/projections';
import type { LatLon } from '@/utils/geometry/outline';

/** The 100 km squares, five to a row from the north-west. There is no I. */
const LETTERS = 'ABCDEFGHJKLMNOPQRSTUVWXYZ';
const SQUARE_M = 100_000;

/** A ten-figure reference such as "T 12345 96789", or null off the grid. */
export function formatGridReference(point: LatLon): string | null {
  const metres = project(point, 'irishGrid');
  if (!metres.every((m) => m >= 0 && m < 5 * SQUARE_M)) return null;
  const [column, row] = metres.map((m) => Math.floor(m / SQUARE_M));
  const figures = metres.map((m) => String(Math.floor(m % SQUARE_M)).padStart(5, '0'));
  return [LETTERS[(4 - row) * 5 + column], ...figures].join(' ');
}

/** The centre of the square that a reference names, or null for a letter that is not on the grid. */
export function gridSquareCentre(letter: string, easting: string, northing: string): LatLon | null {
  const index = LETTERS.indexOf(letter);
  if (index < 0) return null;
  const sideM = SQUARE_M / 10 ** easting.length;
  return unproject(
    [
      (index % 5) * SQUARE_M + (Number(easting) + 0.5) * sideM,
      (4 - Math.floor(index / 5)) * SQUARE_M + (Number(northing) + 0.5) * sideM,
    ],
    'irishGrid',
  );
}
