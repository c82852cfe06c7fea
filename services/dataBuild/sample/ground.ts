import { heightOf, RIVERS } from '@/services/dataBuild/sample/hills';
import { COUNTIES } from '@/services/dataBuild/sample/hyBrasil';
import {
  LAKE,
  ringOf,
  type Spot,
  squareOf,
  unwarp,
  warp,
} from '@/services/dataBuild/sample/layout';
import type { GroundPlan } from '@/services/dataBuild/sample/writeGround';
import { boxOf, toVertex } from '@/utils/geometry/outline';

const STEPS_PER_CELL = 12;

const SUMMITS: [names: string[], at: Spot][] = [
  [
    ['Slievebrasil', 'Sliabh Bhreasail'],
    [-0.9, 4.2],
  ],
  [
    ['Benaniller', 'Binn an Iolair'],
    [0.8, 4.4],
  ],
  [
    ['Mullaghshee', 'Mullach Sí'],
    [-2, 2.9],
  ],
  [
    ['Croaghossian', 'Cruach Oisín'],
    [-0.2, -3.4],
  ],
];

// prettier-ignore
const WAYS: [kind: string, through: Spot[]][] = [
  ['secondary', [[-4.4, -2.9], [-2.6, -2.4], [-0.8, -1.7], [0.8, -0.8], [1.2, 0.2], [1.25, 1.4], [2.1, 2.5], [2.4, 3.6]]],
  ['minor', [[1.2, 0.2], [0.4, 0.45], [-1, 0.7], [-2.8, 0.5]]],
  ['track', [[1.25, 1.4], [0.8, 2.4], [-0.4, 2.3]]],
  ['path', [[-0.4, 2.3], [0.3, 3.5], [0, 4.4], [-0.9, 4.2]]],
];

// prettier-ignore
const WOODS: Spot[][] = [
  [[2.65, 0.4], [3.3, 0.7], [3.4, 1.8], [2.9, 2.3], [2.6, 1.6], [2.65, 0.4]],
  [[-1.9, 0.9], [-0.3, 0.9], [-0.2, 1.3], [-1.2, 1.45], [-1.9, 0.9]],
];

/** Hy-Brasil's hills, water, woods, roads, villages and summits. */
export function sampleGround(): GroundPlan {
  const lake = squareOf(LAKE);
  const river = { class: 'river', ...named(['Owenbrasil', 'Abhainn Bhreasail']) };
  return {
    box: boxOf([warp([-8, -8]), warp([8, 8])].map(toVertex)),
    heightAt: (point) => heightOf(unwarp(point)),
    layers: {
      water: [feature({ class: 'lake' }, { type: 'Polygon', coordinates: [ringOf(lake)] })],
      water_name: [
        point({ class: 'lake', ...named(['Lough Manannan', 'Loch Mhanannáin']) }, [
          lake[0] + 0.5,
          lake[1] + 0.5,
        ]),
      ],
      waterway: RIVERS.map((course) =>
        line(
          river,
          course.map(([x, y]) => [x, y]),
        ),
      ),
      landcover: WOODS.map((edge) =>
        feature({ class: 'wood' }, { type: 'Polygon', coordinates: [pathOf(edge)] }),
      ),
      transportation: WAYS.map(([kind, through]) => line({ class: kind }, through)),
      place: COUNTIES.map(({ town, at }) => point({ class: 'village', ...named(town) }, at)),
      mountain_peak: SUMMITS.map(([names, at]) =>
        point({ class: 'peak', ele: heightOf(at), ...named(names) }, at),
      ),
    },
  };
}

function named([en, ga]: string[]): object {
  return { name: en, 'name:ga': ga };
}

function feature(properties: object, geometry: GeoJSON.Geometry): GeoJSON.Feature {
  return { type: 'Feature', properties, geometry };
}

function point(properties: object, at: Spot): GeoJSON.Feature {
  return feature(properties, { type: 'Point', coordinates: pathOf([at])[0] });
}

function line(properties: object, through: Spot[]): GeoJSON.Feature {
  return feature(properties, { type: 'LineString', coordinates: pathOf(through) });
}

/** In short steps, so that it winds with the warp. */
function pathOf([first, ...rest]: Spot[]): GeoJSON.Position[] {
  const steps = rest.flatMap(([x, y], i) => {
    const [fromX, fromY] = rest[i - 1] ?? first;
    const count = Math.ceil(Math.hypot(x - fromX, y - fromY) * STEPS_PER_CELL);
    return Array.from({ length: count }, (_, step): Spot => {
      const left = 1 - (step + 1) / count;
      return [x + (fromX - x) * left, y + (fromY - y) * left];
    });
  });
  return [first, ...steps].map(warp).map(({ lat, lon }) => [lon, lat]);
}
