import type { CountyNames } from '@/utils/data/townland';
import { joinParts } from '@/utils/general/format';
import { type Visit, walkersClock } from '@/utils/userData/visit';

/** A day's townlands as a message, a line each, with both names. */
export function dayText(
  heading: string,
  visits: Visit[],
  county: (names: CountyNames) => string,
): string {
  const lines = visits.map((visit) => {
    const { nameEn, nameGa } = visit;
    const names = joinParts([nameEn, nameGa !== nameEn && nameGa && `(${nameGa})`], ' ');
    return `${walkersClock(visit).time} ${joinParts([names, county(visit)], ', ')}`;
  });
  return [heading, ...lines].join('\n');
}
