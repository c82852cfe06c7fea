import { createHeadingClock } from '@/services/compass/headingClock';
import { logError } from '@/services/diagnostics/errorLog';
import type { HeadingReading, HeadingSensor, Stop } from '@/services/sensors/sensors';
import type { HeadingState } from '@/utils/compass/compassState';
import { declinationDeg } from '@/utils/compass/declination';
import { normaliseDeg } from '@/utils/compass/heading';
import type { LatLon } from '@/utils/geometry/outline';

/** Stands in until there is a position. Declination varies by about 2° across the island. */
const MIDLANDS: LatLon = { lat: 53.4, lon: -7.9 };
/** Over these few kilometres it varies by under 0.03°. */
const SAME_PLACE_DEG = 0.05;

/** On iOS any error, such as a strong magnet nearby, ends the watch. */
const RETRY_MS = 5000;

interface Watch {
  stop?: Stop;
  retry?: ReturnType<typeof setTimeout>;
}

interface HeadingFeed {
  setRunning(isRunning: boolean): void;
  /** Where to take the declination. */
  setPlace(point: LatLon): void;
}

/** Gives the sensor's heading smoothed and from true north, or null when the sensor fails. */
export function createHeadingFeed(
  sensor: HeadingSensor,
  onChange: (change: Partial<HeadingState>) => void,
  now: () => number,
): HeadingFeed {
  let watch: Watch | null = null;
  let reading: HeadingReading | null = null;
  let point = MIDLANDS;
  let eastDeg: number | null = null;
  const clock = createHeadingClock((headingDeg, isAtRest) =>
    onChange({ headingDeg, isAtRest, isHeadingLive: true, hasSensor: true }),
  );

  function take(next: HeadingReading): void {
    if (next.isPoor !== reading?.isPoor) onChange({ isHeadingPoor: next.isPoor });
    reading = next;
    const correctionDeg = next.north === 'true' ? 0 : (eastDeg ??= declinationDeg(point, now()));
    clock.aim(normaliseDeg(next.degrees + correctionDeg));
  }

  function forget(): void {
    reading = null;
    clock.stop();
    onChange({ isHeadingLive: false, isHeadingPoor: false, isAtRest: true });
  }

  function start(): void {
    const own: Watch = (watch = {});
    own.stop = sensor.watch(
      (next) => {
        if (watch === own && Number.isFinite(next.degrees)) take(next);
      },
      (error) => {
        if (watch !== own) return;
        logError('Watching the heading', error);
        forget();
        onChange({ headingDeg: null });
        own.retry ??= setTimeout(() => {
          stop();
          start();
        }, RETRY_MS);
      },
    );
  }

  function stop(): void {
    clearTimeout(watch?.retry);
    watch?.stop?.();
    watch = null;
    forget();
  }

  return {
    setRunning(isRunning) {
      if (isRunning === (watch !== null)) return;
      if (isRunning) start();
      else stop();
    },
    setPlace(next) {
      if (Math.hypot(next.lat - point.lat, next.lon - point.lon) < SAME_PLACE_DEG) return;
      point = next;
      eastDeg = null;
      if (reading) take(reading);
    },
  };
}
