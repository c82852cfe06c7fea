import { turnDeg } from '@/utils/compass/heading';
import type { Names } from '@/utils/data/townland';
import type { Work } from '@/utils/general/work';
import { type Canvas, PANEL_COLUMNS, PANELS_IN_VIEW } from '@/utils/view/picture/canvas';
import { type Rect, rectsMeet } from '@/utils/view/picture/freeSpace';
import { type Label, placeLabels } from '@/utils/view/picture/labels';
import { type Slice, slicesOf } from '@/utils/view/picture/patches';
import { type Sight, sightAt, sightOfSummit, sightsAmong } from '@/utils/view/picture/sights';
import {
  COLUMN_COUNT,
  COLUMN_DEG,
  columnAt,
  VIEW_REACH_M,
  wrapColumn,
} from '@/utils/view/viewpoint';

const HALF_VIEW_COLUMNS = (PANELS_IN_VIEW * PANEL_COLUMNS) / 2;
/** A tap this near a summit means the summit. In points. */
const THUMB = 16;

/** What the View says of a canvas. It holds for every heading, so turning only looks things up. */
export interface Picture {
  canvas: Canvas;
  slices: Slice[][];
  labels: Label[];
  /** For each column, what a sight line there names. */
  ahead: Sight[];
}

export function* pictureOf(
  canvas: Canvas,
  currentId: string | null,
  nameOf: (names: Names) => string,
): Work<Picture> {
  const slices = yield* slicesOf(canvas);
  const ahead: Sight[] = [];
  for (let column = 0; column < COLUMN_COUNT; column++) {
    const others = slices[column].filter(({ townland }) => townland.id !== currentId);
    ahead.push(sightsAmong(canvas, others, 1)[0] ?? skylineSight(canvas, column));
    if (column % 16 === 0) yield;
  }
  return { canvas, slices, ahead, labels: yield* placeLabels(canvas, slices, nameOf) };
}

export function labelsOnPanel({ canvas, labels }: Picture, index: number): Label[] {
  return labels.filter(({ sight }) => Math.floor(sight.x / canvas.panelWidth) === index);
}

/** With no other townland in sight, the furthest ground is the walker's own, or water. */
function skylineSight(canvas: Canvas, column: number): Sight {
  const y = canvas.yAt(canvas.panorama.horizons[column], VIEW_REACH_M);
  return sightAt(canvas, column * canvas.columnWidth, y + 0.1)!;
}

/** What was tapped, for as long as it is in view, or else the hillside on the sight line. */
export function namedSight(picture: Picture, tapped: Sight | null, headingDeg: number): Sight {
  return tapped && isInView(tapped, headingDeg) ? tapped : picture.ahead[columnAt(headingDeg)];
}

function isInView({ bearingDeg }: Sight, headingDeg: number): boolean {
  return Math.abs(turnDeg(headingDeg, bearingDeg)) <= HALF_VIEW_COLUMNS * COLUMN_DEG;
}

/** A name, a summit or the ground at a point of the strip, in that order. Null for the sky. */
export function sightTapped({ canvas, labels }: Picture, x: number, y: number): Sight | null {
  const isAt = (rect: Rect, margin: number): boolean =>
    rectsMeet({ x, y, width: 0, height: 0 }, rect, margin, canvas.roundWidth);
  const summits = canvas.panorama.summits.map((summit) => sightOfSummit(canvas, summit));
  const labelled = labels.filter(({ sight }) => sight.summit).map(({ sight }) => sight);
  const near = (margin: number) => (sight: Sight) =>
    isAt({ ...sight, width: 0, height: 0 }, margin);
  return (
    labels.find((label) => isAt(label, 4))?.sight ??
    labelled.find(near(THUMB)) ??
    summits.find(near(THUMB / 3)) ??
    sightAt(canvas, x, y)
  );
}

/** The summits and townlands in the picture at a heading, each once, the nearest first. */
export function sightsInView(picture: Picture, headingDeg: number): Sight[] {
  const { canvas, slices } = picture;
  const shown = Array.from(
    { length: 2 * HALF_VIEW_COLUMNS + 1 },
    (_, i) => slices[wrapColumn(columnAt(headingDeg) - HALF_VIEW_COLUMNS + i)],
  );
  const summits = canvas.panorama.summits
    .map((summit) => sightOfSummit(canvas, summit))
    .filter((sight) => isInView(sight, headingDeg));
  return [...sightsAmong(canvas, shown.flat()), ...summits].sort(
    (a, b) => a.distanceM - b.distanceM,
  );
}
