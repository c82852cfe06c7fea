import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { TransformRequestManager } from '@maplibre/maplibre-react-native';
import { Asset } from 'expo-asset';

import { readManifest } from '@/services/dataBuild/write/output';
import { openMapFiles } from '@/services/map/mapFiles';

import { FOLDERS } from '../../support/folders';
import { withEmptyPhone } from '../../support/phoneFiles';

jest.mock(
  'expo-file-system/legacy',
  () => jest.requireActual('../../support/phoneFiles').fileSystem,
);
jest.mock('@/services/map/mapAssets', () => ({
  TILES_ASSET: 'tiles.mbtiles',
  GLYPH_ASSETS: { bold: 'bold.pbf', irish: 'irish.pbf' },
}));
withEmptyPhone();

function open(folder) {
  jest
    .spyOn(Asset, 'loadAsync')
    .mockImplementation(async (name) => [
      { localUri: pathToFileURL(path.join(folder, name)).href },
    ]);
  return openMapFiles(readManifest(FOLDERS.district));
}

test('gives MapLibre an absolute mbtiles path and glyphs on disk', async () => {
  const { tiles, glyphs } = await open(FOLDERS.district);
  expect(decodeURI(tiles.url)).toBe(`mbtiles://${path.resolve(FOLDERS.district, 'tiles.mbtiles')}`);
  const glyphFile = (font) =>
    fileURLToPath(glyphs.replace('{fontstack}', font).replace('{range}', '0-255'));
  expect(['bold', 'irish'].map(glyphFile).map(existsSync)).toEqual([true, true]);
});

test('any web request that MapLibre makes by itself is turned back to the phone', async () => {
  await open(FOLDERS.district);
  const [{ find, replace }] = TransformRequestManager.addUrlTransform.mock.lastCall;
  expect(
    new URL('https://example.org/style.json'.replace(new RegExp(find), replace)).hostname,
  ).toBe('127.0.0.1');
});

test.each([
  ['missing', 'nowhere'],
  ['wrong', FOLDERS.sample],
])('%s tiles never reach MapLibre', async (_, folder) => {
  await expect(open(folder)).rejects.toThrow('damaged');
});
