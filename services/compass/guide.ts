import type { StoreApi } from 'zustand/vanilla';

import { logged } from '@/services/diagnostics/errorLog';
import { createGuardedStore } from '@/services/diagnostics/guardedStore';
import type { LocationService } from '@/services/location/location';
import type { SettingsService } from '@/services/userData/settings';
import type { Names, Townland } from '@/utils/data/townland';
import type { Shape } from '@/utils/geometry/outline';
import { livePlaceOf } from '@/utils/location/locationState';

export interface Destination extends Names, Shape {
  id: string;
}

interface GuideState {
  destination: Destination | null;
  /** The guide is over, and only its message is left. */
  hasArrived: boolean;
}

export interface Guide {
  store: StoreApi<GuideState>;
  start(destination: Destination): void;
  end(): void;
}

const NO_GUIDE: GuideState = { destination: null, hasArrived: false };

/** Holds the townland that the walker is making for, across restarts, until they reach it. */
export function createGuide(
  location: LocationService,
  settings: SettingsService,
  read: (id: string) => Promise<Destination | null>,
  onArrival: () => void,
): Guide {
  const store = createGuardedStore('guide', NO_GUIDE);

  function keep(state: GuideState): void {
    store.setState(state);
    void settings.change({ guideTo: state.hasArrived ? null : (state.destination?.id ?? null) });
  }

  function reach(townland: Townland | null): void {
    const { destination, hasArrived } = store.getState();
    if (!destination || hasArrived || townland?.id !== destination.id) return;
    keep({ destination, hasArrived: true });
    onArrival();
  }

  function reachShown(): void {
    const place = livePlaceOf(location.store.getState());
    if (place && !place.position.isApproximate) reach(place.current);
  }

  const { guideTo } = settings.store.getState();
  if (guideTo) {
    read(guideTo).then((destination) => {
      if (store.getState() !== store.getInitialState()) return;
      store.setState({ destination });
      reachShown();
    }, logged('Reading the guide’s townland'));
  }
  // A set location gives no fixes, and the fixes of a walk in a pocket are not shown.
  location.store.subscribe(reachShown);
  location.onFix(({ townland, isGood }) => reach(isGood ? townland : null));

  return {
    store,
    start: (destination) => keep({ destination, hasArrived: false }),
    end: () => keep(NO_GUIDE),
  };
}
