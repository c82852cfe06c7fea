import type { Facing } from '@/utils/geometry/facing';
import type { Place } from '@/utils/location/place';
import { isGranted, type LocationAccess, type SetLocation } from '@/utils/location/position';

export interface CompassState {
  isForeground: boolean;
  setLocation: SetLocation | null;
  /** Null until it is read, and while a location is set. */
  access: LocationAccess | null;
  trouble: 'watch' | 'data' | null;
  place: Place | null;
  /** The age of the fix, once that is over two minutes. */
  staleMinutes: number | null;
  /** Smoothed, from true north. */
  headingDeg: number | null;
  isHeadingPoor: boolean;
  /** The user has turned the dial, which holds until the location changes. */
  isTurnedByHand: boolean;
  facing: Facing | null;
}

export const INITIAL_COMPASS: CompassState = {
  isForeground: false,
  setLocation: null,
  access: null,
  trouble: null,
  place: null,
  staleMinutes: null,
  headingDeg: null,
  isHeadingPoor: false,
  isTurnedByHand: false,
  facing: null,
};

export type Banner =
  'locating' | 'locationOff' | 'approximateOnly' | 'simulated' | 'outside' | 'unreadable';

export function bannersOf(state: CompassState): Banner[] {
  const { setLocation, access, trouble, place, staleMinutes } = state;
  const isOff = access !== null && !isGranted(access);
  const isWaiting = !place || staleMinutes !== null || trouble === 'watch';
  const holds: Record<Banner, boolean> = {
    simulated: setLocation !== null,
    locationOff: isOff,
    locating: !setLocation && !isOff && isWaiting && trouble !== 'data',
    approximateOnly: access === 'approximate',
    outside: place?.current === null && staleMinutes === null,
    unreadable: trouble === 'data',
  };
  return (Object.keys(holds) as Banner[]).filter((banner) => holds[banner]);
}

/** The place, unless its fix is too old to say where the walker is now. */
export function livePlaceOf({ place, staleMinutes }: CompassState): Place | null {
  return staleMinutes === null ? place : null;
}
