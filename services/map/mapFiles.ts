import { TransformRequestManager } from '@maplibre/maplibre-react-native';
import * as Files from 'expo-file-system/legacy';

import { deleteUnpacked, fileOf, md5Of } from '@/services/database/phoneFiles';
import { logged } from '@/services/diagnostics/errorLog';
import { GLYPH_ASSETS, TILES_ASSET } from '@/services/map/mapAssets';
import type { DataManifest } from '@/utils/data/dataVersion';
import type { MapFiles } from '@/utils/map/style';

/** Puts the tiles and glyphs where MapLibre can read them. Rejects if the tiles are missing or damaged. */
export async function openMapFiles({ tilesMd5 }: DataManifest): Promise<MapFiles> {
  const tiles = await fileOf(TILES_ASSET);
  // MapLibre reads the file natively, where a failure could not be caught and would close the app.
  if ((await md5Of(tiles)) !== tilesMd5) throw new Error('The map tiles are damaged');
  await deleteUnpacked('mbtiles', tiles).catch(logged('Deleting spare copies of the tiles'));

  // On iOS a new map asks for MapLibre's demo style before it is given ours, and would so reveal the
  // phone's address: https://github.com/maplibre/maplibre-native/issues/709
  TransformRequestManager.addUrlTransform({
    id: 'stay-on-phone',
    find: '^https?://.*',
    replace: 'https://127.0.0.1:1/',
  });

  const glyphs = `${Files.cacheDirectory}glyphs`;
  for (const [font, asset] of Object.entries(GLYPH_ASSETS)) {
    await Files.makeDirectoryAsync(`${glyphs}/${font}`, { intermediates: true });
    await Files.copyAsync({ from: await fileOf(asset), to: `${glyphs}/${font}/0-255.pbf` });
  }
  return {
    tiles: { url: tiles.replace(/^file:\/*/, 'mbtiles:///') },
    glyphs: `${glyphs}/{fontstack}/{range}.pbf`,
  };
}
