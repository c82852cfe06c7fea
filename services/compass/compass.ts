import type { StoreApi } from 'zustand/vanilla';

import { createFacingTracker } from '@/services/compass/facingTracker';
import { createHeadingFeed } from '@/services/compass/headingFeed';
import { createNeighbourFinder } from '@/services/compass/neighbourFinder';
import { paced } from '@/services/compass/paced';
import { createGuardedStore } from '@/services/diagnostics/guardedStore';
import type { HeadingSensor, Stop } from '@/services/sensors/sensors';
import type { Townlands } from '@/services/townlands/townlands';
import { type CompassState, INITIAL_COMPASS } from '@/utils/compass/compassState';
import { normaliseDeg, turnDeg } from '@/utils/compass/heading';
import { livePlaceOf, type LocationState } from '@/utils/location/locationState';
import { hasMoved } from '@/utils/location/place';

export interface Compass {
  store: StoreApi<CompassState>;
  /** The same at a reader's pace, for all that is rendered and not animated. */
  words: StoreApi<CompassState>;
  /** The heading sensor runs while the dial is shown, and the outlook is kept up only then. */
  setDialShown(isShown: boolean): void;
  /** Runs the heading sensor for another screen, until each caller has let go. */
  holdHeading(): Stop;
  /** Turns clockwise, taking over from the sensor. It needs a simulated location. */
  turnBy(turnDeg: number): void;
  /** Corrects the sensor by a turn. With a set location or no sensor, it looks around instead. */
  lineUpBy(turnDeg: number): void;
  /** Gives the dial back to the sensor, uncorrected. */
  followSensor(): void;
}

/** Knows which way the walker faces, and what lies that way. It stops when the app leaves view. */
export function createCompass(
  location: StoreApi<LocationState>,
  townlands: Townlands,
  sensor: HeadingSensor,
  now: () => number,
): Compass {
  const store = createGuardedStore('compass', INITIAL_COMPASS);
  const facingOf = createFacingTracker();
  const neighboursAt = createNeighbourFinder(townlands);
  const heading = createHeadingFeed(sensor, takeHeading, now);
  let isDialShown = false;
  let holders = 0;

  function update(change: Partial<CompassState>): void {
    const next = { ...store.getState(), ...change };
    store.setState(isDialShown ? { ...next, ...facingOf(next) } : next);
  }

  function takeHeading(change: Partial<CompassState>): void {
    const { headingDeg } = change;
    const { correctionDeg } = store.getState();
    update(
      typeof headingDeg === 'number' && correctionDeg !== 0
        ? { ...change, headingDeg: normaliseDeg(headingDeg + correctionDeg) }
        : change,
    );
  }

  function correctBy(turn: number): void {
    const { headingDeg, correctionDeg } = store.getState();
    update({
      correctionDeg: turnDeg(0, correctionDeg + turn),
      headingDeg: headingDeg === null ? null : normaliseDeg(headingDeg + turn),
    });
  }

  function turnByHand(turn: number): void {
    heading.setRunning(false);
    update({
      headingDeg: normaliseDeg((store.getState().headingDeg ?? 0) + turn),
      isHeadingLive: true,
      isAtRest: true,
      isTurnedByHand: true,
    });
  }

  function runSensor(): void {
    const isWanted = location.getState().isForeground && (isDialShown || holders > 0);
    heading.setRunning(isWanted && !store.getState().isTurnedByHand);
  }

  function followPlace(): void {
    const place = livePlaceOf(location.getState());
    const { dialPlace, neighbours } = store.getState();
    if (!isDialShown || !(place && dialPlace ? hasMoved(dialPlace, place) : place !== dialPlace)) {
      return;
    }
    const isSameTownland = place?.current?.id === dialPlace?.current?.id;
    update({ dialPlace: place, neighbours: isSameTownland ? neighbours : null });
    if (!place) return;
    void neighboursAt(place).then((found) => {
      if (store.getState().dialPlace === place) update({ neighbours: found });
    });
  }

  function followSensor(): void {
    const { isTurnedByHand, correctionDeg } = store.getState();
    if (correctionDeg !== 0) correctBy(-correctionDeg);
    if (!isTurnedByHand) return;
    update({ isTurnedByHand: false, headingDeg: null, isHeadingLive: false });
    runSensor();
  }

  location.subscribe((state, before) => {
    if (state.simulatedLocation !== before.simulatedLocation) followSensor();
    // On iOS the permission decides which sensor gives the heading.
    if (state.access !== before.access && before.access && state.access) heading.setRunning(false);
    if (state.place) heading.setPlace(state.place.position);
    runSensor();
    followPlace();
  });

  return {
    store,
    words: paced(store, now),
    setDialShown(isShown) {
      isDialShown = isShown;
      runSensor();
      followPlace();
      update({});
    },
    holdHeading() {
      holders++;
      runSensor();
      return () => {
        holders--;
        runSensor();
      };
    },
    turnBy(turn) {
      if (location.getState().simulatedLocation) turnByHand(turn);
    },
    lineUpBy(turn) {
      const { headingDeg, isTurnedByHand } = store.getState();
      const isLookingAround =
        location.getState().simulatedLocation || isTurnedByHand || headingDeg === null;
      if (isLookingAround) turnByHand(turn);
      else correctBy(turn);
    },
    followSensor,
  };
}
