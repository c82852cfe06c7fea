import type { Townland } from '@/utils/data/townland';

/** Where the walker really was at a moment. It never comes from a simulated or last known place. */
export interface TimedFix {
  /** By the phone's clock. */
  atMs: number;
  /** The current townland, or null outside coverage. */
  townland: Townland | null;
  /** False for an approximate fix. */
  isGood: boolean;
}

/** A background task waits for the promise, so that the system does not suspend a write. */
export type FixListener = (fix: TimedFix) => void | Promise<void>;
