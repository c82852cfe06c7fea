import { BuildError } from '@/services/dataBuild/BuildError';
import type { BaseMap } from '@/services/dataBuild/read/baseMap';
import type { ShapedArea } from '@/services/dataBuild/shape/area';
import { tilesOnLand } from '@/services/dataBuild/shape/land';
import { BASE_LAYERS, type BaseLayer } from '@/utils/map/baseLayers';

/** Refuses a base map of somewhere else, which would pass for one and draw nothing. */
export function checkCover(baseMap: BaseMap, townlands: ShapedArea[]): void {
  const layers = Object.keys(BASE_LAYERS) as BaseLayer[];
  const tiles = tilesOnLand(townlands, baseMap.deepestZoom);
  if (!tiles.some((tile) => baseMap.read(tile, layers).length > 0)) {
    throw new BuildError('The base map holds nothing on these townlands. See docs/base-map.md.');
  }
}
