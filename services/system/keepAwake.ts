import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { logged } from '@/services/diagnostics/errorLog';
import type { Stop } from '@/services/sensors/sensors';

let count = 0;

/** Keeps the screen from locking until stopped. A browser may refuse, to save its battery. */
export function keepAwake(): Stop {
  // A tag for each hold, so that a late release cannot end the next one.
  const tag = `compass ${count++}`;
  const holding = activateKeepAwakeAsync(tag).then(() => true, logged('Keeping the screen awake'));
  return () =>
    void holding
      .then((isHeld) => (isHeld ? deactivateKeepAwake(tag) : undefined))
      .catch(logged('Letting the screen lock'));
}
