import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { BuildError } from '@/services/dataBuild/BuildError';
import { addressUnder } from '@/services/dataBuild/read/network/address';
import { downloadFile } from '@/services/dataBuild/read/network/download';
import { readHeightTile } from '@/services/dataBuild/read/terrain/heightTiles';
import type { Log } from '@/services/dataBuild/report';

const PUBLISHER_URL = 'https://copernicus-dem-90m.s3.amazonaws.com';
const TILE_LIST = 'tileList.txt';
/** A tile is named for its south-west corner. Ireland lies in N51 to N55 and W011 to W006. */
const IRISH_TILE = /Copernicus_DSM_COG_30_N5[1-5]_00_W0(?:0[6-9]|1[01])_00_DEM/g;

/**
 * Fetches the tiles that `folder` lacks. Open sea has no tile, and only the publisher's list tells
 * that from a tile that has gone missing.
 */
export async function downloadTerrain(folder: string, log: Log): Promise<void> {
  const baseUrl = process.env.TOWNLAND_TERRAIN_URL || PUBLISHER_URL;
  const list = { url: addressUnder(baseUrl, `/${TILE_LIST}`), file: path.join(folder, TILE_LIST) };
  const namesIn = async (file: string): Promise<string[]> => {
    const names = (await readFile(file, 'utf8')).match(IRISH_TILE);
    if (!names) throw new BuildError(`${list.url} lists no tile of Ireland.`);
    return names;
  };
  await downloadFile({ ...list, check: namesIn, log });
  for (const name of await namesIn(list.file)) {
    const url = addressUnder(baseUrl, `/${name}/${name}.tif`);
    const check = (downloaded: string): unknown => readHeightTile(downloaded, url);
    await downloadFile({ url, file: path.join(folder, `${name}.tif`), check, log });
  }
}
