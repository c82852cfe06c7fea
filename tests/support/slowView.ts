import { PIECE_SIZE, pieceAt, SAMPLES_PER_DEG } from '@/utils/terrain/pieces';

// What is seen, written the obvious way, for the View to be held to. It shares no geometry with it.

// Read once, because Jest's sandbox makes each use of a global slow.
const { cos, floor, sin, sqrt } = Math;
const R = 6_371_000;
const [AXIS_M, FLATTENING] = [6_378_137, 1 / 298.257223563];
const E2 = FLATTENING * (2 - FLATTENING);
const RAD = Math.PI / 180;

/** Calls `visit(lat, lon, distanceM)` at each step along a geodesic, until it gives a value. */
function alongGeodesic({ lat, lon }, headingDeg, stepM, visit) {
  let azimuth = headingDeg * RAD;
  for (let distanceM = stepM; distanceM <= 20_000; distanceM += stepM) {
    const sinLat = sin(lat * RAD);
    const w = sqrt(1 - E2 * sinLat ** 2);
    const east = (stepM * sin(azimuth) * w) / (AXIS_M * cos(lat * RAD));
    lat += (stepM * cos(azimuth) * w ** 3) / (AXIS_M * (1 - E2)) / RAD;
    lon += east / RAD;
    azimuth += east * sinLat;
    const found = visit(lat, lon, distanceM);
    if (found) return found;
  }
  return null;
}

/** Bilinear, on a function from a sample's column and row to its height. */
export function bilinear(sampleAt) {
  return (lat, lon) => {
    const [x, y] = [lon * SAMPLES_PER_DEG.lon, lat * SAMPLES_PER_DEG.lat];
    const [i, j] = [floor(x), floor(y)];
    const [u, v] = [x - i, y - j];
    const south = sampleAt(i, j) * (1 - u) + sampleAt(i + 1, j) * u;
    return south * (1 - v) + (sampleAt(i, j + 1) * (1 - u) + sampleAt(i + 1, j + 1) * u) * v;
  };
}

function slopeTo(groundM, eyeGroundM, distanceM) {
  return (groundM - (0.87 * distanceM ** 2) / (2 * R) - eyeGroundM - 10) / distanceM;
}

/** The first ground that reaches a slope, or null for the sky. */
export function slowSeen(heightAt, from, headingDeg, slope) {
  const eyeGroundM = heightAt(from.lat, from.lon);
  return alongGeodesic(
    from,
    headingDeg,
    5,
    (lat, lon, distanceM) =>
      distanceM >= 50 &&
      slopeTo(heightAt(lat, lon), eyeGroundM, distanceM) >= slope && { lat, lon, distanceM },
  );
}

/** The number of each piece in a box of degrees, with its heights. */
export function piecesIn({ lat, lon }, reachDeg, sampleAt) {
  const span = (centre, perDeg, reach) => {
    const [first, last] = [-reach, reach].map((by) => floor(((centre + by) * perDeg) / PIECE_SIZE));
    return Array.from({ length: last - first + 1 }, (_, i) => first + i);
  };
  return span(lat, SAMPLES_PER_DEG.lat, reachDeg).flatMap((row) =>
    span(lon, SAMPLES_PER_DEG.lon, reachDeg * 1.8).map((column) => ({
      piece: pieceAt(column, row),
      heights: Int16Array.from({ length: PIECE_SIZE ** 2 }, (_, i) =>
        sampleAt(column * PIECE_SIZE + (i % PIECE_SIZE), row * PIECE_SIZE + floor(i / PIECE_SIZE)),
      ),
    })),
  );
}
