import { boxOf, scaleAt, toVertex } from '@/utils/geometry/outline';

import { at, box } from './district';

/**
 * The district's ground, in its own metres east and north. A plain of 100 m bears one round hill, due
 * north. The lake fills the gap east of Eastfield, and a road runs through the village in Westfield.
 */
const PLAIN_M = 100;
const SUMMIT = { nameEn: 'Slieveard', nameGa: 'An Sliabh Ard', at: [0, 7000], heightM: 500 };
const VILLAGE = { nameEn: 'Abbeyvale', nameGa: 'Gleann na Mainistreach', at: [-550, 50] };
const HILL_RADIUS_M = 2000;

export function feature(type, coordinates, properties) {
  return { type: 'Feature', properties, geometry: { type, coordinates } };
}

export function positionOf([eastM, northM]) {
  const { lat, lon } = at(eastM, northM);
  return [lon, lat];
}

export function districtGround() {
  const point = (place, properties) =>
    feature('Point', positionOf(place.at), {
      name: place.nameEn,
      'name:ga': place.nameGa,
      ...properties,
    });
  const [topX, topY] = toVertex(at(...SUMMIT.at));
  const { xM, yM } = scaleAt(at(...SUMMIT.at).lat);
  return {
    box: boxOf([at(-8000, -5000), at(8000, 25000)].map(toVertex)),
    heightAt(place) {
      const [x, y] = toVertex(place);
      const away = Math.hypot((x - topX) * xM, (y - topY) * yM) / HILL_RADIUS_M;
      return PLAIN_M + (SUMMIT.heightM - PLAIN_M) * Math.max(0, 1 - away);
    },
    layers: {
      water: [feature('Polygon', [box(700, -200, 800, 200)], { class: 'lake' })],
      transportation: [
        feature(
          'LineString',
          [
            [-550, -600],
            [-550, 600],
          ].map(positionOf),
          { class: 'minor' },
        ),
      ],
      place: [point(VILLAGE, { class: 'village' })],
      mountain_peak: [point(SUMMIT, { class: 'peak', ele: SUMMIT.heightM })],
    },
  };
}
