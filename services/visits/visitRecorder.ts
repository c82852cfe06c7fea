import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/services/database/Database';
import { inTransaction } from '@/services/userData/transaction';
import type { UserData } from '@/services/userData/userData';
import { mergeVisits } from '@/services/userData/visitTable';
import type { VisitLog } from '@/services/visits/visitLog';
import type { TimedFix } from '@/utils/location/timedFix';
import type { Settings } from '@/utils/userData/settings';
import { type Visit, visitAt } from '@/utils/userData/visit';
import {
  holdAll,
  holdVisit,
  isHolding,
  nextStays,
  savable,
  type Stay,
} from '@/utils/userData/visitRule';

/** A stay that only grows longer is saved this often, by the fixes' times. */
const SAVE_MS = 30_000;

export interface VisitRecorder {
  /** True while the walker is still in a townland whose visit they deleted. */
  isHolding: StoreApi<boolean>;
  /** Resolves once a new stay or visit is on disk. */
  take(fix: TimedFix): Promise<void>;
  /** Saves all that has been seen. Call it before the app may be suspended. */
  flush(): Promise<void>;
  /** This and `clear` delete in such a way that the visit does not come straight back. */
  remove(visit: Visit): Promise<boolean>;
  undoRemove(visit: Visit): Promise<boolean>;
  clear(): Promise<boolean>;
}

/** Runs the visit rule and saves its state and its visits. It needs no screen, timer or clock. */
export async function startVisitRecorder(
  userData: UserData,
  settings: StoreApi<Settings>,
  log: VisitLog,
  newId: () => string,
): Promise<VisitRecorder> {
  let stays = (await userData.run(readStays))?.result ?? [];
  let savedStays = stays;
  let savedAtMs = 0;
  /** The earliest and latest sighting of each visit that is not yet on disk. */
  let unsaved: Visit[] = [];
  const holding = createStore(() => isHolding(stays));

  function setStays(next: Stay[]): void {
    stays = next;
    holding.setState(isHolding(stays), true);
  }

  async function save(db: Database): Promise<void> {
    const [saving, visits] = [stays, unsaved];
    if (saving === savedStays && visits.length === 0) return;
    await inTransaction(db, async () => {
      await mergeVisits(db, visits);
      await db.runAsync('REPLACE INTO Recorder VALUES (1, ?)', [JSON.stringify(savable(saving))]);
    });
    savedStays = saving;
    unsaved = unsaved.filter((visit) => !visits.includes(visit));
    if (visits.length > 0) log.noteChange();
  }
  const flush = (): Promise<void> => userData.keep(save);

  function note(visit: Visit): void {
    const same = unsaved.filter((other) => isSameVisit(other, visit));
    const between = [...same, visit]
      .sort((a, b) => Date.parse(a.firstSeenAt) - Date.parse(b.firstSeenAt))
      .slice(1, -1);
    unsaved = [...unsaved, visit].filter((other) => !between.includes(other));
  }

  async function afterFlush(writing: Promise<boolean>): Promise<boolean> {
    return (await Promise.all([writing, flush()]))[0];
  }

  settings.subscribe(({ recordVisits }, before) => {
    if (recordVisits || !before.recordVisits) return;
    setStays([]);
    void flush();
  });

  return {
    isHolding: holding,
    async take({ townland, atMs, isGood }) {
      if (!isGood || !settings.getState().recordVisits) return;
      const step = nextStays(stays, townland?.id ?? null, atMs);
      setStays(step.stays);
      if (townland) step.visitedAtMs.forEach((ms) => note(visitAt(townland, ms, newId())));
      if (!step.isNews && Math.abs(atMs - savedAtMs) < SAVE_MS) return;
      savedAtMs = atMs;
      await flush();
    },
    flush,
    remove(visit) {
      unsaved = unsaved.filter((other) => !isSameVisit(other, visit));
      setStays(holdVisit(stays, visit.townlandId, visit.localDate));
      return afterFlush(log.remove(visit.id));
    },
    undoRemove(visit) {
      setStays(holdVisit(stays, visit.townlandId, null));
      return afterFlush(log.add(visit));
    },
    clear() {
      const clearing = log.clear();
      unsaved = [];
      setStays(holdAll(stays));
      return afterFlush(clearing);
    },
  };
}

async function readStays(db: Database): Promise<Stay[]> {
  const sql = 'SELECT json FROM Recorder WHERE json_valid(json)';
  const [row] = await db.getAllAsync<{ json: string }>(sql, []);
  return row ? JSON.parse(row.json) : [];
}

function isSameVisit(a: Visit, b: Visit): boolean {
  return a.townlandId === b.townlandId && a.localDate === b.localDate;
}
