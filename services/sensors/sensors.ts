import type { LocationAccess, PositionReading } from '@/utils/location/position';

export type Stop = () => void;
export type OnError = (error: unknown) => void;

export interface PositionSensor {
  /** Never prompts. */
  readAccess(): Promise<LocationAccess>;
  /** Prompts, where the system still allows that. */
  requestAccess(): Promise<void>;
  /** Null where the app cannot open the system's settings. */
  openSettings: ((access: LocationAccess) => Promise<void>) | null;
  watch(onReading: (reading: PositionReading) => void, onError: OnError): Stop;
}

export interface HeadingReading {
  degrees: number;
  north: 'true' | 'magnetic';
  isPoor: boolean;
}

export interface HeadingSensor {
  watch(onReading: (reading: HeadingReading) => void, onError: OnError): Stop;
}

export interface Subscription {
  remove(): void;
}

/** A watch that can be stopped at once, even though it starts asynchronously. */
export function stoppable(starting: Promise<Subscription>, onError: OnError): Stop {
  let isStopped = false;
  const started = starting.catch((error) => {
    if (!isStopped) onError(error);
  });
  return () => {
    isStopped = true;
    void started.then((subscription) => subscription?.remove());
  };
}
