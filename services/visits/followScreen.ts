import type { StoreApi } from 'zustand/vanilla';

import type { VisitRecorder } from '@/services/visits/visitRecorder';
import { type CompassState, livePlaceOf } from '@/utils/compass/compassState';
import type { Place } from '@/utils/location/place';
import { isApproximate } from '@/utils/location/position';

const REPEAT_MS = 5000;

/** With the app in view a good fix counts until it is stale, as a phone at rest may send no other. */
export function followScreen(
  compass: StoreApi<CompassState>,
  recorder: VisitRecorder,
  now: () => number,
): void {
  let place: Place | null = null;
  let timer: ReturnType<typeof setInterval> | undefined;
  const see = (): void =>
    void (place && recorder.take({ townland: place.current, atMs: now(), isGood: true }));

  compass.subscribe((state) => {
    const next = goodPlaceOf(state);
    if (next === place) return;
    clearInterval(timer);
    place = next;
    see();
    if (place) timer = setInterval(see, REPEAT_MS);
    else void recorder.flush();
  });
}

function goodPlaceOf(state: CompassState): Place | null {
  const place = livePlaceOf(state);
  if (!place || !state.isForeground || place.position.source !== 'gps') return null;
  return isApproximate(place.position, state.access) ? null : place;
}
