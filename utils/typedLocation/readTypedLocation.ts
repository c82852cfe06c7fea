import { isInIreland } from '@/utils/coordinates/ireland';
import { courseBetween } from '@/utils/geometry/nearest';
import type { LatLon } from '@/utils/geometry/outline';
import { postalRefusalOf, readPlusCode, withoutPostalCode } from '@/utils/typedLocation/codes';
import { readDegrees } from '@/utils/typedLocation/degrees';
import { readGridReference, readMetres } from '@/utils/typedLocation/grids';
import { stretchesBetweenLabels } from '@/utils/typedLocation/labels';
import { LINK, placesInLink } from '@/utils/typedLocation/links';
import { MAX_TYPED_LENGTH, type Reading, type Refusal } from '@/utils/typedLocation/reading';

/** A six-figure grid reference and the degrees beside it can differ by this much. */
const SAME_PLACE_M = 100;
/** What any text with a stray figure in it gets, so that it need not be a location at all. */
const VAGUE: Refusal[] = ['empty', 'unreadable', 'oneNumber'];
/** These head a pair of coordinates, and are no part of either. */
const HEADINGS = /\bWGS[ -]?84\b|\bLAT(ITUDE)?[ ,/&]+(AND )?(LNG|LON(GITUDE|G)?)\b/g;

/** Reads degrees, a grid reference, metres, a plus code or a map link, as people type and paste them. */
export function readTypedLocation(typed: string): Reading {
  if (typed.length > MAX_TYPED_LENGTH) return { refusal: 'tooLong' };
  const link = LINK.exec(typed)?.[0];
  if (!link) return readText(typed);
  const readings = [...placesInLink(link), typed.replace(link, '|')].map(readText);
  // A link's names and addresses are passed over, whatever figures they hold.
  const isCoordinates = (each: Reading): boolean =>
    'lat' in each || ['outsideIreland', 'missingMinus', 'swapped'].includes(each.refusal);
  return readings.find(isCoordinates) ?? { refusal: 'linkWithoutPoint' };
}

/** Whether the text was plainly meant as a location, even if it was refused. */
export function isMeantAsLocation(reading: Reading): boolean {
  return 'lat' in reading || !VAGUE.includes(reading.refusal);
}

function readText(typed: string): Reading {
  const text = tidy(typed);
  if (!bare(text)) return { refusal: 'empty' };
  const plusCode = readPlusCode(text);
  if (plusCode && 'lat' in plusCode) return checkProjected(plusCode);
  const whole = readCoordinates(text);
  if ('lat' in whole) return whole;

  // Only text that is not coordinates throughout has labels.
  const stretches = isMeantAsLocation(whole)
    ? []
    : stretchesBetweenLabels(withoutPostalCode(text)).map(readCoordinates);
  const [point, ...others] = stretches.filter((each) => 'lat' in each);
  if (others.some((other) => courseBetween(point, other).distanceM > SAME_PLACE_M)) {
    return { refusal: 'twoPlaces' };
  }
  const postal = postalRefusalOf(text);
  return (
    point ??
    plusCode ??
    (postal ? { refusal: postal } : (stretches.find(isMeantAsLocation) ?? whole))
  );
}

function readCoordinates(stretch: string): Reading {
  const text = bare(stretch).replace(/\b(NORTH|SOUTH|EAST|WEST)(ING)?\b/g, (word) => word[0]);
  const onGrid = readGridReference(text) ?? readMetres(text);
  if (onGrid) return 'refusal' in onGrid ? onGrid : checkProjected(onGrid);
  const readings = readDegrees(text).map((each) => ('refusal' in each ? each : checkDegrees(each)));
  const points = readings.filter((each) => 'lat' in each);
  if (points.some(({ lat, lon }) => lat !== points[0].lat || lon !== points[0].lon)) {
    return { refusal: 'ambiguous' };
  }
  return points[0] ?? readings[0] ?? { refusal: 'unreadable' };
}

/** Upper case, with one form of each sign. */
function tidy(typed: string): string {
  return typed
    .replace(/[º˚]/g, '°')
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .normalize('NFKC')
    .replace(/[‐-―−]/g, '-')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, '')
    .toUpperCase()
    .replace(/\s+/g, ' ')
    .replace(HEADINGS, '')
    .replace(/(\d) ?DEG(REES?)?\b/g, '$1°');
}

function bare(text: string): string {
  return text.replace(/[ ()[\]{}<>:=]+/g, ' ').replace(/^[ "',;.@]+|[ ,;.!?]+$/g, '');
}

function checkProjected(point: LatLon): Reading {
  return isInIreland(point) ? point : { refusal: 'outsideIreland' };
}

function checkDegrees({ lat, lon }: LatLon): Reading {
  if (Math.abs(lat) > 90) return { refusal: 'latitudeRange' };
  if (Math.abs(lon) > 180) return { refusal: 'longitudeRange' };
  if (isInIreland({ lat, lon })) return { lat, lon };
  if (isInIreland({ lat, lon: -lon })) return { refusal: 'missingMinus' };
  if (isInIreland({ lat: lon, lon: -Math.abs(lat) })) return { refusal: 'swapped' };
  return { refusal: 'outsideIreland' };
}
