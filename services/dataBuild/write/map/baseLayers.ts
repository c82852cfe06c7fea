import type { Feature } from '@maplibre/vt-pbf';
import { polyline as clipLine } from 'lineclip';

import type { LandmarkRow } from '@/services/dataBuild/enrich/landmarks';
import {
  type BaseFeature,
  type BaseMap,
  LINE,
  POINT,
  POLYGON,
} from '@/services/dataBuild/read/baseMap';
import {
  isOnTile,
  polygonsOf,
  thin,
  type Tile,
  TILE_EXTENT,
  type TilePoint,
  tilesWithin,
} from '@/services/dataBuild/shape/tileGrid';
import type { TileLayers } from '@/services/dataBuild/write/map/mbtiles';
import { pointAt, slicerOf } from '@/services/dataBuild/write/map/slicer';
import { groupBy } from '@/utils/general/groups';
import { signedArea } from '@/utils/geometry/outline';
import { BASE_LAYERS, type BaseLayer } from '@/utils/map/baseLayers';
import { LAST_TILE_ZOOM } from '@/utils/map/levels';
import { labelsOf } from '@/utils/map/mapText';

/** These are whole at every zoom, while lines are complete only in the source's deepest tiles. */
const AREA_LAYERS: BaseLayer[] = ['wood', 'lake', 'lake_label'];
const LINE_LAYERS: BaseLayer[] = ['river', 'road'];

/**
 * In tile units, eight to a screen point. The last zoom is stretched far beyond itself, so it keeps
 * more: 6 m, and areas of a twentieth of a hectare.
 */
const FINE = { tolerance: 4, leastArea: 256 };
const COARSE = { tolerance: 8, leastArea: 1024 };

/** Gives one tile of the base map, thinned to what the app draws. */
export function baseCutterOf(
  baseMap: BaseMap,
  landmarks: LandmarkRow[],
): (tile: Tile) => TileLayers {
  const slicers = [...groupBy(landmarks, ({ kind }) => kind)].map(([layer, members]) => ({
    layer,
    slice: slicerOf(members.map(landmarkLabelOf), LAST_TILE_ZOOM),
  }));
  return (tile) => {
    const [zoom] = tile;
    const isLast = zoom === LAST_TILE_ZOOM;
    const features = (
      isLast
        ? [...baseMap.read(tile, AREA_LAYERS), ...deepestLinesOf(baseMap, tile)]
        : baseMap.read(tile, [...AREA_LAYERS, ...LINE_LAYERS])
    ).filter((feature) => zoom >= firstZoomOf(feature.layer, feature.class));
    return Object.fromEntries([
      ...[...groupBy(features, ({ layer }) => layer)].map(([layer, members]) => [
        layer,
        layer === 'lake_label'
          ? members.flatMap(lakeLabelOf)
          : merged(members, isLast ? FINE : COARSE),
      ]),
      ...slicers.map(({ layer, slice }) => [
        layer,
        slice(tile).filter(({ tags }) => zoom >= firstZoomOf(layer, tags?.class)),
      ]),
    ]);
  };
}

function firstZoomOf(layer: BaseLayer, kind: string): number {
  const zooms: Record<string, number> = BASE_LAYERS[layer];
  return zooms[kind];
}

/** The deepest tiles' lines, moved onto the tile that they lie in. */
function deepestLinesOf(baseMap: BaseMap, tile: Tile): BaseFeature[] {
  const across = 2 ** (baseMap.deepestZoom - tile[0]);
  return [...tilesWithin(tile, baseMap.deepestZoom)]
    .filter(([zoom]) => zoom === baseMap.deepestZoom)
    .flatMap((inner) => {
      const [column, row] = [inner[1] - tile[1] * across, inner[2] - tile[2] * across];
      // A buffer stays only at the outer edges. Inside, it would draw the next tile's lines twice.
      const from = (i: number): number => (i === 0 ? -TILE_EXTENT : 0);
      const to = (i: number): number => (i === across - 1 ? 2 : 1) * TILE_EXTENT;
      const own = (part: TilePoint[]): TilePoint[][] =>
        clipLine(part, [from(column), from(row), to(column), to(row)]);
      const move = ([x, y]: TilePoint): TilePoint => [
        (column * TILE_EXTENT + x) / across,
        (row * TILE_EXTENT + y) / across,
      ];
      return baseMap.read(inner, LINE_LAYERS).map((feature) => ({
        ...feature,
        parts: feature.parts.flatMap(own).map((part) => part.map(move)),
      }));
    });
}

/** Lines or areas that are drawn alike become one feature, which is far smaller than many. */
function merged(features: BaseFeature[], { tolerance, leastArea }: typeof FINE): Feature[] {
  const tagsOf = ({ layer, names, class: kind }: BaseFeature): Feature['tags'] => ({
    class: kind,
    ...(layer === 'river' && names && labelsOf(names)),
  });
  const simple = (part: TilePoint[]): TilePoint[] => thin(part, tolerance).map(rounded);
  return [...groupBy(features, (feature) => JSON.stringify(tagsOf(feature))).values()].flatMap(
    (alike) => {
      const type = alike[0].type === POLYGON ? POLYGON : LINE;
      const geometry = alike.flatMap(({ parts }) =>
        type === LINE
          ? parts.map(simple)
          : polygonsOf(parts).flatMap((rings) => {
              const [outer, ...holes] = rings.map(simple);
              return signedArea(outer) < leastArea
                ? []
                : [outer, ...holes.filter((hole) => -signedArea(hole) >= leastArea)];
            }),
      );
      return geometry.length > 0 ? [{ type, tags: tagsOf(alike[0]), geometry }] : [];
    },
  );
}

/** A long lake's name comes on a line, and goes at the middle of it. */
function lakeLabelOf({ names, class: kind, parts: [part] }: BaseFeature): Feature[] {
  const point = part[part.length >> 1];
  if (!names || !isOnTile(point)) return [];
  return [{ type: POINT, tags: { class: kind, ...labelsOf(names) }, geometry: [rounded(point)] }];
}

function landmarkLabelOf(landmark: LandmarkRow): GeoJSON.Feature {
  const { kind, heightM, x, y } = landmark;
  return pointAt([x, y], {
    class: landmark.class,
    ...labelsOf(landmark),
    ...(kind === 'summit' && heightM !== null && { heightM }),
  });
}

function rounded([x, y]: TilePoint): TilePoint {
  return [Math.round(x), Math.round(y)];
}
