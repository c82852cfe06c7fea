import { createStore, type StoreApi } from 'zustand/vanilla';

import { createFacingTracker, type Motion } from '@/services/compass/facingTracker';
import { type GpsFeed, startGpsFeed } from '@/services/compass/gpsFeed';
import { createHeadingFeed } from '@/services/compass/headingFeed';
import { createPlaceTracker } from '@/services/compass/placeTracker';
import type { HeadingSensor, PositionSensor } from '@/services/sensors/sensors';
import type { Townlands } from '@/services/townlands/townlands';
import { type CompassState, INITIAL_COMPASS, livePlaceOf } from '@/utils/compass/compassState';
import { normaliseDeg } from '@/utils/compass/heading';
import {
  isGranted,
  isStale,
  type LocationAccess,
  type SetLocation,
  STALE_MS,
} from '@/utils/location/position';

const MINUTE_MS = 60_000;

interface CompassParts {
  townlands: Townlands;
  positionSensor: PositionSensor;
  headingSensor: HeadingSensor;
  onCrossing(): void;
  now(): number;
}

export interface Compass {
  store: StoreApi<CompassState>;
  /** Every sensor and timer stops in the background. */
  setForeground(isForeground: boolean): void;
  /** The heading sensor runs only while the dial is on screen. */
  setDialShown(isShown: boolean): void;
  /** Null goes back to the phone's own position. */
  setLocation(location: SetLocation | null): void;
  /** Turns clockwise, taking over from the sensor. It needs a set location. */
  turnBy(turnDeg: number): void;
  requestAccess(): Promise<void>;
}

/** The one owner of fixes, heading and the current townland. It starts in the background. */
export function createCompass(parts: CompassParts): Compass {
  const { townlands, positionSensor, headingSensor, onCrossing, now } = parts;
  const store = createStore<CompassState>(() => INITIAL_COMPASS);
  const facingAt = createFacingTracker();
  let gps: GpsFeed | null = null;
  let isDialShown = false;
  let motion: Motion = 'settled';
  let ageTimer: ReturnType<typeof setTimeout> | undefined;

  function update(change: Partial<CompassState>): void {
    const next = { ...store.getState(), ...change };
    store.setState({ ...next, facing: facingAt(livePlaceOf(next), next.headingDeg, motion) });
  }

  /** Applies a change along with the age of its fix, and wakes again when that age next changes. */
  function updateAged(change: Partial<CompassState> = {}): void {
    const { place, isForeground } = { ...store.getState(), ...change };
    clearTimeout(ageTimer);
    const ageMs = place ? now() - place.position.atMs : 0;
    const isOld = place !== null && isStale(place.position, now());
    if (isForeground && place?.position.source === 'gps') {
      const waitMs = isOld ? MINUTE_MS - (ageMs % MINUTE_MS) : STALE_MS - ageMs + 1;
      ageTimer = setTimeout(updateAged, waitMs);
    }
    update({ ...change, staleMinutes: isOld ? Math.floor(ageMs / MINUTE_MS) : null });
  }

  const tracker = createPlaceTracker(
    townlands,
    {
      onPlace(place, hasCrossed) {
        updateAged({ place, trouble: null });
        heading.setPlace(place.position);
        if (hasCrossed && store.getState().isForeground) onCrossing();
      },
      onError: () => updateAged({ place: null, trouble: 'data' }),
    },
    now,
  );

  const heading = createHeadingFeed(
    headingSensor,
    (reading) => {
      motion = reading?.isSettled === false ? 'turning' : 'settled';
      update({ headingDeg: reading?.headingDeg ?? null, isHeadingPoor: reading?.isPoor ?? false });
    },
    now,
  );

  function onAccess(access: LocationAccess): void {
    const before = store.getState().access;
    if (access === before) return;
    if (!isGranted(access)) tracker.reset();
    updateAged(isGranted(access) ? { access } : { access, place: null, trouble: null });
    // The permission decides which sensor gives the heading.
    if (before !== null) heading.setRunning(false);
    runSensors();
  }

  function runSensors(): void {
    const { isForeground, setLocation, isTurnedByHand } = store.getState();
    heading.setRunning(isForeground && isDialShown && !isTurnedByHand);
    if (!isForeground || setLocation) {
      gps?.stop();
      gps = null;
      return;
    }
    gps ??= startGpsFeed(
      positionSensor,
      {
        onAccess,
        onFix(fix) {
          if (store.getState().trouble === 'watch') update({ trouble: null });
          void tracker.moveTo({ ...fix, atMs: Math.min(fix.atMs, now()), source: 'gps' });
        },
        onError: () => update({ trouble: 'watch' }),
      },
      now,
    );
  }

  return {
    store,
    setForeground(isForeground) {
      updateAged({ isForeground });
      runSensors();
    },
    setDialShown(isShown) {
      isDialShown = isShown;
      runSensors();
    },
    setLocation(location) {
      const { setLocation, isForeground, isTurnedByHand, headingDeg } = store.getState();
      if (location === setLocation) return;
      tracker.reset();
      updateAged({
        ...INITIAL_COMPASS,
        isForeground,
        setLocation: location,
        headingDeg: isTurnedByHand ? null : headingDeg,
      });
      runSensors();
      if (!location) return;
      const { lat, lon } = location;
      void tracker.moveTo({ lat, lon, accuracyM: 0, atMs: now(), source: 'simulated' });
    },
    turnBy(turnDeg) {
      const { setLocation, headingDeg } = store.getState();
      if (!setLocation) return;
      motion = 'byHand';
      update({
        headingDeg: normaliseDeg((headingDeg ?? 0) + turnDeg),
        isTurnedByHand: true,
        isHeadingPoor: false,
      });
      runSensors();
    },
    async requestAccess() {
      // A prompt that fails leaves the access as it was, and the banner says what that is.
      await positionSensor.requestAccess().catch(() => undefined);
      await gps?.check();
    },
  };
}
