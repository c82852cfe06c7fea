import { type Horizon, NEAREST_M, slopeAt } from '@/utils/view/horizons';
import type { Panorama } from '@/utils/view/panorama';
import { type Stretch, stretchOf } from '@/utils/view/picture/stretch';
import { COLUMN_COUNT } from '@/utils/view/viewpoint';

/** Android draws each Svg into a bitmap of its full size, so the circle is cut into panels. */
export const PANEL_COUNT = 12;
export const PANEL_COLUMNS = COLUMN_COUNT / PANEL_COUNT;
/** 60°, about what the eye takes in without turning. */
export const PANELS_IN_VIEW = 2;
/** Kept clear at the top for the scale of degrees, and below that for names. */
export const TAPE_HEIGHT = 28;
const SKY_SHARE = 0.17;

export interface Size {
  width: number;
  height: number;
}

/** A panorama laid out as one strip, whose x is 0 at north and grows clockwise. In points. */
export interface Canvas extends Stretch {
  panorama: Panorama;
  height: number;
  panelWidth: number;
  columnWidth: number;
  /** The width of the whole circle. */
  roundWidth: number;
  /** Where the ground at a distance is drawn. The ground underfoot is just below the picture. */
  yAt(horizon: Horizon, distanceM: number): number;
}

export function canvasOf(panorama: Panorama, { width, height }: Size): Canvas {
  // Whole points, so that panels meet with no seam.
  const panelWidth = Math.ceil(width / PANELS_IN_VIEW);
  const roundWidth = panelWidth * PANEL_COUNT;
  const stretch = stretchOf(panorama, {
    top: TAPE_HEIGHT + height * SKY_SHARE,
    bottom: height,
    pointsPerRadian: roundWidth / (2 * Math.PI),
  });
  const below = height + 4;
  return {
    ...stretch,
    panorama,
    height,
    panelWidth,
    roundWidth,
    columnWidth: panelWidth / PANEL_COLUMNS,
    yAt: (horizon, distanceM) =>
      distanceM < NEAREST_M ? below : Math.min(below, stretch.yOf(slopeAt(horizon, distanceM))),
  };
}
