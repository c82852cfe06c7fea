import { Asset } from 'expo-asset';
import { deserializeDatabaseAsync } from 'expo-sqlite';

import { GLYPH_ASSETS, TILES_ASSET } from '@/services/map/mapAssets';
import type { MapFont } from '@/utils/map/labels';
import type { MapFiles } from '@/utils/map/style';

/** Has MapLibre read the tiles and glyphs from the app's own files. Rejects if the tiles are unreadable. */
export async function openMapFiles(): Promise<MapFiles> {
  const [{ addProtocol, setWorkerUrl }, bytes] = await Promise.all([
    import('maplibre-gl'),
    bytesOf(TILES_ASSET),
  ]);
  const db = await deserializeDatabaseAsync(new Uint8Array(bytes));
  await db.execAsync('SELECT count(*) FROM tiles');

  // metro.config.js puts it there.
  setWorkerUrl('/maplibre-worker.js');
  addProtocol('glyphs', async ({ url }) => ({
    data: await bytesOf(GLYPH_ASSETS[url.split('/')[2] as MapFont]),
  }));
  addProtocol('mbtiles', async ({ url }) => {
    const [zoom, x, y] = url.split('/').slice(-3).map(Number);
    // As hex, because expo-sqlite garbles BLOBs in a browser. MBTiles counts rows from the south.
    const [tile] = await db.getAllAsync<{ hex: string }>(
      'SELECT hex(tile_data) AS hex FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?',
      [zoom, x, 2 ** zoom - 1 - y],
    );
    return { data: tile ? await gunzip(tile.hex) : new ArrayBuffer(0) };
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

function gunzip(hex: string): Promise<ArrayBuffer> {
  const bytes = Uint8Array.from(hex.match(/../g) ?? [], (pair) => parseInt(pair, 16));
  return new Response(
    new Blob([bytes]).stream().pipeThrough(new DecompressionStream('gzip')),
  ).arrayBuffer();
}
