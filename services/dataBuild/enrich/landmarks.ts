import type { BaseMap } from '@/services/dataBuild/read/baseMap';
import type { HeightTile } from '@/services/dataBuild/read/terrain/heightTiles';
import type { ShapedArea } from '@/services/dataBuild/shape/area';
import { indexAreas } from '@/services/dataBuild/shape/areaIndex';
import { tilesOnLand } from '@/services/dataBuild/shape/land';
import { heightAt } from '@/services/dataBuild/shape/terrain';
import { isOnTile, vertexAt } from '@/services/dataBuild/shape/tileGrid';
import type { Names } from '@/utils/data/townland';
import type { BaseLayer } from '@/utils/map/baseLayers';

/** The terrain misses a sea cliff's top by up to 250 m. Further out, a height is in feet or wrong. */
const BELIEVABLE_MISS_M = 300;

export interface LandmarkRow extends Names {
  kind: BaseLayer;
  class: string;
  x: number;
  y: number;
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
        heightM: likelyHeight(feature.heightM, heightAt(heights, vertex)),
        townlandId: index.at(vertex)?.id ?? null,
      };
    }),
  );
}

/** A stated height of 0 is one that the mapper did not know. */
function likelyHeight(statedM: number | null, terrainM: number | null): number | null {
  const isBelievable = statedM && Math.abs(statedM - (terrainM ?? statedM)) <= BELIEVABLE_MISS_M;
  return isBelievable ? statedM : terrainM;
}
