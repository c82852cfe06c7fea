import { type IsWaterAt, whyNoTownland } from '@/utils/compass/noTownland';
import type { Townland } from '@/utils/data/townland';
import { cellsOf, type DialCells, ownerAt, type Spot, spotsOf } from '@/utils/dial/dialCells';
import { outlinesOn } from '@/utils/dial/dialOutlines';
import {
  fromPlane,
  type Plane,
  planeAt,
  type Point,
  toPlane,
  turned,
} from '@/utils/dial/dialPlane';
import { rangeAround } from '@/utils/dial/dialScale';
import { FACING_REACH_M } from '@/utils/geometry/facing';
import type { LatLon } from '@/utils/geometry/outline';
import type { Surroundings } from '@/utils/geometry/surroundings';
import type { Place } from '@/utils/location/place';

/** How far, in screen points, the walker can move over a sheet before another is drawn. */
const SHEET_MARGIN = 32;

/** The ground, drawn once with a margin. As the walker moves it only slides. */
export interface Sheet extends DialCells {
  plane: Plane;
  surroundings: Surroundings;
  /** From the walker to the rim, in metres and in screen points. */
  rangeM: number;
  reach: number;
  pointsPerM: number;
  spots: Spot[];
}

export interface DialScene {
  sheet: Sheet;
  /** On the sheet. */
  walker: Point;
  /** The range that suits the walker's surroundings, which the sheet may not be at. */
  usualRangeM: number;
}

type Stand = Pick<Place, 'standpoint' | 'surroundings' | 'current'>;

interface Zoom {
  /** By the user, over any other. */
  chosenM: number | null;
  /** To show the faced townland. */
  leastM: number;
}

/** Gives the scene for each new position or zoom, on the last one's sheet while that still serves. */
export function createSceneKeeper(): (stand: Stand, reach: number, zoom: Zoom) => DialScene {
  let last: DialScene | null = null;
  return (stand, reach, zoom) => (last = nextScene(last, stand, reach, zoom));
}

function nextScene(
  last: DialScene | null,
  { standpoint: point, surroundings, current }: Stand,
  reach: number,
  { chosenM, leastM }: Zoom,
): DialScene {
  const walker = last && walkerOn(last.sheet, point, surroundings);
  const usualRangeM = walker
    ? last.usualRangeM
    : rangeAround(point, surroundings, current, last?.usualRangeM);
  const rangeM = chosenM ?? Math.max(usualRangeM, leastM);
  if (walker && last.sheet.rangeM === rangeM && last.sheet.reach === reach) {
    return { sheet: last.sheet, walker, usualRangeM };
  }
  const pointsPerM = reach / rangeM;
  const plane = planeAt(point, pointsPerM);
  const cells = cellsOf(outlinesOn(plane, surroundings.townlands, halfOfSheet(reach)), reach);
  const spots = spotsOf(cells, reach);
  const sheet = { ...cells, plane, surroundings, rangeM, reach, pointsPerM, spots };
  return { sheet, walker: { x: 0, y: 0 }, usualRangeM };
}

/** Null once the dial would show more than the sheet has. */
function walkerOn(sheet: Sheet, point: LatLon, surroundings: Surroundings): Point | null {
  const walker = toPlane(sheet.plane, point);
  const moved = Math.hypot(walker.x, walker.y);
  const hasGround =
    surroundings === sheet.surroundings ||
    sheet.rangeM + moved / sheet.pointsPerM <= FACING_REACH_M;
  return moved <= SHEET_MARGIN && hasGround ? walker : null;
}

/** From a sheet's middle to its sides, with a little to spare under the ring. */
export function halfOfSheet(reach: number): number {
  return reach + SHEET_MARGIN + 4;
}

/** Whether the ground in no townland is nearly all water, so that it can be drawn blue. */
export function isGapWater(sheet: Sheet, isWaterAt: IsWaterAt): boolean {
  const step = sheet.reach / 5;
  let [gapCount, waterCount] = [0, 0];
  for (let x = -sheet.reach; x <= sheet.reach; x += step) {
    for (let y = -sheet.reach; y <= sheet.reach; y += step) {
      if (Math.hypot(x, y) >= sheet.reach || ownerAt(sheet, { x, y })) continue;
      gapCount++;
      const point = fromPlane(sheet.plane, { x, y });
      if (whyNoTownland(point, isWaterAt(point)) === 'water') waterCount++;
    }
  }
  return waterCount > gapCount * 0.6;
}

/** The townland under a point of the turned dial, which is measured from its middle. */
export function townlandUnder(
  { sheet, walker }: DialScene,
  point: Point,
  headingDeg: number,
): Townland | null {
  if (Math.hypot(point.x, point.y) > sheet.reach) return null;
  const { x, y } = turned(point, headingDeg);
  const { lat, lon } = fromPlane(sheet.plane, { x: x + walker.x, y: y + walker.y });
  return sheet.surroundings.locate(lat, lon);
}
