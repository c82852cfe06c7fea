import { union } from 'polyclip-ts';

import {
  type Cell,
  CELLS,
  ISLET,
  isSea,
  LAKE,
  ringOf,
  type Spot,
  squareOf,
  warp,
} from '@/services/dataBuild/sample/layout';
import { sampleName } from '@/services/dataBuild/sample/names';
import type { ShapefileRow } from '@/services/dataBuild/sample/writeShapefile';
import type { ByLevel } from '@/services/dataBuild/shape/area';
import type { CountyFacts } from '@/services/dataBuild/shape/counties';
import type { Outline } from '@/utils/geometry/outline';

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
export const COUNTIES: { names: string[]; town: string[]; at: Spot }[] = [
  {
    names: ['Hy-Brasil', 'Uí Bhreasail'],
    town: ['Port Brasil', 'Port Bhreasail'],
    at: [0.4, 0.45],
  },
  { names: ['Tirnanog', 'Tír na nÓg'], town: ['Ossianstown', 'Baile Oisín'], at: [-2.6, -2.4] },
];
/** Ids from here up are far beyond any that OpenStreetMap has given out. */
const FIRST_ID = 990_000_000;

export const SAMPLE_COUNTIES: CountyFacts[] = COUNTIES.map(({ names, town, at }) => ({
  names: [names[0]],
  jurisdiction: 'IE',
  town: { labelEn: town[0], labelGa: town[1], ...warp(at) },
}));

/** Hy-Brasil's townlands, and the higher levels dissolved from them. */
export function sampleLevels(): ByLevel<ShapefileRow> {
  const townland = CELLS.filter((cell) => !isSea(cell) && !is(cell, LAKE)).flatMap(townlandsOf);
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

function townlandsOf(cell: Cell, index: number): ShapefileRow[] {
  const [west, south] = squareOf(cell);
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
  const outer = ringOf(squareOf(cell));
  if (is(cell, HAS_ENCLAVE)) {
    const glebe = ringOf([west + 0.375, south + 0.375, 0.25]);
    return [row(index, en, ga, [[outer, glebe]]), row(400, 'Glebe', 'An Ghléib', [[glebe]])];
  }
  const islets = is(cell, HAS_ISLET) ? [[ringOf(ISLET)]] : [];
  return [row(index, en, is(cell, LACKS_IRISH) ? null : ga, [[outer], ...islets])];
}
