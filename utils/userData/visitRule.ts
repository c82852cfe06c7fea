import dayjs from 'dayjs';

const DWELL_MS = 30_000;
/** A stay goes on across a gap in the fixes of up to this. */
const GAP_MS = 15 * 60_000;

/** From the first good fix in a townland to the last. */
export interface Stay {
  /** Null outside every townland. */
  townlandId: string | null;
  fromMs: number;
  toMs: number;
  /** The user deleted its visit, so it makes none until this time, the end of that day. */
  heldUntilMs?: number;
  /** "Clear all" was used during it, so it is not saved while it is held. */
  isCleared?: boolean;
}

interface Step {
  /** Those within 15 minutes of the fix, in order: all that the rule remembers. */
  stays: Stay[];
  /** The times at which the walker is now known to have been visiting the fix's townland. */
  visitedAtMs: number[];
  /** A stay began or became a visit, as opposed to growing longer. */
  isNews: boolean;
}

/**
 * The visit rule, for one good fix. Only the fixes' own times count, so a repeated fix changes
 * nothing, a late one finds its stay, and a clock that jumps only begins a new one.
 */
export function nextStays(before: Stay[], townlandId: string | null, atMs: number): Step {
  const near = before.filter(
    ({ fromMs, toMs }) => fromMs - GAP_MS <= atMs && atMs <= toMs + GAP_MS,
  );
  const earlier = near.filter(({ fromMs }) => fromMs <= atMs);
  const later = near.slice(earlier.length);
  const joined = [...earlier.slice(-1), ...later.slice(0, 1)].filter(
    (stay) => stay.townlandId === townlandId,
  );
  const stay: Stay = {
    ...joined.find(({ heldUntilMs }) => heldUntilMs),
    townlandId,
    fromMs: Math.min(atMs, ...joined.map(({ fromMs }) => fromMs)),
    toMs: Math.max(atMs, ...joined.map(({ toMs }) => toMs)),
  };
  const counts = (ms: number): boolean => ms > (stay.heldUntilMs ?? -Infinity);
  const uncounted = joined.filter((part) => !isVisit(part));
  const times = [...uncounted.flatMap(({ fromMs, toMs }) => [fromMs, toMs]), atMs];
  return {
    stays: [...earlier, stay, ...later].filter((other) => !joined.includes(other)),
    visitedAtMs: isVisit(stay) ? times.filter(counts) : [],
    isNews: joined.length === 0 || (isVisit(stay) && uncounted.length > 0),
  };
}

function isVisit({ townlandId, fromMs, toMs }: Stay): boolean {
  return townlandId !== null && toMs - fromMs >= DWELL_MS;
}

/** Keeps a deleted visit from coming straight back. A null date lets it again. */
export function holdVisit(stays: Stay[], townlandId: string, localDate: string | null): Stay[] {
  return stays.map((stay) => {
    if (stay.townlandId !== townlandId) return stay;
    const heldUntilMs = localDate
      ? Math.max(endOfDay(localDate), stay.heldUntilMs ?? 0)
      : undefined;
    return { ...stay, heldUntilMs };
  });
}

export function holdAll(stays: Stay[]): Stay[] {
  return stays.map((stay) => ({ ...stay, heldUntilMs: endOfDay(stay.toMs), isCleared: true }));
}

/** Whether the latest stay is one whose visit was deleted. */
export function isHolding(stays: Stay[]): boolean {
  return stays.slice(-1).some(({ toMs, heldUntilMs = -Infinity }) => toMs <= heldUntilMs);
}

/** What may be written to disk. A cleared stay is not, so its hold ends when the app closes. */
export function savable(stays: Stay[]): Stay[] {
  return stays.filter((stay) => !(stay.isCleared && isHolding([stay])));
}

function endOfDay(day: string | number): number {
  return dayjs(day).endOf('day').valueOf();
}
