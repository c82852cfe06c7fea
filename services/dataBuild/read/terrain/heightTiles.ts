import { readFile, stat } from 'node:fs/promises';

import { fromArrayBuffer } from 'geotiff';

import { BuildError } from '@/services/dataBuild/BuildError';
import { messageOf } from '@/utils/general/errors';
import { localDateOf } from '@/utils/general/format';
import { SAMPLES_PER_DEG } from '@/utils/terrain/pieces';

/** GeoTIFF's raster type for an image whose origin is its first sample, and not that one's corner. */
export const PIXEL_IS_POINT = 2;
/** In samples. */
const GRID_TOLERANCE = 0.01;

export interface HeightTile {
  /** The column and row of the first sample, on the grid of utils/terrain/pieces.ts. */
  west: number;
  north: number;
  width: number;
  height: number;
  /** Whole metres, row by row from the north-west corner. */
  heights: Int16Array;
  date: string;
}

/** Reads a GeoTIFF on Copernicus GLO-90's grid. Its own tags place it, whatever its name. */
export async function readHeightTile(file: string, label = file): Promise<HeightTile> {
  const bytes = new Uint8Array(await readFile(file));
  try {
    return { ...(await decode(bytes.buffer)), date: localDateOf((await stat(file)).mtime) };
  } catch (cause) {
    throw new BuildError(`${label} is not a Copernicus GLO-90 tile (${messageOf(cause)}).`, {
      cause,
    });
  }
}

async function decode(bytes: ArrayBuffer): Promise<Omit<HeightTile, 'date'>> {
  const image = await (await fromArrayBuffer(bytes)).getImage();
  const [width, height] = [image.getWidth(), image.getHeight()];
  const [[lon, lat], [lonStep, latStep]] = [image.getOrigin(), image.getResolution()];
  const inset = image.getGeoKeys()?.GTRasterTypeGeoKey === PIXEL_IS_POINT ? 0 : 0.5;
  const columnOf = (i: number): number => (lon + (i + inset) * lonStep) * SAMPLES_PER_DEG.lon;
  const rowOf = (i: number): number => (lat + (i + inset) * latStep) * SAMPLES_PER_DEG.lat;
  const [west, north] = [Math.round(columnOf(0)), Math.round(rowOf(0))];
  const misses = [
    columnOf(0) - west,
    columnOf(width) - (west + width),
    rowOf(0) - north,
    rowOf(height) - (north - height),
  ];
  if (!misses.every((miss) => Math.abs(miss) < GRID_TOLERANCE)) {
    throw new Error('its samples are not on the grid of 800 by 1,200 to a degree');
  }

  const [samples] = await image.readRasters({ samples: [0] });
  const noData = image.getGDALNoData();
  const heights = new Int16Array(samples.length);
  for (let i = 0; i < samples.length; i++) {
    if (samples[i] !== noData) heights[i] = Math.round(samples[i]);
  }
  return { west, north, width, height, heights };
}
