import type { Fix, PositionReading } from '@/utils/location/position';

/** Two readings whose lags agree this well were both new when they came. */
const SAME_LAG_MS = 3000;

/** Dates readings by the phone's clock, whatever clock stamped them. */
interface FixClock {
  /** Null for a reading that repeats an earlier one. Only a watch's first may be a cached one. */
  fromWatch(reading: PositionReading, isFirst: boolean, nowMs: number): Fix | null;
  /** Readings that waited to be delivered, the oldest first. */
  fromBatch(readings: PositionReading[], nowMs: number): Fix[];
}

export function createFixClock(): FixClock {
  /** How far the stamps run behind the phone's clock, once a new reading has shown that. */
  let skewMs: number | null = null;
  let previous = { stampMs: -Infinity, lagMs: Infinity };

  function dated({ stampMs, ...fix }: PositionReading, nowMs: number): Fix {
    return { ...fix, atMs: Math.min(nowMs, stampMs + (skewMs ?? 0)) };
  }

  return {
    fromWatch(reading, isFirst, nowMs) {
      const lagMs = nowMs - reading.stampMs;
      const isNew =
        reading.stampMs > previous.stampMs &&
        (!isFirst || Math.abs(lagMs - previous.lagMs) < SAME_LAG_MS);
      previous = { stampMs: reading.stampMs, lagMs };
      if (isNew) skewMs = lagMs;
      return isNew || isFirst ? dated(reading, nowMs) : null;
    },
    fromBatch(readings, nowMs) {
      // A delay only ever adds to the lag, so the least lag is the nearest to the skew.
      for (const { stampMs } of readings) skewMs = Math.min(skewMs ?? Infinity, nowMs - stampMs);
      return readings.map((reading) => dated(reading, nowMs));
    },
  };
}
