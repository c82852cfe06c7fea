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
  /** Must be called from a tap, and gives whether it was allowed. Null where nothing need be asked. */
  requestAccess: (() => Promise<boolean>) | null;
  watch(onReading: (reading: HeadingReading) => void, onError: OnError): Stop;
}

/** Fixes with the phone locked, under the while-in-use permission. */
export interface Pocket {
  /** Call it as the app's code loads, since the system may wake the app only to deliver a batch. */
  listen(onBatch: (readings: PositionReading[]) => Promise<void>): void;
  /** The app must be in view. Android shows the notice for as long as it runs. */
  start(notice: { title: string; body: string }): Promise<void>;
  /** Also stops what an earlier launch left running. */
  stop(): Promise<void>;
  /** Firm enough to feel through a pocket. */
  buzz(): void;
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
