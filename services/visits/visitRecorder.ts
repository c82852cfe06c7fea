import type { StoreApi } from 'zustand/vanilla';

import type { VisitLog } from '@/services/visits/visitLog';
import type { CompassState } from '@/utils/compass/compassState';
import type { Townland } from '@/utils/data/townland';
import { localDateOf } from '@/utils/general/format';
import type { Settings } from '@/utils/userData/settings';
import { spansOf, type Visit, visitedTownlandOf } from '@/utils/userData/visit';

const DWELL_MS = 30_000;

/** Deletes visits in such a way that they do not come straight back. */
export interface VisitRecorder {
  remove(visit: Visit): Promise<boolean>;
  clear(): Promise<boolean>;
}

interface Stay {
  townland: Townland;
  sinceMs: number;
  /** What came before this is on disk. */
  savedToMs: number;
  timer: ReturnType<typeof setInterval>;
}

/** Records a visit after 30 s in one townland. It has its own timer, as a phone at rest may send no fix. */
export function startVisitRecorder(
  compass: StoreApi<CompassState>,
  settings: StoreApi<Settings>,
  log: VisitLog,
  now: () => number,
): VisitRecorder {
  let stay: Stay | null = null;
  /** Where the walker last really was, and the day up to which its visit was deleted. */
  let here: { id: string | undefined; deletedUpTo: string } = { id: undefined, deletedUpTo: '' };

  async function save(own: Stay): Promise<void> {
    const toMs = now();
    const spans = spansOf(own.savedToMs, toMs).filter(
      ({ localDate }) => localDate > here.deletedUpTo,
    );
    const saved = await Promise.all(spans.map((span) => log.record(own.townland, span)));
    if (saved.every(Boolean)) own.savedToMs = toMs;
  }

  function follow(): void {
    const state = compass.getState();
    const townland = settings.getState().recordVisits ? visitedTownlandOf(state) : null;
    if (stay && stay.townland.id !== townland?.id) {
      clearInterval(stay.timer);
      if (now() - stay.sinceMs >= DWELL_MS) void save(stay);
      stay = null;
    }
    if (!townland || stay) return;
    if (townland.id !== here.id) here = { id: townland.id, deletedUpTo: '' };
    const own: Stay = (stay = {
      townland,
      sinceMs: now(),
      savedToMs: now(),
      timer: setInterval(() => void save(own), DWELL_MS),
    });
  }
  compass.subscribe(follow);
  settings.subscribe(follow);

  return {
    remove({ id, townlandId, localDate }) {
      if (townlandId === here.id && localDate > here.deletedUpTo) here.deletedUpTo = localDate;
      return log.remove(id);
    },
    clear() {
      here.deletedUpTo = localDateOf(now());
      return log.clear();
    },
  };
}
