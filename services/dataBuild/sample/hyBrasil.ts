import { union } from 'polyclip-ts';

import { sampleName } from '@/services/dataBuild/sample/names';
import type { ShapefileRow } from '@/services/dataBuild/sample/writeShapefile';
import type { ByLevel } from '@/services/dataBuild/shape/area';
import type { CountyFacts } from '@/services/dataBuild/shape/counties';
import type { LatLon, Outline, Ring, Vertex } from '@/utils/geometry/outline';

/**
 * Hy-Brasil, an invented island in open sea. It is laid out as a brick wall of unit cells, which
 * one smooth warp then bends into fields, so that neighbours always share their vertices.
 */
const CENTRE = { lat: 53, lon: -10.8 };
const CELL_DEG = { lat: 0.008, lon: 0.0135 };
const RADIUS_CELLS = 5.7;
const VERTICES_PER_SIDE = 16;

type Cell = [column: number, row: number];
const LAKE: Cell = [2, 1];
const HAS_ENCLAVE: Cell = [-2, 0];
const HAS_ISLET: Cell = [4, -2];
const LACKS_IRISH: Cell = [0, 1];

const PARISHES = [
  ['Kilbrendan', 'Cill Bhréanainn'],
  ['Templemanan', 'Teampall Mhanannáin'],
  ['Kilnamara', 'Cill na Mara'],
  ['Ardnaree', 'Ard na Rí'],
];
const BARONIES = [
  ['Brasil North', 'Breasal Thuaidh'],
  ['Brasil South', 'Breasal Theas'],
];
const COUNTIES = [
  {
    names: ['Hy-Brasil', 'Uí Bhreasail'],
    town: ['Port Brasil', 'Port Bhreasail'],
    at: [0.4, 0.45],
  },
  { names: ['Tirnanog', 'Tír na nÓg'], town: ['Ossianstown', 'Baile Oisín'], at: [-2.6, -2.4] },
];
/** Ids from here up are far beyond any that OpenStreetMap has given out. */
const FIRST_ID = 990_000_000;

export const SAMPLE_CREDIT = {
  name: 'Hy-Brasil sample',
  credit: 'An invented island. Its names and boundaries are not real.',
};

export const SAMPLE_COUNTIES: CountyFacts[] = COUNTIES.map(({ names, town, at }) => ({
  names: [names[0]],
  jurisdiction: 'IE',
  town: { labelEn: town[0], labelGa: town[1], ...warp(at[0], at[1]) },
}));

export function sampleLevels(): ByLevel<ShapefileRow> {
  const townland = landCells().flatMap(townlandsOf);
  const dissolve = (
    field: string,
    names: string[][],
    base: number,
    countyField?: string,
  ): ShapefileRow[] =>
    names.map(([en, ga], i) => {
      const members = townland.filter(({ fields }) => fields[field] === idOf(base + i));
      const [first, ...rest] = members.map(({ outline }) => outline);
      const parents = countyField ? { [countyField]: members[0].fields.CO_OSM_ID } : {};
      return {
        fields: { OSM_ID: idOf(base + i), NAME_TAG: en, NAME_GA: ga, ...parents },
        outline: union(first, ...rest),
      };
    });
  const county = dissolve(
    'CO_OSM_ID',
    COUNTIES.map(({ names }) => names),
    700,
  );
  return {
    townland,
    civil_parish: dissolve('CP_OSM_ID', PARISHES, 500, 'CO_OSM_IDS'),
    barony: dissolve('BAR_OSM_ID', BARONIES, 600, 'CO_OSM_ID'),
    county,
    province: [
      {
        fields: { OSM_ID: idOf(800), NAME: 'The Western Isles', NAME_GA: 'Oileáin an Iarthair' },
        outline: union(county[0].outline, county[1].outline),
      },
    ],
  };
}

function idOf(number: number): number {
  return -(FIRST_ID + number);
}

function is([column, row]: Cell, other: Cell): boolean {
  return column === other[0] && row === other[1];
}

function westOf([column, row]: Cell): number {
  return column - (Math.abs(row) % 2) / 2;
}

function landCells(): Cell[] {
  const span = Array.from({ length: 13 }, (_, i) => i - 6);
  return span
    .flatMap((row) => span.map((column): Cell => [column, row]))
    .filter(
      (cell) => Math.hypot(westOf(cell) + 0.5, cell[1] + 0.5) < RADIUS_CELLS && !is(cell, LAKE),
    );
}

function townlandsOf(cell: Cell, index: number): ShapefileRow[] {
  const [west, south] = [westOf(cell), cell[1]];
  const [isEast, isSouth] = [Number(cell[0] >= 0), Number(south < 0)];
  const row = (number: number, en: string, ga: string | null, outline: Outline): ShapefileRow => ({
    fields: {
      OSM_ID: idOf(number),
      NAME_TAG: en,
      NAME_GA: ga,
      CP_OSM_ID: idOf(500 + isSouth * 2 + isEast),
      BAR_OSM_ID: idOf(600 + isSouth),
      CO_OSM_ID: idOf(700 + isSouth),
    },
    outline,
  });
  const { en, ga } = sampleName(index);
  const outer = square(west, south, 1);
  if (is(cell, HAS_ENCLAVE)) {
    const glebe = square(west + 0.375, south + 0.375, 0.25);
    return [row(index, en, ga, [[outer, glebe]]), row(400, 'Glebe', 'An Ghléib', [[glebe]])];
  }
  const islets = is(cell, HAS_ISLET) ? [[square(west + 2, south, 0.375)]] : [];
  return [row(index, en, is(cell, LACKS_IRISH) ? null : ga, [[outer], ...islets])];
}

function square(west: number, south: number, side: number): Ring {
  const steps = Array.from({ length: VERTICES_PER_SIDE }, (_, i) => (side * i) / VERTICES_PER_SIDE);
  return [
    ...steps.map((step) => warp(west + step, south)),
    ...steps.map((step) => warp(west + side, south + step)),
    ...steps.map((step) => warp(west + side - step, south + side)),
    ...steps.map((step) => warp(west, south + side - step)),
    warp(west, south),
  ].map(({ lat, lon }): Vertex => [lon, lat]);
}

/** A run of shears, each of which is one-to-one, so that no boundary can cross another. */
function warp(x: number, y: number): LatLon {
  for (const [size, rate] of [
    [0.45, 0.7],
    [0.17, 2.3],
    [0.06, 5.9],
    [0.018, 17],
  ]) {
    x += size * Math.sin(rate * y + 1);
    y += size * Math.sin(rate * x + 4);
  }
  const round = (degrees: number): number => Number(degrees.toFixed(6));
  return { lat: round(CENTRE.lat + y * CELL_DEG.lat), lon: round(CENTRE.lon + x * CELL_DEG.lon) };
}
