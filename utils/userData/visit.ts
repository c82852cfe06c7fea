import dayjs from 'dayjs';

import { type CompassState, livePlaceOf } from '@/utils/compass/compassState';
import type { CountyNames, Names, Townland } from '@/utils/data/townland';
import { localDateOf } from '@/utils/general/format';
import { groupBy } from '@/utils/general/groups';
import { isApproximate } from '@/utils/location/position';

export interface VisitSpan {
  /** YYYY-MM-DD, in the phone's own time zone. */
  localDate: string;
  firstSeenAt: string;
  lastSeenAt: string;
}

/** It keeps the names, so that it still reads well if a data update drops its townland. */
export interface Visit extends VisitSpan, Names, CountyNames {
  id: string;
  townlandId: string;
}

/** The townland in which time counts toward a visit: a real, fresh, precise fix with the app open. */
export function visitedTownlandOf(state: CompassState): Townland | null {
  const place = livePlaceOf(state);
  if (!place || !state.isForeground || place.position.source !== 'gps') return null;
  return isApproximate(place.position, state.access) ? null : place.current;
}

/** A stay, cut at each local midnight. */
export function spansOf(fromMs: number, toMs: number): VisitSpan[] {
  const spans = [];
  for (let startMs = fromMs; startMs <= toMs;) {
    const dayEndMs = dayjs(startMs).endOf('day').valueOf();
    spans.push({
      localDate: localDateOf(startMs),
      firstSeenAt: new Date(startMs).toISOString(),
      lastSeenAt: new Date(Math.min(toMs, dayEndMs)).toISOString(),
    });
    startMs = dayEndMs + 1;
  }
  return spans;
}

/** Visits that are already in order, in a section for each date. */
export function groupByDate(visits: Visit[]): { key: string; data: Visit[] }[] {
  return [...groupBy(visits, ({ localDate }) => localDate)].map(([key, data]) => ({ key, data }));
}
