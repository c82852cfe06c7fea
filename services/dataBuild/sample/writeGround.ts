import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { writeArrayBuffer } from 'geotiff';

import { BASE_MAP_FILE } from '@/services/dataBuild/read/baseMap';
import { PIXEL_IS_POINT } from '@/services/dataBuild/read/terrain/heightTiles';
import { TERRAIN_FOLDER } from '@/services/dataBuild/read/terrain/readTerrain';
import { sampleAt } from '@/services/dataBuild/shape/terrain';
import { type Tile, tilesOver } from '@/services/dataBuild/shape/tileGrid';
import { type TileLayers, writeMbtiles } from '@/services/dataBuild/write/map/mbtiles';
import { slicerOf } from '@/services/dataBuild/write/map/slicer';
import type { Box, LatLon } from '@/utils/geometry/outline';
import { ZOOM_RANGE } from '@/utils/map/levels';
import { SAMPLES_PER_DEG } from '@/utils/terrain/pieces';

const LAST_ZOOM = 14;

/** Invented ground. */
export interface GroundPlan {
  box: Box;
  heightAt(point: LatLon): number;
  /** Features by the OpenMapTiles schema's layers. */
  layers: Record<string, GeoJSON.Feature[]>;
}

/** Gives a source folder its terrain and base map, in their publishers' formats. */
export function writeGround(folder: string, plan: GroundPlan): void {
  mkdirSync(path.join(folder, TERRAIN_FOLDER), { recursive: true });
  writeFileSync(path.join(folder, TERRAIN_FOLDER, 'heights.tif'), geoTiffOf(plan));
  writeBaseMap(path.join(folder, BASE_MAP_FILE), plan);
}

/** The samples of the box, edges included. */
function geoTiffOf({ box, heightAt }: Omit<GroundPlan, 'layers'>): Uint8Array {
  const [west, south] = sampleAt([box.minX, box.minY]);
  const [east, north] = sampleAt([box.maxX, box.maxY]);
  const [width, height] = [east - west + 1, north - south + 1];
  const pointAt = (i: number): LatLon => ({
    lon: (west + (i % width)) / SAMPLES_PER_DEG.lon,
    lat: (north - Math.floor(i / width)) / SAMPLES_PER_DEG.lat,
  });
  const heights = new Float32Array(width * height).map((_, i) => heightAt(pointAt(i)));
  return new Uint8Array(
    writeArrayBuffer(heights, {
      width,
      height,
      GTModelTypeGeoKey: 2,
      GTRasterTypeGeoKey: PIXEL_IS_POINT,
      GeographicTypeGeoKey: 4326,
      ModelTiepoint: [0, 0, 0, pointAt(0).lon, pointAt(0).lat, 0],
      ModelPixelScale: [1 / SAMPLES_PER_DEG.lon, 1 / SAMPLES_PER_DEG.lat, 0],
    }),
  );
}

function writeBaseMap(file: string, { box, layers }: GroundPlan): void {
  const names = Object.keys(layers);
  const slicers = names.map((name) => slicerOf(layers[name], LAST_ZOOM));
  function* tiles(): Generator<[Tile, TileLayers]> {
    for (let zoom = ZOOM_RANGE.least; zoom <= LAST_ZOOM; zoom++) {
      for (const tile of tilesOver(box, zoom)) {
        yield [tile, Object.fromEntries(names.map((name, i) => [name, slicers[i](tile)]))];
      }
    }
  }
  const metadata = {
    name: 'Invented',
    minzoom: ZOOM_RANGE.least,
    maxzoom: LAST_ZOOM,
    layers: Object.fromEntries(names.map((name) => [name, {}])),
  };
  rmSync(file, { force: true });
  writeMbtiles(file, metadata, tiles());
}
