import { cpSync, existsSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { Asset } from 'expo-asset';

import { readManifest } from '@/services/dataBuild/write/output';
import { openMapFiles } from '@/services/map/mapFiles';

import { FOLDERS } from '../../support/folders';
import { addressSentFor, nativeModule } from '../../support/mapLibreRequests';
import { CACHE_FOLDER, withEmptyPhone } from '../../support/phoneFiles';

jest.mock(
  'expo-file-system/legacy',
  () => jest.requireActual('../../support/phoneFiles').fileSystem,
);
jest.mock('@/services/map/mapAssets', () => ({
  TILES_ASSET: 'tiles.mbtiles',
  GLYPH_ASSETS: { bold: 'bold.pbf', irish: 'irish.pbf' },
}));
// The library's own request manager, over a stand-in for its native half.
jest.mock(
  '../../../node_modules/@maplibre/maplibre-react-native/lib/commonjs/modules/transform-request/NativeTransformRequestModule',
  () => jest.requireActual('../../support/mapLibreRequests').nativeModule,
);
jest.mock('@maplibre/maplibre-react-native', () =>
  jest.requireActual(
    '../../../node_modules/@maplibre/maplibre-react-native/lib/commonjs/modules/transform-request/TransformRequestManager',
  ),
);
withEmptyPhone();

function open(folder, prefix = '') {
  jest
    .spyOn(Asset, 'loadAsync')
    .mockImplementation(async (name) => [
      { localUri: pathToFileURL(path.join(folder, prefix + name)).href },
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

test('once the files are open, a web request that MapLibre makes by itself stays on the phone', async () => {
  const demoStyle = 'https://demotiles.example/style.json';
  nativeModule.clearUrlTransforms();
  expect(addressSentFor(demoStyle)).toBe(demoStyle);
  const { tiles, glyphs } = await open(FOLDERS.district);
  expect(new URL(addressSentFor(demoStyle)).hostname).toBe('127.0.0.1');
  expect([tiles.url, glyphs].map(addressSentFor)).toEqual([tiles.url, glyphs]);
});

test.each([
  ['missing', 'nowhere'],
  ['wrong', FOLDERS.sample],
])('%s tiles never reach MapLibre', async (_, folder) => {
  await expect(open(folder)).rejects.toThrow('damaged');
});

test('tiles that Android unpacked for an earlier version go, and those in use stay', async () => {
  const names = ['bold.pbf', 'irish.pbf', 'tiles.mbtiles'];
  const unpacked = (name) => path.join(CACHE_FOLDER, `ExponentAsset-${name}`);
  names.forEach((name) => cpSync(path.join(FOLDERS.district, name), unpacked(name)));
  writeFileSync(unpacked('old.mbtiles'), '');
  await open(CACHE_FOLDER, 'ExponentAsset-');
  expect(readdirSync(CACHE_FOLDER).filter((name) => name.endsWith('.mbtiles'))).toEqual([
    'ExponentAsset-tiles.mbtiles',
  ]);
});
