import { readFileSync } from 'node:fs';

import { openDataFolder } from '@/services/cli/nodeDatabase';
import { createTownlands } from '@/services/townlands/townlands';
import { groupBy } from '@/utils/general/groups';
import { courseToLines } from '@/utils/geometry/nearest';
import { boxesMeet, boxOf, toLatLon, toVertex } from '@/utils/geometry/outline';

import { seededRandom } from './random';
import { contains } from './slowGeometry';

const MARGIN_M = 5;

/** The outlines of a Tailte Éireann file in WGS84, read without the build's code. */
export function officialOutlines(file) {
  return JSON.parse(readFileSync(file, 'utf8')).features.map(({ properties, geometry }) => {
    const rings = (
      geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat()
    ).map((ring) => ring.map(([lon, lat]) => toVertex({ lat, lon })));
    return { name: properties.TD_ENGLISH, rings, ...boxOf(rings.flat()) };
  });
}

/** For each outline, the names that `locate` gives at random points well inside it. */
export async function locatedNames(folder, outlines, count) {
  const townlands = createTownlands(openDataFolder(folder));
  const { minX, minY, maxX, maxY } = boxOf(outlines.flatMap(({ rings }) => rings.flat()));
  const random = seededRandom(1);
  const answers = [];
  while (answers.length < count) {
    const vertex = [minX + random() * (maxX - minX), minY + random() * (maxY - minY)];
    const [point, box] = [toLatLon(vertex), boxOf([vertex])];
    const outline = outlines.find((each) => boxesMeet(each, box) && contains(each.rings, vertex));
    if (!outline || courseToLines(point, outline.rings).distanceM <= MARGIN_M) continue;
    const around = await townlands.loadAround(point.lat, point.lon);
    answers.push({ outline, name: around.locate(point.lat, point.lon)?.nameEn ?? '' });
  }
  return [...groupBy(answers, ({ outline }) => outline)].map(([{ name }, own]) => ({
    official: name,
    located: own.map((answer) => answer.name),
  }));
}
