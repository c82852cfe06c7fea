import { randomUUID } from 'node:crypto';

import type { Device } from '@/services/app';
import { openDataFolder } from '@/services/cli/nodeDatabase';
import { readManifest } from '@/services/dataBuild/write/output';
import type { HeadingReading, OnError } from '@/services/sensors/sensors';
import type { LatLon } from '@/utils/geometry/outline';
import type { LocationAccess, PositionReading } from '@/utils/location/position';

import { FOLDERS } from './folders';
import { memoryUserFile } from './userDatabase';

// Unlike the other tests, this file is type-checked, so that the fake cannot drift from `Device`.
declare const jest: typeof import('@jest/globals').jest;

function fakeSensor<Value>() {
  const watches = new Set<{ onValue(value: Value): void; onError: OnError }>();
  return {
    watches,
    watch(onValue: (value: Value) => void, onError: OnError) {
      const watch = { onValue, onError };
      watches.add(watch);
      return () => watches.delete(watch);
    },
    emit: (value: Value) => watches.forEach(({ onValue }) => onValue(value)),
    fail: () => watches.forEach(({ onError }) => onError(new Error('The sensor failed'))),
  };
}

type Options = Partial<Device> & { folder?: string; access?: LocationAccess };

/** A device with real SQLite and real built data, whose sensors the test drives. Needs fake timers. */
export function fakeDevice({
  folder = FOLDERS.district,
  access = 'precise',
  ...overrides
}: Options = {}) {
  const [positions, headings] = [fakeSensor<PositionReading>(), fakeSensor<HeadingReading>()];
  let fixCount = 0;
  const controls = {
    access,
    isOnline: true,
    isAwake: false,
    isPocketOn: false,
    setForeground(_isForeground: boolean) {},
    async fix(point: LatLon, accuracyM = 5, lagMs = 0) {
      // Two fixes never share a stamp, although the fake clock may stand still between them.
      positions.emit({ ...point, accuracyM, stampMs: Date.now() - lagMs + fixCount++ / 1000 });
      await wait(0);
    },
    turn: (degrees: number, more?: Partial<HeadingReading>) =>
      headings.emit({ degrees, north: 'true', isPoor: false, ...more }),
  };
  const device: Device = {
    manifest: readManifest(folder)!,
    openBundled: async () => openDataFolder(folder),
    userFile: memoryUserFile(),
    positionSensor: {
      ...positions,
      readAccess: async () => controls.access,
      requestAccess: jest.fn(async () => {}),
      openSettings: jest.fn(async () => {}),
    },
    headingSensor: { ...headings, requestAccess: null },
    pocket: {
      listen() {},
      start: jest.fn(async () => void (controls.isPocketOn = true)),
      stop: async () => void (controls.isPocketOn = false),
      buzz: jest.fn(),
    },
    watchForeground(listener) {
      controls.setForeground = listener;
      listener(true);
      return () => {};
    },
    appVersion: '1.2.3',
    languages: () => ['en'],
    watchOnline(listener) {
      listener(controls.isOnline);
      return () => {};
    },
    openMapFiles: jest.fn(async () => ({
      tiles: { url: 'mbtiles:///tiles' },
      glyphs: 'file:///{fontstack}/{range}.pbf',
    })),
    openUrl: jest.fn(async () => {}),
    newId: randomUUID,
    relaunch: jest.fn(),
    tick: jest.fn(),
    keepAwake() {
      controls.isAwake = true;
      return () => (controls.isAwake = false);
    },
    announce: jest.fn(),
    now: () => Date.now(),
  };
  return Object.assign(controls, device, overrides);
}

export function wait(ms: number) {
  return jest.advanceTimersByTimeAsync(ms);
}
