import type { PositionReading } from '@/utils/location/position';

/** Readings come each second, so a longer gap may be a batch that is still on its way. */
const GAP_MS = 3000;
/** It may also be lost signal, so what follows it waits for only this many more deliveries. */
const PATIENCE = 3;

/** Puts readings back in order: Android delivers each batch as a job, in no promised order. */
interface ReadingQueue {
  /** Gives the readings that are ready, the oldest first, with no stamp twice. */
  add(batch: PositionReading[]): PositionReading[];
  drain(): PositionReading[];
}

export function createReadingQueue(): ReadingQueue {
  const waiting = new Map<number, { reading: PositionReading; dueAt: number }>();
  let deliveries = 0;
  let reachedMs = -Infinity;

  function release(upTo: number): PositionReading[] {
    const held = [...waiting.values()].sort((a, b) => a.reading.stampMs - b.reading.stampMs);
    const lastDue = held.map(({ dueAt }) => dueAt <= upTo).lastIndexOf(true);
    const ready = [];
    for (const [i, { reading }] of held.entries()) {
      if (i > lastDue && reading.stampMs - reachedMs > GAP_MS) break;
      reachedMs = Math.max(reachedMs, reading.stampMs);
      waiting.delete(reading.stampMs);
      ready.push(reading);
    }
    return ready;
  }

  return {
    add(batch) {
      deliveries++;
      for (const reading of batch) {
        if (waiting.has(reading.stampMs)) continue;
        waiting.set(reading.stampMs, { reading, dueAt: deliveries + PATIENCE });
      }
      return release(deliveries);
    },
    drain: () => release(Infinity),
  };
}
