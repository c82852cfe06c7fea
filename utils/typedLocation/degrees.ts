import type { Reading } from '@/utils/typedLocation/reading';

/** A comma between digits is a decimal comma, unless the number after it has a point of its own. */
const NUMBER = String.raw`\d+(?:\.\d+|,\d+(?![\d.]))?`;
const TOKEN = new RegExp(String.raw`${NUMBER}|LAT(?:ITUDE)?|LNG|LON(?:GITUDE|G)?|\S`, 'g');
const AMOUNT = String.raw`([-+] )?([\d.]+) (?:° )?(?:([\d.]+) (?:' )?(?:([\d.]+) (?:" )?)?)?`;
/** One coordinate, as tokens that are each followed by a space. */
const COORDINATE = new RegExp(`^(?:(L[A-Z]+) )?(?:([NSEW]) )?${AMOUNT}(?:([NSEW]) )?(?:[,;/"] )*$`);
/** Far more than two coordinates can have. */
const MAX_TOKENS = 40;

interface Coordinate {
  degrees: number;
  axis: 'lat' | 'lon' | null;
  partCount: number;
  isInRange: boolean;
}

/** Every way to read the text as two coordinates, the likeliest first. */
export function readDegrees(text: string): Reading[] {
  const tokens = (text.match(TOKEN) ?? []).map((token) => `${token.replace(/(\d),/, '$1.')} `);
  if (tokens.length > MAX_TOKENS) return [];
  const pairs = tokens.flatMap((_, cut) => {
    const first = readCoordinate(tokens.slice(0, cut));
    const second = readCoordinate(tokens.slice(cut));
    return first && second && (!first.axis || first.axis !== second.axis) ? [[first, second]] : [];
  });
  if (pairs.length === 0) return readCoordinate(tokens) ? [{ refusal: 'oneNumber' }] : [];

  const unevenness = ([a, b]: Coordinate[]): number => Math.abs(a.partCount - b.partCount);
  return pairs
    .sort((a, b) => unevenness(a) - unevenness(b))
    .map(([first, second]) => {
      if (!first.isInRange || !second.isInRange) return { refusal: 'minutesRange' };
      const isLonFirst = first.axis === 'lon' || second.axis === 'lat';
      const [lat, lon] = isLonFirst ? [second, first] : [first, second];
      return { lat: lat.degrees, lon: lon.degrees };
    });
}

function readCoordinate(tokens: string[]): Coordinate | null {
  const match = COORDINATE.exec(tokens.join(''));
  if (!match) return null;
  const [, label, before, sign, whole, minutes, seconds, after] = match;
  const parts = [whole, minutes, seconds].filter(Boolean);
  const hasEarlyFraction = parts.slice(0, -1).some((part) => part.includes('.'));
  if (hasEarlyFraction || (before && after) || parts.includes('.')) return null;

  const hemisphere = before ?? after ?? '';
  const hint = hemisphere || label;
  const size = parts.reduce((sum, part, i) => sum + Number(part) / 60 ** i, 0);
  return {
    degrees: sign === '- ' || /[SW]/.test(hemisphere) ? -size : size,
    axis: hint ? (/^(N|S|LAT)/.test(hint) ? 'lat' : 'lon') : null,
    partCount: parts.length,
    isInRange: parts.slice(1).every((part) => Number(part) < 60),
  };
}
