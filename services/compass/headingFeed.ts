import { createHeadingClock } from '@/services/compass/headingClock';
import type { HeadingReading, HeadingSensor, Stop } from '@/services/sensors/sensors';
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

interface TrueHeading {
  headingDeg: number;
  isSettled: boolean;
  isPoor: boolean;
}

interface HeadingFeed {
  setRunning(isRunning: boolean): void;
  /** Where to take the declination. */
  setPlace(point: LatLon): void;
}

/** Gives the sensor's heading smoothed and from true north, or null when the sensor fails. */
export function createHeadingFeed(
  sensor: HeadingSensor,
  onHeading: (heading: TrueHeading | null) => void,
  now: () => number,
): HeadingFeed {
  let watch: Watch | null = null;
  let reading: HeadingReading | null = null;
  let point = MIDLANDS;
  let eastDeg: number | null = null;
  const clock = createHeadingClock((headingDeg, isSettled) =>
    onHeading({ headingDeg, isSettled, isPoor: reading?.isPoor ?? false }),
  );

  function take(next: HeadingReading | null): void {
    reading = next;
    if (!next) return clock.stop();
    const correctionDeg = next.north === 'true' ? 0 : (eastDeg ??= declinationDeg(point, now()));
    clock.aim(normaliseDeg(next.degrees + correctionDeg));
  }

  function start(): void {
    const own: Watch = (watch = {});
    own.stop = sensor.watch(
      (next) => {
        if (watch === own) take(next);
      },
      () => {
        if (watch !== own) return;
        take(null);
        onHeading(null);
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
    take(null);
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
      take(reading);
    },
  };
}
