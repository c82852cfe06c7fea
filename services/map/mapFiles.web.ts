import { Asset } from 'expo-asset';

import { openWebFile } from '@/services/database/openWebFile';
import { GLYPH_ASSETS, TILES_ASSET } from '@/services/map/mapAssets';
import type { MapFont } from '@/utils/map/labels';
import type { MapFiles } from '@/utils/map/style';

/** Has MapLibre read the tiles and glyphs from the app's own files. Rejects if the tiles are unreadable. */
export async function openMapFiles(): Promise<MapFiles> {
  const [{ addProtocol, setWorkerUrl }, db] = await Promise.all([
    import('maplibre-gl'),
    openWebFile(TILES_ASSET),
  ]);

  // metro.config.js puts it there.
  setWorkerUrl(new URL('maplibre-worker.js', location.href).href);
  addProtocol('glyphs', async ({ url }) => ({
    data: await bytesOf(GLYPH_ASSETS[url.split('/')[2] as MapFont]),
  }));
  addProtocol('mbtiles', async ({ url }) => {
    const [zoom, x, y] = url.split('/').slice(-3).map(Number);
    // MBTiles counts rows from the south.
    const [tile] = await db.getAllAsync<{ data: BufferSource }>(
      'SELECT tile_data AS data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?',
      [zoom, x, 2 ** zoom - 1 - y],
    );
    return { data: tile ? await gunzip(tile.data) : new ArrayBuffer(0) };
  });
  return {
    tiles: { tiles: ['mbtiles://tiles/{z}/{x}/{y}'] },
    glyphs: 'glyphs://{fontstack}/{range}',
  };
}

async function bytesOf(asset: number): Promise<ArrayBuffer> {
  const response = await fetch(Asset.fromModule(asset).uri);
  if (!response.ok) throw new Error(`A map file is missing (${response.status})`);
  return response.arrayBuffer();
}

function gunzip(bytes: BufferSource): Promise<ArrayBuffer> {
  return new Response(
    new Blob([bytes]).stream().pipeThrough(new DecompressionStream('gzip')),
  ).arrayBuffer();
}
