import { type Horizon, NEAREST_M, slopeAt } from '@/utils/view/horizons';
import type { Panorama } from '@/utils/view/panorama';
import { type Stretch, stretchOf } from '@/utils/view/picture/stretch';
import { COLUMN_COUNT } from '@/utils/view/viewpoint';

/** Android draws each Svg into a bitmap of its full size, so the circle is cut into panels. */
export const PANEL_COUNT = 12;
export const PANEL_COLUMNS = COLUMN_COUNT / PANEL_COUNT;
export const PANEL_DEG = 360 / PANEL_COUNT;
/** 60°, about what the eye takes in without turning. */
export const PANELS_IN_VIEW = 2;
/** Where panels stand along the strip. Each end repeats a panel, so that north has no edge. */
export const SLOTS = Array.from({ length: PANEL_COUNT + 2 }, (_, i) => i - 1);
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
  const panelWidth = panelWidthOf(width);
  const roundWidth = panelWidth * PANEL_COUNT;
  const stretch = stretchOf(panorama, {
    top: TAPE_HEIGHT + height * SKY_SHARE,
    bottom: height,
    pointsPerRadian: roundWidth / (2 * Math.PI),
  });
  const [below, nearestM, slopeOf] = [height + 4, NEAREST_M, slopeAt];
  return {
    ...stretch,
    panorama,
    height,
    panelWidth,
    roundWidth,
    columnWidth: panelWidth / PANEL_COLUMNS,
    yAt(horizon, distanceM) {
      const y = distanceM < nearestM ? below : stretch.yOf(slopeOf(horizon, distanceM));
      return y < below ? y : below;
    },
  };
}

export function panelWidthOf(viewWidth: number): number {
  return Math.ceil(viewWidth / PANELS_IN_VIEW);
}

export function panelAtSlot(slot: number): number {
  return (slot + PANEL_COUNT) % PANEL_COUNT;
}
