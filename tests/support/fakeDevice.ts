import { randomUUID } from 'node:crypto';

import { openDataFolder } from '@/services/cli/nodeDatabase';
import { readManifest } from '@/services/dataBuild/write/output';

import { FOLDERS } from './folders';
import { memoryUserFile } from './userDatabase';

function fakeSensor() {
  const watches = new Set();
  return {
    watches,
    watch(onValue, onError) {
      const watch = { onValue, onError };
      watches.add(watch);
      return () => watches.delete(watch);
    },
    emit: (value) => watches.forEach(({ onValue }) => onValue(value)),
    fail: () => watches.forEach(({ onError }) => onError()),
  };
}

/** A device with real SQLite and real built data, whose sensors the test drives. Needs fake timers. */
export function fakeDevice({ folder = FOLDERS.district, access = 'precise', ...overrides } = {}) {
  const device = {
    manifest: readManifest(folder),
    openBundled: async () => openDataFolder(folder),
    userFile: memoryUserFile(),
    positionSensor: {
      ...fakeSensor(),
      readAccess: async () => device.access,
      requestAccess: jest.fn(async () => {}),
      openSettings: jest.fn(async () => {}),
    },
    headingSensor: fakeSensor(),
    watchForeground(listener) {
      device.setForeground = listener;
      listener(true);
      return () => {};
    },
    appVersion: '1.2.3',
    watchOnline(listener) {
      listener(device.isOnline ?? true);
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
    announce: jest.fn(),
    now: () => Date.now(),
    ...overrides,

    access,
    async fix(point, accuracyM = 5, ageMs = 0) {
      device.positionSensor.emit({ ...point, accuracyM, atMs: Date.now() - ageMs });
      await wait(0);
    },
    turn: (degrees, more) =>
      device.headingSensor.emit({ degrees, north: 'true', isPoor: false, ...more }),
  };
  return device;
}

export function wait(ms) {
  return jest.advanceTimersByTimeAsync(ms);
}
