import type { StoreApi } from 'zustand/vanilla';

import { logError, logged } from '@/services/diagnostics/errorLog';
import { createGuardedStore } from '@/services/diagnostics/guardedStore';
import { type GpsFeed, startGpsFeed } from '@/services/location/gpsFeed';
import { createPlaceTracker, type PlaceTracker } from '@/services/location/placeTracker';
import type { PositionSensor, Stop } from '@/services/sensors/sensors';
import type { Townlands } from '@/services/townlands/townlands';
import { createFixClock } from '@/utils/location/fixClock';
import {
  aged,
  INITIAL_LOCATION,
  isNews,
  livePlaceOf,
  type LocationState,
} from '@/utils/location/locationState';
import type { Place } from '@/utils/location/place';
import {
  type Fix,
  isGranted,
  type LocationAccess,
  type Position,
  positionOf,
  type PositionReading,
  type SimulatedLocation,
} from '@/utils/location/position';
import type { FixListener } from '@/utils/location/timedFix';

/** A sensor that has been silent for longer than this is taken to be at rest. */
const AT_REST_MS = 5000;

export interface LocationService {
  store: StoreApi<LocationState>;
  /** The watch and its timer stop in the background. */
  setForeground(isForeground: boolean): void;
  /** Null goes back to the phone's own position. */
  simulate(location: SimulatedLocation | null): void;
  requestAccess(): Promise<void>;
  /**
   * Hears each real fix in turn. A phone at rest may send no other, so while the app is in view a
   * live fix is told again every few seconds, with the present time.
   */
  onFix(listener: FixListener): Stop;
  /** Takes readings made in a pocket, the oldest first. It needs no timer. */
  takeBatch(readings: PositionReading[]): Promise<void>;
}

/** Knows where the walker is: access, fixes and the current townland. It starts in the background. */
export function createLocation(
  townlands: Townlands,
  sensor: PositionSensor,
  now: () => number,
): LocationService {
  const store = createGuardedStore('location', INITIAL_LOCATION);
  const listeners = new Set<FixListener>();
  const clock = createFixClock();
  // A walk goes on being recorded while the user looks around somewhere else.
  const real = createPlaceTracker(townlands);
  const simulated = createPlaceTracker(townlands);
  let gps: GpsFeed | null = null;

  function update(change: Partial<LocationState>): void {
    store.setState(aged({ ...store.getState(), ...change }, now()));
  }

  async function move(tracker: PlaceTracker, position: Position): Promise<Place | null> {
    const isShown = (): boolean => tracker === simulated || gps !== null;
    try {
      const place = await tracker.moveTo(position);
      if (place && isShown() && isNews(store.getState(), place)) update({ place, trouble: null });
      return place;
    } catch (error) {
      logError('Finding the townland', error);
      if (isShown()) update({ place: null, trouble: 'data' });
      return null;
    }
  }

  /** A cached or late fix never replaces a newer one, unless the clock has since been put back. */
  async function follow(fix: Fix): Promise<Place | null> {
    const heldMs = real.latest()?.position.atMs ?? -Infinity;
    if (fix.atMs < heldMs && heldMs <= now()) return null;
    return move(real, positionOf(fix, store.getState().access));
  }

  async function tell({ current, position }: Place, atMs: number): Promise<void> {
    const fix = { atMs, townland: current, isGood: !position.isApproximate };
    const told = [...listeners].map(async (listener) => listener(fix));
    await Promise.all(told.map((each) => each.catch(logged('A listener to fixes'))));
  }

  function tellIfLive(): void {
    const state = aged({ ...store.getState(), place: real.latest() }, now());
    const place = livePlaceOf(state);
    if (place && gps && state.trouble === null) void tell(place, now());
  }

  function onAccess(access: LocationAccess): void {
    const before = store.getState().access;
    if (!isGranted(access)) {
      real.reset();
      return update({ access, place: null, trouble: null });
    }
    update(isGranted(before) ? { access } : { access, watchedSinceMs: now() });
    if (now() - (real.latest()?.position.atMs ?? 0) > AT_REST_MS) tellIfLive();
  }

  function onReading(reading: PositionReading, isFirst: boolean): void {
    if (store.getState().trouble === 'watch') update({ trouble: null });
    const fix = clock.fromWatch(reading, isFirst, now());
    if (fix) void follow(fix).then((place) => place && tellIfLive());
  }

  /** Applies a change that may start or stop the watch. */
  function restart(change: Partial<LocationState>): void {
    tellIfLive();
    gps?.stop();
    gps = null;
    const { isForeground, simulatedLocation } = { ...store.getState(), ...change };
    const place = (simulatedLocation ? simulated : real).latest();
    update({ ...change, place, watchedSinceMs: now() });
    if (!isForeground || simulatedLocation) return;
    const onError = (): void => update({ trouble: 'watch' });
    gps = startGpsFeed(sensor, { onAccess, onReading, onError }, now);
  }

  return {
    store,
    setForeground(isForeground) {
      if (isForeground !== store.getState().isForeground)
        restart({ isForeground, inViewSinceMs: now() });
    },
    simulate(simulatedLocation) {
      if (simulatedLocation === store.getState().simulatedLocation) return;
      simulated.reset();
      restart({ simulatedLocation, access: null, trouble: null });
      if (!simulatedLocation) return;
      const { lat, lon } = simulatedLocation;
      const exact = { accuracyM: 0, isApproximate: false };
      void move(simulated, { lat, lon, ...exact, atMs: now(), source: 'simulated' });
    },
    async requestAccess() {
      // A prompt that fails leaves the access as it was, and the banner says what that is.
      await sensor.requestAccess().catch(logged('Asking for location'));
      await gps?.check();
    },
    onFix(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async takeBatch(readings) {
      for (const fix of clock.fromBatch(readings, now())) {
        const place = await follow(fix);
        if (place) await tell(place, fix.atMs);
      }
    },
  };
}
