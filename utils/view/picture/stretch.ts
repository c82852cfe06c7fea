import { NEAREST_M, skylineOf, slopeAt } from '@/utils/view/horizons';
import type { Panorama } from '@/utils/view/panorama';

/** Ground beyond this is what a walker looks at. What is nearer is squeezed in at the foot. */
const FOREGROUND_M = 400;
/** Low country is drawn up to this many times as tall as it looks. */
const MOST_STRETCH = 7;
const LEAST_SPREAD = 0.012;
const SAMPLED_COLUMNS = 4;

/** Between slopes from the eye and points down the picture. It is the same all the way round. */
export interface Stretch {
  yOf(slope: number): number;
  slopeOf(y: number): number;
}

interface Room {
  /** Where the highest of the skyline may reach, and where the picture ends. */
  top: number;
  bottom: number;
  /** Sideways. */
  pointsPerRadian: number;
}

/** Gives most room to the slopes at which most townlands are seen, and ever less above and below. */
export function stretchOf({ horizons, bands }: Panorama, room: Room): Stretch {
  const [edges, feet]: number[][] = [[], []];
  let highest = -Infinity;
  horizons.forEach((horizon, column) => {
    highest = Math.max(highest, skylineOf(horizon));
    if (column % SAMPLED_COLUMNS) return;
    feet.push(slopeAt(horizon, FOREGROUND_M));
    for (const { farM } of bands[column]) if (farM > NEAREST_M) edges.push(slopeAt(horizon, farM));
  });
  const [low, middle, high] = quantiles(edges, [0.1, 0.6, 0.9]);
  const spread = Math.max(LEAST_SPREAD, (high - low) * 0.65);
  const bent = (slope: number): number => Math.asinh((slope - middle) / spread);

  const [top, foot] = [bent(highest), bent(Math.min(low - spread / 2, quantiles(feet, [0.3])[0]))];
  const height = room.bottom - room.top;
  const scale = Math.min(height / (top - foot), MOST_STRETCH * room.pointsPerRadian * spread);
  // Room that is left over is shared between the sky and the foreground.
  const zero = room.top + (height - scale * (top - foot)) / 2 + scale * top;
  return {
    yOf: (slope) => zero - scale * bent(slope),
    slopeOf: (y) => middle + spread * Math.sinh((zero - y) / scale),
  };
}

function quantiles(values: number[], shares: number[]): number[] {
  const sorted = new Float32Array(values).sort();
  return shares.map((share) => sorted[Math.floor(share * sorted.length)]);
}
