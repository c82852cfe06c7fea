import type { StoreApi } from 'zustand/vanilla';

import { logError, logged } from '@/services/diagnostics/errorLog';
import { createGuardedStore } from '@/services/diagnostics/guardedStore';
import type { LocationService } from '@/services/location/location';
import type { Pocket } from '@/services/sensors/sensors';
import type { SettingsService } from '@/services/userData/settings';
import { isUsable, type LocationAccess, type PositionReading } from '@/utils/location/position';
import { walkStrings } from '@/utils/strings/walk';
import { createReadingQueue } from '@/utils/walk/readingQueue';
import type { WalkStatus } from '@/utils/walk/walkStatus';

const LONGEST_MS = 12 * 3_600_000;

interface WalkParts {
  pocket: Pocket | null;
  location: LocationService;
  settings: SettingsService;
  /** Goes back to the phone's own position, and asks for it if need be. */
  followGps(): Promise<LocationAccess>;
  saveVisits(): Promise<void>;
  now(): number;
}

export interface Walk {
  status: StoreApi<WalkStatus>;
  start(): Promise<void>;
  /** Also dismisses word of how the last walk ended. */
  stop(): Promise<void>;
  /** Ends a walk, if there is one, because the app is closing. */
  cutShort(): Promise<void>;
  /** Resolves once the batch's visits are on disk. It uses no timer, as Android runs none in a pocket. */
  takeBatch(readings: PositionReading[]): Promise<void>;
}

/** Keeps fixes coming with the phone locked, from when the user starts a walk until it ends. */
export function createWalk(parts: WalkParts): Walk {
  const { pocket, location, settings, followGps, saveVisits, now } = parts;
  const status = createGuardedStore<WalkStatus>('walk', 'off');
  const queue = createReadingQueue();
  let startedAtMs = 0;
  let turn = Promise.resolve();

  /** Batches, starts and stops can overlap, and each must see the last one finished. */
  function inTurn(step: () => Promise<void>): Promise<void> {
    return (turn = turn.then(step).catch(logged('Recording a walk')));
  }

  async function end(next: Exclude<WalkStatus, 'on'>): Promise<void> {
    status.setState(next, true);
    await pocket?.stop().catch(logged('Stopping a walk'));
    await location.takeBatch(queue.drain());
    await saveVisits();
    // It may end with no screen, so why it did is kept until the user has seen that.
    const saved = next === 'cutShort' || next === 'timeUp' ? next : null;
    if (settings.store.getState().walk !== saved) await settings.change({ walk: saved });
  }

  async function begin(): Promise<void> {
    if (!pocket || status.getState() === 'on') return;
    status.setState('starting', true);
    if ((await followGps().catch(logged('Reading the location access'))) !== 'precise')
      return end('needsPrecise');
    await settings.change({ recordVisits: true, walk: 'on' });
    try {
      await pocket.start(walkStrings[settings.store.getState().uiLanguage].systemNotice);
    } catch (error) {
      logError('Starting a walk', error);
      return end('failed');
    }
    startedAtMs = now();
    status.setState('on', true);
  }

  function whileOn(read: () => PositionReading[]): Promise<void> {
    return inTurn(async () => {
      if (status.getState() !== 'on') return;
      if (now() - startedAtMs >= LONGEST_MS) await end('timeUp');
      else await location.takeBatch(read());
    });
  }

  const stop = (): Promise<void> => inTurn(() => end('off'));

  // A walk never outlives the process, and both systems would resume its GPS unasked.
  const { walk: before } = settings.store.getState();
  void inTurn(() => end(before === 'on' ? 'cutShort' : (before ?? 'off')));

  settings.store.subscribe(({ recordVisits }, previous) => {
    if (previous.recordVisits && !recordVisits) void stop();
  });
  location.store.subscribe(({ isForeground }, previous) => {
    // In view this comes every few seconds, so a walk ends on time even with no batch.
    if (isForeground) void whileOn(previous.isForeground ? () => [] : queue.drain);
  });

  return {
    status,
    start: () => inTurn(begin),
    stop,
    cutShort: () => inTurn(async () => (status.getState() === 'on' ? end('cutShort') : undefined)),
    takeBatch: (readings) => whileOn(() => queue.add(readings.filter(isUsable))),
  };
}
