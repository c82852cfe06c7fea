import type { CountyNames, Names } from '@/utils/data/townland';
import { groupBy } from '@/utils/general/groups';
import { clamp } from '@/utils/general/numbers';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

interface NamedTownland extends Names, CountyNames {
  id: string;
}

/** It keeps the names, so that it still reads well if a data update drops its townland. */
export interface Visit extends Names, CountyNames {
  id: string;
  townlandId: string;
  /** YYYY-MM-DD, on the walker's clock. */
  localDate: string;
  firstSeenAt: string;
  lastSeenAt: string;
  /** How far the walker's clock was ahead of UTC at `firstSeenAt`. */
  utcOffsetMin: number;
}

/** A visit of one instant, in this machine's time zone. */
export function visitAt(townland: NamedTownland, atMs: number, id: string): Visit {
  const { id: townlandId, nameEn, nameGa, countyEn, countyGa } = townland;
  const seenAt = new Date(atMs).toISOString();
  const utcOffsetMin = 0 - new Date(atMs).getTimezoneOffset();
  return {
    id,
    townlandId,
    localDate: walkersClock({ firstSeenAt: seenAt, utcOffsetMin }).date,
    firstSeenAt: seenAt,
    lastSeenAt: seenAt,
    utcOffsetMin,
    nameEn,
    nameGa,
    countyEn,
    countyGa,
  };
}

/** The date and time at which a visit began, as the walker saw them, wherever it is read. */
export function walkersClock(visit: Pick<Visit, 'firstSeenAt' | 'utcOffsetMin'>): {
  date: string;
  time: string;
} {
  const text = new Date(
    Date.parse(visit.firstSeenAt) + visit.utcOffsetMin * MINUTE_MS,
  ).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

/**
 * Format 1 stored no offset. Its visits were in Ireland, so this gives Irish time or, for a phone
 * that was on another zone's date, the nearest whole hour that falls on the stored date.
 */
export function assumedOffsetMin(visit: Pick<Visit, 'firstSeenAt' | 'localDate'>): number {
  const atMs = Date.parse(visit.firstSeenAt);
  const year = new Date(atMs).getUTCFullYear();
  const isSummer = clocksChangeMs(year, 2) <= atMs && atMs < clocksChangeMs(year, 9);
  const leastHours = Math.ceil((Date.parse(visit.localDate) - atMs) / HOUR_MS);
  return 60 * clamp(Number(isSummer), leastHours, leastHours + 23);
}

/** 01:00 UTC on the last Sunday of March (2) or October (9). */
function clocksChangeMs(year: number, month: number): number {
  return Date.UTC(year, month, 31 - new Date(Date.UTC(year, month, 31)).getUTCDay(), 1);
}

/** Visits that are already in order, in a section for each date. */
export function groupByDate(visits: Visit[]): { key: string; data: Visit[] }[] {
  return [...groupBy(visits, ({ localDate }) => localDate)].map(([key, data]) => ({ key, data }));
}
