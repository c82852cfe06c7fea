import { createStore, type StoreApi } from 'zustand/vanilla';

import { logError } from '@/services/diagnostics/errorLog';

/** A store whose listener, if it throws, stops neither the other listeners nor the sensor behind it. */
export function createGuardedStore<State>(name: string, initial: State): StoreApi<State> {
  const store = createStore(() => initial);
  return {
    ...store,
    subscribe: (listener) =>
      store.subscribe((state, previous) => {
        try {
          listener(state, previous);
        } catch (error) {
          logError(`A listener to the ${name}`, error);
        }
      }),
  };
}
