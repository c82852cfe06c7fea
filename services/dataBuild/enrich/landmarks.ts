import type { BaseMap } from '@/services/dataBuild/read/baseMap';
import type { HeightTile } from '@/services/dataBuild/read/terrain/heightTiles';
import type { ShapedArea } from '@/services/dataBuild/shape/area';
import { indexAreas } from '@/services/dataBuild/shape/areaIndex';
import { tilesOnLand } from '@/services/dataBuild/shape/land';
import { heightAt } from '@/services/dataBuild/shape/terrain';
import { isOnTile, vertexAt } from '@/services/dataBuild/shape/tileGrid';
import type { Names } from '@/utils/data/townland';

export interface LandmarkRow extends Names {
  kind: string;
  class: string;
  x: number;
  y: number;
  /** A summit's surveyed height, or else the terrain's. */
  heightM: number | null;
  townlandId: string | null;
}

/** The named settlements and summits. */
export function findLandmarks(
  baseMap: BaseMap | null,
  heights: HeightTile[],
  townlands: ShapedArea[],
): LandmarkRow[] {
  if (!baseMap) return [];
  const index = indexAreas(townlands);
  return tilesOnLand(townlands, baseMap.deepestZoom).flatMap((tile) =>
    baseMap.read(tile, ['settlement', 'summit']).flatMap((feature) => {
      const { layer, names, parts } = feature;
      const [[point]] = parts;
      if (!names || !isOnTile(point)) return [];
      const vertex = vertexAt(tile, point);
      return {
        ...names,
        kind: layer,
        class: feature.class,
        x: vertex[0],
        y: vertex[1],
        heightM: feature.heightM ?? heightAt(heights, vertex),
        townlandId: index.at(vertex)?.id ?? null,
      };
    }),
  );
}
