import type { StoreApi } from 'zustand/vanilla';

import { logged } from '@/services/diagnostics/errorLog';
import { createGuardedStore } from '@/services/diagnostics/guardedStore';
import type { SettingsService } from '@/services/userData/settings';
import type { Names } from '@/utils/data/townland';
import type { Shape } from '@/utils/geometry/outline';
import { livePlaceOf, type LocationState } from '@/utils/location/locationState';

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
  location: StoreApi<LocationState>,
  settings: SettingsService,
  read: (id: string) => Promise<Destination | null>,
  onArrival: () => void,
): Guide {
  const store = createGuardedStore('guide', NO_GUIDE);

  function keep(state: GuideState): void {
    store.setState(state);
    void settings.change({ guideTo: state.hasArrived ? null : (state.destination?.id ?? null) });
  }

  function checkArrival(): void {
    const { destination, hasArrived } = store.getState();
    const place = livePlaceOf(location.getState());
    if (!destination || hasArrived || place?.current?.id !== destination.id) return;
    if (place.position.isApproximate) return;
    keep({ destination, hasArrived: true });
    onArrival();
  }

  const { guideTo } = settings.store.getState();
  if (guideTo) {
    read(guideTo).then((destination) => {
      if (store.getState() !== store.getInitialState()) return;
      store.setState({ destination });
      checkArrival();
    }, logged('Reading the guide’s townland'));
  }
  location.subscribe(checkArrival);

  return {
    store,
    start: (destination) => keep({ destination, hasArrived: false }),
    end: () => keep(NO_GUIDE),
  };
}
