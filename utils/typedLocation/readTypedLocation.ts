import { isInIreland } from '@/utils/coordinates/ireland';
import type { LatLon } from '@/utils/geometry/outline';
import { readDegrees } from '@/utils/typedLocation/degrees';
import { readGridReference, readMetres } from '@/utils/typedLocation/grids';
import { MAX_TYPED_LENGTH, type Reading } from '@/utils/typedLocation/reading';

/** Reads degrees, an Irish Grid reference or ITM metres, as people type and paste them. */
export function readTypedLocation(typed: string): Reading {
  if (typed.length > MAX_TYPED_LENGTH) return { refusal: 'tooLong' };
  const text = tidy(typed);
  if (!text) return { refusal: 'empty' };

  const onGrid = readMetres(text) ?? readGridReference(text);
  if (onGrid) {
    return 'refusal' in onGrid || isInIreland(onGrid) ? onGrid : { refusal: 'outsideIreland' };
  }
  const readings = readDegrees(text).map((each) => ('refusal' in each ? each : checkDegrees(each)));
  const points = readings.filter((each) => 'lat' in each);
  if (points.some(({ lat, lon }) => lat !== points[0].lat || lon !== points[0].lon)) {
    return { refusal: 'ambiguous' };
  }
  return points[0] ?? readings[0] ?? { refusal: 'unreadable' };
}

function tidy(typed: string): string {
  return typed
    .replace(/[º˚]/g, '°')
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .normalize('NFKC')
    .replace(/[‐-―−]/g, '-')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .toUpperCase()
    .replace(/\b(NORTH|SOUTH|EAST|WEST)(ING)?\b/g, (word) => word[0])
    .replace(/[\s()[\]{}:=]+/g, ' ')
    .replace(/^[ "',;]+|[ ,;.]+$/g, '');
}

function checkDegrees({ lat, lon }: LatLon): Reading {
  if (Math.abs(lat) > 90) return { refusal: 'latitudeRange' };
  if (Math.abs(lon) > 180) return { refusal: 'longitudeRange' };
  if (isInIreland({ lat, lon })) return { lat, lon };
  if (isInIreland({ lat, lon: -lon })) return { refusal: 'missingMinus' };
  if (isInIreland({ lat: lon, lon: -Math.abs(lat) })) return { refusal: 'swapped' };
  return { refusal: 'outsideIreland' };
}
