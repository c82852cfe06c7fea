import simplify from 'simplify-js';

import type { Work } from '@/utils/general/work';
import type { Band } from '@/utils/view/bands';
import { type Canvas, PANEL_COLUMNS } from '@/utils/view/picture/canvas';
import { hiddenStretches, SHADE_GRADIENTS, shadedStretches } from '@/utils/view/picture/landform';
import { type Point, type Stretches, traceRings } from '@/utils/view/picture/trace';
import { VIEW_REACH_M, wrapColumn } from '@/utils/view/viewpoint';

/** Paths are in whole tenths of a point, which are quick to write and to read. */
export const PATH_SCALE = 10;
const TOLERANCE = 0.3;
/** Drawn past each side, so that no outline closes in view and specks can be told from edges. */
const OVERLAP = 3;
/** One veil of haze hangs at each of these distances. */
const VEILS_M = [600, 1000, 1500, 2100, 2900, 3900, 5200, 6800, 8700, 11_000, 14_000, 17_000];
/** The near ground is engraved with a line at each of these distances, which shows how it lies. */
const FORM_LINES_M = [60, 75, 95, 120, 150, 190, 240, 300, 380, 480];
/** How much ground a ridge must hide, beside its own distance, to get a fine line or a bold one. */
const RIDGE_DEPTH = { fine: 0.06, bold: 0.45 };

/** A twelfth of the circle as SVG paths, in the order in which they are painted. */
export interface Panel {
  /** By id. */
  townlands: Map<string, string>;
  shades: string[];
  formLines: string;
  water: string;
  fineRidges: string;
  boldRidges: string;
  /** Each covers all that is beyond its distance. */
  veils: string[];
  sky: string;
}

export function* drawPanel(canvas: Canvas, index: number): Work<Panel> {
  const { panorama, columnWidth, yAt } = canvas;
  const columns = Array.from({ length: PANEL_COLUMNS + 1 + 2 * OVERLAP }, (_, i) =>
    wrapColumn(index * PANEL_COLUMNS + i - OVERLAP),
  );
  const horizons = columns.map((column) => panorama.horizons[column]);
  const pointOf = (i: number, distanceM: number): Point => ({
    x: (i - OVERLAP) * columnWidth,
    y: yAt(horizons[i], distanceM),
  });
  const outline = (stretches: Stretches = [], leastEnds = 0): string =>
    traceRings(stretches, columnWidth, pointOf)
      .filter((ring) => ring.length >= leastEnds)
      .map(ringPathOf)
      .join('');
  const lineAt = (distanceM: number): Point[] => horizons.map((_, i) => pointOf(i, distanceM));
  const allAbove = (distanceM: number): string => {
    const line = lineAt(distanceM);
    return ringPathOf([...line, { x: line[line.length - 1].x, y: -4 }, { x: line[0].x, y: -4 }]);
  };

  const bands = columns.map((column) => panorama.bands[column]);
  const townlands = new Map<string, string>();
  for (const [id, stretches] of stretchesBy(bands, ({ townland, isWater }) =>
    isWater ? undefined : townland?.id,
  )) {
    townlands.set(id, outline(stretches));
    yield;
  }
  const water = outline(stretchesBy(bands, ({ isWater }) => isWater || undefined).get(true));
  yield;
  const shaded: number[][][] = [];
  for (const column of columns) {
    shaded.push(shadedStretches(panorama, column));
    yield;
  }
  const speck = 2 * OVERLAP + 2;
  const shades: string[] = [];
  for (let level = 0; level < SHADE_GRADIENTS.length; level++) {
    yield;
    shades.push(
      outline(
        shaded.map((levels) => levels[level]),
        speck,
      ),
    );
  }
  yield;
  // Hidden ground has no height in the picture, so its outline is the line of the ridge that hides it.
  const ridges = (depth: number): string =>
    outline(
      horizons.map((horizon) => hiddenStretches(horizon, depth)),
      speck,
    );
  const [fineRidges, boldRidges] = [ridges(RIDGE_DEPTH.fine), ridges(RIDGE_DEPTH.bold)];
  yield;
  const sky = allAbove(VIEW_REACH_M);
  const veils = VEILS_M.map(allAbove).filter((veil) => veil !== sky);
  const formLines = FORM_LINES_M.map(lineAt).map(pathOf).join('');
  return { townlands, shades, formLines, water, fineRidges, boldRidges, veils, sky };
}

function stretchesBy<Key>(
  bands: Band[][],
  keyOf: (band: Band) => Key | undefined,
): Map<Key, Stretches> {
  const all = new Map<Key, Stretches>();
  bands.forEach((along, i) => {
    for (const band of along) {
      const key = keyOf(band);
      if (key === undefined) continue;
      if (!all.has(key)) all.set(key, []);
      const ends = (all.get(key)![i] ??= []);
      if (ends[ends.length - 1] === band.nearM) ends.pop();
      else ends.push(band.nearM);
      ends.push(band.farM);
    }
  });
  return all;
}

function ringPathOf(ring: Point[]): string {
  return `${pathOf(ring)}Z`;
}

function pathOf(line: Point[]): string {
  const points = simplify(line, TOLERANCE, true).map(
    ({ x, y }) => `${Math.round(x * PATH_SCALE)} ${Math.round(y * PATH_SCALE)}`,
  );
  return `M${points.join('L')}`;
}
