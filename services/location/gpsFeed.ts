import { logError, logged } from '@/services/diagnostics/errorLog';
import type { PositionSensor, Stop } from '@/services/sensors/sensors';
import {
  isGranted,
  isUsable,
  type LocationAccess,
  type PositionReading,
} from '@/utils/location/position';

/** Neither platform announces that location was switched off, so access is read this often. */
const CHECK_MS = 5000;
/** A watch can die without an error after the signal is lost. */
const SILENT_MS = 60_000;

interface GpsListener {
  /** Called at every check, changed or not. */
  onAccess(access: LocationAccess): void;
  onReading(reading: PositionReading, isFirst: boolean): void;
  onError(): void;
}

export interface GpsFeed {
  /** Reads the access now instead of at the next check. */
  check(): Promise<void>;
  stop: Stop;
}

/** Keeps a position watch alive for as long as the system allows one. Never prompts. */
export function startGpsFeed(
  sensor: PositionSensor,
  listener: GpsListener,
  now: () => number,
): GpsFeed {
  let watch: { access: LocationAccess; heardAtMs: number; hasFailed: boolean; stop?: Stop } | null =
    null;
  let isStopped = false;

  function stopWatch(): void {
    watch?.stop?.();
    watch = null;
  }

  function startWatch(access: LocationAccess): void {
    const own: NonNullable<typeof watch> = (watch = { access, heardAtMs: now(), hasFailed: false });
    let count = 0;
    own.stop = sensor.watch(
      (reading) => {
        if (watch !== own || !isUsable(reading)) return;
        own.heardAtMs = now();
        own.hasFailed = false;
        listener.onReading(reading, count++ === 0);
      },
      (error) => {
        if (watch !== own) return;
        logError('Watching the position', error);
        own.hasFailed = true;
        listener.onError();
      },
    );
  }

  async function check(): Promise<void> {
    const access =
      (await sensor.readAccess().catch(logged('Reading the location access'))) ?? 'off';
    if (isStopped) return;
    listener.onAccess(access);
    if (watch?.access === access && !watch.hasFailed && now() - watch.heardAtMs < SILENT_MS) return;
    stopWatch();
    if (isGranted(access)) startWatch(access);
  }

  const timer = setInterval(check, CHECK_MS);
  void check();
  return {
    check,
    stop() {
      isStopped = true;
      clearInterval(timer);
      stopWatch();
    },
  };
}
