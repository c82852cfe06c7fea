import { isInIreland } from '@/utils/coordinates/ireland';
import { FACING_REACH_M } from '@/utils/geometry/facing';
import { hasMoved, type Place } from '@/utils/location/place';
import {
  isGranted,
  type LocationAccess,
  type SimulatedLocation,
  STALE_MS,
} from '@/utils/location/position';

const MINUTE_MS = 60_000;
const UPDATE_MS = 5000;
const ADVISE_AFTER_MS = 45_000;
/** A fix is live until it is `staleMs` old, if it was under `freshMs` old when the app came into view. */
const PRECISE_AGES = { freshMs: 30_000, staleMs: STALE_MS };
/** With that permission, fixes can be 20 minutes apart. */
const APPROXIMATE_AGES = { freshMs: 25 * MINUTE_MS, staleMs: 25 * MINUTE_MS };

export interface LocationState {
  isForeground: boolean;
  simulatedLocation: SimulatedLocation | null;
  /** Null until it is read, and while a location is simulated. */
  access: LocationAccess | null;
  inViewSinceMs: number;
  /** When the app last began to follow the GPS. */
  watchedSinceMs: number;
  trouble: 'watch' | 'data' | null;
  /** The latest, however old. */
  place: Place | null;
  /** The age of a fix that is only the last known one. Null while it is live. */
  staleMinutes: number | null;
  /** No fix has come for long enough that the walker needs advice. */
  isLongWait: boolean;
}

export const INITIAL_LOCATION: LocationState = {
  isForeground: false,
  simulatedLocation: null,
  access: null,
  inViewSinceMs: 0,
  watchedSinceMs: 0,
  trouble: null,
  place: null,
  staleMinutes: null,
  isLongWait: false,
};

/** The state with the parts that depend on the time brought up to date. */
export function aged(state: LocationState, nowMs: number): LocationState {
  const { place, access, watchedSinceMs } = state;
  // The clock may have been put back.
  const inViewSinceMs = Math.min(state.inViewSinceMs, nowMs);
  const { freshMs, staleMs } = access === 'approximate' ? APPROXIMATE_AGES : PRECISE_AGES;
  const atMs = place?.position.atMs ?? -Infinity;
  const isStale =
    place?.position.source === 'gps' &&
    (Math.abs(nowMs - atMs) >= staleMs || inViewSinceMs - atMs > freshMs);
  return {
    ...state,
    inViewSinceMs,
    staleMinutes: isStale ? Math.max(0, Math.floor((nowMs - atMs) / MINUTE_MS)) : null,
    isLongWait: nowMs - Math.max(watchedSinceMs, atMs) >= ADVISE_AFTER_MS,
  };
}

/** The place, unless its fix is too old to say where the walker is now. */
export function livePlaceOf({ place, staleMinutes }: LocationState): Place | null {
  return staleMinutes === null ? place : null;
}

/** The place on show changes every 5 s or 10 m, and at once with its townland or its standing. */
export function isNews(state: LocationState, place: Place): boolean {
  const shown = livePlaceOf(state);
  return (
    !shown ||
    Math.abs(place.position.atMs - shown.position.atMs) >= UPDATE_MS ||
    hasMoved(shown, place)
  );
}

export type FixStatus = 'none' | 'simulated' | 'lastKnown' | 'approximate' | 'good';

export function fixStatusOf({ simulatedLocation, place, staleMinutes }: LocationState): FixStatus {
  if (simulatedLocation) return 'simulated';
  if (!place) return 'none';
  if (staleMinutes !== null) return 'lastKnown';
  return place.position.isApproximate ? 'approximate' : 'good';
}

export type Banner =
  | 'locating'
  | 'locationOff'
  | 'approximateOnly'
  | 'simulated'
  | 'outside'
  | 'tooVague'
  | 'unreadable';

export function bannersOf(state: LocationState): Banner[] {
  const { simulatedLocation, access, trouble } = state;
  const place = livePlaceOf(state);
  const isOff = access !== null && !isGranted(access);
  const isWaiting = !place || trouble === 'watch';
  const isNowhere = place?.current === null;
  // Townlands are looked for only so far, and one may lie further off within the fix's accuracy.
  const isTooVague =
    isNowhere && place.position.accuracyM > FACING_REACH_M && isInIreland(place.position);
  const holds: Record<Banner, boolean> = {
    simulated: simulatedLocation !== null,
    locationOff: isOff,
    locating: !simulatedLocation && !isOff && isWaiting && trouble !== 'data',
    approximateOnly: access === 'approximate',
    outside: isNowhere && !isTooVague,
    tooVague: isTooVague,
    unreadable: trouble === 'data',
  };
  return (Object.keys(holds) as Banner[]).filter((banner) => holds[banner]);
}
