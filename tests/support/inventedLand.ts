import { finish } from '@/utils/general/work';
import { areaHaOf, scaleAt, toShape, toVertex } from '@/utils/geometry/outline';
import { encodePiece, SAMPLES_PER_DEG } from '@/utils/terrain/pieces';
import { panoramaOf, reliefAround } from '@/utils/view/panorama';

import { bilinear, piecesIn } from './slowView';

// Read once, because Jest's sandbox makes each use of a global slow.
const { exp } = Math;

/** Land for the View's tests, given in metres east and north of the walker. */
export function inventedLand(from, heightOf) {
  const { xM, yM } = scaleAt(from.lat);
  const [x, y] = toVertex(from);
  const vertexAt = ([eastM, northM]) => [Math.round(x + eastM / xM), Math.round(y + northM / yM)];
  const sampleAt = (column, row) => {
    const [atX, atY] = toVertex({
      lon: column / SAMPLES_PER_DEG.lon,
      lat: row / SAMPLES_PER_DEG.lat,
    });
    return Math.round(heightOf((atX - x) * xM, (atY - y) * yM));
  };
  const pieces = piecesIn(from, 0.19, sampleAt).map(({ piece, heights }) => ({
    piece,
    heights: encodePiece(heights),
  }));
  const relief = finish(reliefAround(from, pieces));
  return {
    heightAt: bilinear(sampleAt),
    townland(id, ...rings) {
      const outline = [rings.map((ring) => [...ring, ring[0]].map(vertexAt))];
      return { id, nameEn: id, nameGa: null, areaHa: areaHaOf(outline), ...toShape(outline) };
    },
    summit(nameEn, at, townlandId) {
      const [summitX, summitY] = vertexAt(at);
      const heightM = Math.round(heightOf(...at));
      return { nameEn, nameGa: null, x: summitX, y: summitY, heightM, townlandId };
    },
    panorama: (features) =>
      finish(panoramaOf(relief, { townlands: [], lakes: [], summits: [], ...features })),
  };
}

export const hill = (atEastM, atNorthM, heightM, widthM) => (eastM, northM) =>
  heightM * exp(-((eastM - atEastM) ** 2 + (northM - atNorthM) ** 2) / widthM ** 2);

export const rectangle = (west, south, east, north) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
];

/** Rolling hills under ragged townlands that overlap, leave gaps and have holes. */
export function randomLand(random) {
  const between = (least, most) => least + random() * (most - least);
  const anywhere = () => [0, 0].map(() => between(-1, 1) ** 3 * 19_000);
  const from = { lat: between(51.5, 55.3), lon: between(-10, -6) };
  const hills = Array.from({ length: 14 }, () =>
    hill(...anywhere(), between(30, 300), between(500, 3000)),
  );
  const land = inventedLand(from, (e, n) => hills.reduce((sum, each) => sum + each(e, n), 5));
  const blob = ([eastM, northM], radiusM) =>
    Array.from({ length: 9 }, (_, i) => {
      const [angle, reachM] = [(i * 2 * Math.PI) / 9, radiusM * between(0.6, 1)];
      return [eastM + Math.sin(angle) * reachM, northM + Math.cos(angle) * reachM];
    });
  const townlands = Array.from({ length: 70 }, (_, i) => {
    const centre = anywhere();
    const radiusM = 300 + Math.hypot(...centre) * between(0.1, 0.5);
    const holes = i % 4 ? [] : [blob(centre, radiusM / 3)];
    return land.townland(`Townland ${i}`, blob(centre, radiusM), ...holes);
  });
  return { ...land, from, townlands };
}
