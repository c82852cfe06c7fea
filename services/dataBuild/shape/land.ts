import type { ShapedArea } from '@/services/dataBuild/shape/area';
import { indexAreas } from '@/services/dataBuild/shape/areaIndex';
import { boxOfTile, type Tile, tilesOver } from '@/services/dataBuild/shape/tileGrid';
import { type Box, boxOf, scaleAt, toLatLon, type Vertex } from '@/utils/geometry/outline';

/** Enough to span Lough Neagh and central Dublin, which are in no townland. */
const BESIDE_M = 6000;

/** Where the townlands are, by their boxes. It keeps other countries' ground out of the bundle. */
interface Land {
  /** The box round every townland, widened by `reachM`. */
  extent(reachM: number): Box;
  isNear(box: Box, reachM: number): boolean;
}

export function landOf(townlands: ShapedArea[]): Land {
  const index = indexAreas(townlands);
  const whole = extentOf(townlands);
  return {
    extent: (reachM) => widen(whole, reachM),
    isNear: (box, reachM) =>
      index.meeting(box).length > 0 ||
      index.meeting(widen(box, reachM)).some((townland) => gapM(box, townland) <= reachM),
  };
}

/** The tiles of a zoom that have a townland on or beside them. */
export function tilesOnLand(townlands: ShapedArea[], zoom: number): Tile[] {
  const land = landOf(townlands);
  return [...tilesOver(land.extent(BESIDE_M), zoom)].filter((tile) =>
    land.isNear(boxOfTile(tile), BESIDE_M),
  );
}

export function extentOf(boxes: Box[]): Box {
  return boxOf(
    boxes.flatMap(({ minX, minY, maxX, maxY }): Vertex[] => [
      [minX, minY],
      [maxX, maxY],
    ]),
  );
}

function widen({ minX, minY, maxX, maxY }: Box, reachM: number): Box {
  const { xM, yM } = scaleAt(toLatLon([minX, maxY]).lat);
  const [x, y] = [reachM / xM, reachM / yM];
  return { minX: minX - x, minY: minY - y, maxX: maxX + x, maxY: maxY + y };
}

function gapM(a: Box, b: Box): number {
  const { xM, yM } = scaleAt(toLatLon([a.minX, a.maxY]).lat);
  return Math.hypot(
    Math.max(0, a.minX - b.maxX, b.minX - a.maxX) * xM,
    Math.max(0, a.minY - b.maxY, b.minY - a.maxY) * yM,
  );
}
