import { turnDeg } from '@/utils/compass/heading';
import type { Names } from '@/utils/data/townland';
import { linesOf, widestOf } from '@/utils/general/textWidth';
import type { Work } from '@/utils/general/work';
import { type Canvas, TAPE_HEIGHT } from '@/utils/view/picture/canvas';
import { createFreeSpace, type Rect } from '@/utils/view/picture/freeSpace';
import { depthOf, patchesOf, type Slice } from '@/utils/view/picture/patches';
import { type Sight, sightOfSlice, sightOfSummit } from '@/utils/view/picture/sights';
import { type Summit, summitLabel } from '@/utils/view/summits';
import { COLUMN_DEG, VIEW_REACH_M, wrapColumn } from '@/utils/view/viewpoint';

const LABEL_SIZE = 14;
const LINE_HEIGHT = 19;
const PADDING = 4;
/** A longer name goes on two lines. */
const WIDEST = 150;
/** A townland that runs a long way round is named again after this much of it. */
const AGAIN_DEG = 45;
/** In square points. Less ground than this is named only by a tap. */
const LEAST_AREA = 60;
const LEAST_DEPTH_INSIDE = 11;
/** Where along a name the ground beneath it must be its own. */
const INSIDE_SHARES = [-0.38, 0.38, -0.19, 0.19];
const LEADER = { shortest: 9, step: 10, longest: 72, longestForSummit: 52 };
/** Names on leaders keep this far from others, so that the land still shows between them. */
const AIR = 12;

export interface Label extends Rect {
  lines: string[];
  sight: Sight;
  /** A line joins the name to its sight's point, which it is not written on. */
  hasLeader: boolean;
}

type Draft = Pick<Label, 'lines' | 'width' | 'height'>;

/**
 * Names are placed once for the whole circle, so none can overlap or jump as the walker turns. Summits
 * go first, then townlands with room on their own ground, then others at the end of a leader.
 */
export function* placeLabels(
  canvas: Canvas,
  slices: Slice[][],
  nameOf: (names: Names) => string,
): Work<Label[]> {
  const { panorama, columnWidth, roundWidth } = canvas;
  const space = createFreeSpace(roundWidth, TAPE_HEIGHT, canvas.height);
  const labels: Label[] = [];
  const columnOf = (x: number): number => wrapColumn(Math.round(x / columnWidth));
  const skyline = panorama.horizons.map((horizon) => canvas.yAt(horizon, VIEW_REACH_M));

  function placeInside(slice: Slice, draft: Draft): void {
    const { width, height } = draft;
    const [x, y] = [slice.column * columnWidth, (slice.top + slice.bottom) / 2];
    const halfDepth = (height - LINE_HEIGHT) / 2;
    const isOwn = (share: number): boolean =>
      slices[columnOf(x + share * width)].some(
        ({ townland, top, bottom }) =>
          townland === slice.townland && top <= y - halfDepth && y + halfDepth <= bottom,
      );
    const rect = { x: x - width / 2, y: y - height / 2, width, height };
    if (!INSIDE_SHARES.every(isOwn) || !space.around(x, width)(rect, 1)) return;
    space.take(rect);
    labels.push({ ...draft, ...rect, sight: sightOfSlice(canvas, slice), hasLeader: false });
  }

  /** `ways` are −1 for up and 1 for down. The shortest leader that has room wins. */
  function placeOnLeader(sight: Sight, draft: Draft, ways: number[], longest: number): void {
    const { width, height } = draft;
    const isFree = space.around(sight.x, width + AIR);
    for (let length = LEADER.shortest; length <= longest; length += LEADER.step) {
      for (const way of ways) {
        const leader = {
          x: sight.x - 1,
          y: way < 0 ? sight.y - length : sight.y,
          width: 2,
          height: length,
        };
        if (!isFree(leader, 0)) continue;
        for (const share of [0.5, 0.12, 0.88]) {
          const y = way < 0 ? leader.y - height : sight.y + length;
          const rect = { x: sight.x - width * share, y, width, height };
          if (!isFree(rect, AIR) || straddlesSkyline(rect)) continue;
          space.take(rect);
          space.take(leader);
          labels.push({ ...draft, ...rect, sight, hasLeader: true });
          return;
        }
      }
    }
  }

  function straddlesSkyline({ x, y, width, height }: Rect): boolean {
    const isAbove = y < skyline[columnOf(x)];
    for (let at = x; at <= x + width; at += columnWidth) {
      const line = skyline[columnOf(at)];
      if (isAbove ? line < y + height - 2 : line > y) return true;
    }
    return false;
  }

  for (const summit of [...panorama.summits].sort((a, b) => noteOf(b) - noteOf(a))) {
    const draft = draftOf(summitLabel(summit, nameOf));
    placeOnLeader(sightOfSummit(canvas, summit), draft, [-1], LEADER.longestForSummit);
    yield;
  }

  const patches = patchesOf(slices.flat()).filter(({ depth }) => depth * columnWidth >= LEAST_AREA);
  const isUnnamed = ({ townland, column }: Slice): boolean =>
    !labels.some(
      ({ sight }) =>
        sight.townland === townland &&
        !sight.summit &&
        Math.abs(turnDeg(sight.bearingDeg, column * COLUMN_DEG)) < AGAIN_DEG,
    );
  for (const patch of patches) {
    yield;
    const draft = draftOf(nameOf(patch.townland));
    for (const slice of patch.slices) {
      if (depthOf(slice) < LEAST_DEPTH_INSIDE * draft.lines.length) break;
      if (isUnnamed(slice)) placeInside(slice, draft);
    }
  }
  for (const patch of patches) {
    yield;
    const left = patch.slices.filter(isUnnamed);
    if (left.reduce((sum, slice) => sum + depthOf(slice), 0) * columnWidth < LEAST_AREA) continue;
    const draft = draftOf(nameOf(patch.townland));
    placeOnLeader(sightOfSlice(canvas, left[0]), draft, [-1, 1], LEADER.longest);
  }
  return labels;
}

/** How much a summit draws the eye: high ones, and near ones. */
function noteOf({ heightM, distanceM }: Summit): number {
  return (heightM ?? 0) / Math.sqrt(distanceM);
}

function draftOf(text: string): Draft {
  const lines = linesOf(text, LABEL_SIZE, WIDEST);
  const width = widestOf(lines, LABEL_SIZE) + 2 * PADDING;
  return { lines, width, height: lines.length * LINE_HEIGHT };
}
