import 'dayjs/locale/ga';

import dayjs from 'dayjs';

import { compassPoint, normaliseDeg } from '@/utils/compass/heading';
import type { Language } from '@/utils/strings/bilingual';

/** No finer than a boundary is known, so that the figure does not flutter. */
export function formatDistance(distanceM: number): string {
  const roundedM = Math.round(distanceM / 5) * 5;
  if (roundedM === 0) return '<5\u00a0m';
  if (roundedM < 1000) return `${roundedM}\u00a0m`;
  return `${(distanceM / 1000).toFixed(distanceM < 99_950 ? 1 : 0)}\u00a0km`;
}

/** As "135° SE", given the eight points' letters. */
export function formatBearing(bearingDeg: number, points: string[], separator = ' '): string {
  const degrees = wholeDeg(bearingDeg);
  return `${degrees}°${separator}${points[compassPoint(degrees)]}`;
}

/** YYYY-MM-DD, in this machine's time zone. */
export function localDateOf(instant: number | Date): string {
  return dayjs(instant).format('YYYY-MM-DD');
}

export function formatDate(localDate: string, language: Language): string {
  return dayjs(localDate).locale(language).format('dddd D MMMM YYYY');
}

export function wholeDeg(degrees: number): number {
  return normaliseDeg(Math.round(degrees));
}

/** Joins the parts that there are. */
export function joinParts(parts: (string | null | undefined | false)[], separator = ' • '): string {
  return parts.filter(Boolean).join(separator);
}
