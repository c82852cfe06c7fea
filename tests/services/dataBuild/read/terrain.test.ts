import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';

import fc from 'fast-check';
import { writeArrayBuffer } from 'geotiff';

import { openDataFolder } from '@/services/cli/nodeDatabase';
import { buildData } from '@/services/dataBuild/buildData';
import { downloadFolder } from '@/services/dataBuild/read/chooseSources';
import { writeLevelZips } from '@/services/dataBuild/sample/writeShapefile';
import { decodePiece, PIECE_SIZE, pieceAt } from '@/utils/terrain/pieces';

import { districtLevels } from '../../../support/district';
import { scratchFolder } from '../../../support/folders';
import { listen } from '../../../support/server';

const scratch = scratchFolder();
let lines;
const build = (sources) => {
  lines = [];
  return buildData({ sources, out: scratch('out'), log: (line) => lines.push(line) });
};

/** No two samples near each other are alike, so a shift of one in any direction shows. */
const heightOf = (column, row) => 1 + ((((column % 31) + 31) % 31) * 37 + (row % 29));

/**
 * Laid out as the publisher's: the first sample stands on the north-west corner, and the south row
 * and east column belong to the next tiles. Only the part round the district is made, to save time.
 */
function tileOf(south, west, { tags = {}, height = (...at) => heightOf(...at) + 0.3 } = {}) {
  const [left, right] = [Math.max(west * 800, -6000), Math.min((west + 1) * 800, -5590)];
  const [top, bottom] = [Math.min((south + 1) * 1200, 64200), Math.max(south * 1200, 63530)];
  const width = right - left;
  const heights = new Float32Array(width * (top - bottom)).map((_, i) =>
    height(left + (i % width), top - (i - (i % width)) / width),
  );
  return Buffer.from(
    writeArrayBuffer(heights, {
      width,
      height: top - bottom,
      GTModelTypeGeoKey: 2,
      GTRasterTypeGeoKey: 2,
      GeographicTypeGeoKey: 4326,
      ModelTiepoint: [0, 0, 0, left / 800, top / 1200, 0],
      ModelPixelScale: [1 / 800, 1 / 1200, 0],
      ...tags,
    }),
  );
}

// The district lies at 53.02 to 53.22 north and 7.36 to 7.24 west, within 20 km of both edges.
const LAND = tileOf(53, -8);
const SOUTH = tileOf(52, -8);

function buildWith(tiles) {
  writeLevelZips(scratch('in'), districtLevels());
  mkdirSync(scratch('in', 'terrain'));
  tiles.forEach((tile, i) => writeFileSync(scratch('in', 'terrain', `${i}.tif`), tile));
  return build(scratch('in'));
}

/** Gives the stored height at a column and row, or null where no piece is stored. */
async function storedHeights() {
  const rows = await openDataFolder(scratch('out')).getAllAsync('SELECT * FROM Terrain', []);
  return (column, row) => {
    const [across, up] = [column, row].map((sample) => Math.floor(sample / PIECE_SIZE));
    const stored = rows.find(({ piece }) => piece === pieceAt(across, up));
    if (!stored) return null;
    const heights = new Int16Array(PIECE_SIZE ** 2);
    decodePiece(stored.heights, heights, 0, PIECE_SIZE);
    return heights[(row - up * PIECE_SIZE) * PIECE_SIZE + column - across * PIECE_SIZE];
  };
}

const sampleAt = (lat, lon) => [Math.round(lon * 800), Math.round(lat * 1200)];

test('a height comes back at its own coordinates, across the edges of four tiles too', async () => {
  const manifest = await buildWith([LAND, SOUTH, tileOf(53, -7), tileOf(52, -7)]);
  expect(manifest.hasTerrain).toBe(true);
  const stored = await storedHeights();
  const [cornerColumn, cornerRow] = sampleAt(53, -7);
  const comesBack = (column, row) => expect(stored(column, row)).toBe(heightOf(column, row));
  for (const east of [-2, -1, 0, 1]) {
    for (const north of [-1, 0, 1, 2]) comesBack(cornerColumn + east, cornerRow + north);
  }
  const sample = [fc.integer({ min: -5960, max: -5680 }), fc.integer({ min: 63540, max: 63900 })];
  fc.assert(fc.property(...sample, comesBack), { seed: 1 });
});

test('a tile saved again with its origin at the first sample’s corner gives the same heights', async () => {
  const tags = {
    GTRasterTypeGeoKey: 1,
    ModelTiepoint: [0, 0, 0, -7.5 - 1 / 1600, 53.5 + 1 / 2400, 0],
  };
  await buildWith([tileOf(53, -8, { tags })]);
  const sample = sampleAt(53.1, -7.3);
  expect((await storedHeights())(...sample)).toBe(heightOf(...sample));
});

test('sea, missing values and ground over 20 km from every townland are left out', async () => {
  const height = (column, row) => (column < -5960 ? 0 : row === 63720 ? -32767 : 50);
  await buildWith([tileOf(53, -8, { height, tags: { GDAL_NODATA: '-32767\0' } })]);
  const stored = await storedHeights();
  const at = (lat, lon) => stored(...sampleAt(lat, lon));
  // The northernmost townland ends at 53.223.
  expect([at(53.39, -7.3), at(53.45, -7.3), at(53.1, -7.47), at(53.1, -7.3)]).toEqual([
    50,
    null,
    null,
    0,
  ]);
});

test.each([
  ['0.tif is not a Copernicus GLO-90 tile', () => Buffer.from('<html>')],
  ['0.tif is not a Copernicus GLO-90 tile', () => LAND.subarray(0, 500_000)],
  ['not on the grid', () => tileOf(53, -8, { tags: { ModelPixelScale: [1 / 2400, 1 / 3600, 0] } })],
  ['The terrain lacks the tile under', () => SOUTH],
])('bad terrain is refused: %s', async (message, tile) => {
  await expect(buildWith([tile()])).rejects.toThrow(message);
});

describe('with downloaded boundaries', () => {
  const nameOf = (corner) => `Copernicus_DSM_COG_30_${corner}_00_DEM`;
  const addressOf = (corner) => `/${nameOf(corner)}/${nameOf(corner)}.tif`;
  const [SOUTH_ADDRESS, LAND_ADDRESS] = ['N52_00_W008', 'N53_00_W008'].map(addressOf);
  // Every other tile of Ireland is sea here, and the last two are abroad.
  const listed = ['N52_00_W008', 'N53_00_W008', 'N53_00_W005', 'S53_00_W008'].map(nameOf);
  const files = {
    '/tileList.txt': Buffer.from(`${listed.join('\r\n')}\r\n`),
    [SOUTH_ADDRESS]: SOUTH,
    [LAND_ADDRESS]: LAND,
  };
  const settings = { ...process.env };
  let server, requested, spoilt;

  beforeEach(async () => {
    [requested, spoilt] = [[], {}];
    server = await listen(({ url }, response) => {
      requested.push(url);
      if (spoilt[url]) spoilt[url](response, files[url]);
      else response.writeHead(files[url] ? 200 : 404).end(files[url]);
    });
    Object.assign(process.env, { TOWNLAND_TERRAIN_URL: server.url, TOWNLAND_CACHE: scratch('c') });
    writeLevelZips(downloadFolder(), districtLevels());
  });
  afterEach(() => {
    process.env = { ...settings };
    return server.close();
  });

  test('Ireland’s land tiles are fetched once and credited, and no sea tile is asked for', async () => {
    await build(downloadFolder());
    const { sources } = await build(downloadFolder());
    expect(requested).toEqual(Object.keys(files));
    expect(sources[1].credit).toMatch(/Copernicus WorldDEM-90 © DLR.*do not incur any liability/);
    const sample = sampleAt(52.99, -7.3);
    expect((await storedHeights())(...sample)).toBe(heightOf(...sample));
  });

  const drop = (response, bytes) =>
    response
      .writeHead(200, { 'content-length': bytes.length })
      .write(bytes.subarray(0, 50), () => response.destroy());
  const page = (response) => response.end('<html>Sign in to the wifi</html>');
  test.each([
    [LAND_ADDRESS, 'the download failed', drop],
    [LAND_ADDRESS, 'is not a Copernicus GLO-90 tile', page],
    [LAND_ADDRESS, 'the server answered 404', (response) => response.writeHead(404).end()],
    ['/tileList.txt', 'lists no tile of Ireland', page],
    ['/tileList.txt', 'the server answered 503', (response) => response.writeHead(503).end()],
  ])('%s: "%s" leaves a working compass, and the next build goes on', async (url, cause, spoil) => {
    spoilt[url] = spoil;
    const manifest = await build(downloadFolder());
    expect([manifest.hasTerrain, manifest.sources.length]).toEqual([false, 1]);
    expect(lines.join('\n')).toMatch(new RegExp(`${url}.*${cause}.*\nThe terrain download failed`));
    expect(lines.join('\n')).toMatch(/11 townland areas/);
    expect(readdirSync(scratch('c/townlands.ie/terrain')).join()).not.toContain('N53');

    spoilt = {};
    expect((await build(downloadFolder())).hasTerrain).toBe(true);
    expect(requested.filter((each) => each === SOUTH_ADDRESS)).toHaveLength(1);
  });

  test('a source folder of one’s own is never added to', async () => {
    expect((await buildWith([])).hasTerrain).toBe(false);
    expect(lines.join('\n')).toContain('There is no terrain');
    expect(requested).toEqual([]);
  });
});
