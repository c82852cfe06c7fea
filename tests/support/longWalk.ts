import { mock } from 'node:test';

import { startApp } from '@/services/app';
import { cacheSurroundings } from '@/services/location/surroundingsCache';
import { createTownlands } from '@/services/townlands/townlands';

import { fakeDevice } from './fakeDevice';
import { FOLDERS } from './folders';
import { NOISES, shifted } from './noise';

// Eight hours on the sample, at a fix a second, in a process of its own so that its heap can be read.
const [speedMps] = process.argv.slice(2).map(Number);
const flush = () => new Promise((resolve) => setImmediate(resolve));

void (async () => {
  mock.timers.enable({
    apis: ['setInterval', 'setTimeout', 'Date'],
    now: Date.parse('2027-06-20T08:00:00Z'),
  });
  globalThis.jest = { fn: (body) => body ?? (() => {}) };
  const device = fakeDevice({ folder: FOLDERS.sample });
  const app = await startApp(device);
  app.chooseLocation(null);
  app.compass.setDialShown(true);
  await flush();

  const surroundingsAt = cacheSurroundings(createTownlands(app.bundled));
  const jitter = NOISES['normal, 68% within 10 m'](12);
  const longestStayS = {};
  const heapBytes = [];
  let stay = { id: null, seconds: 0 };
  for (let second = 0; second < 8 * 3600; second++) {
    const phase = (second * speedMps) / 2800;
    const point = shifted(
      { lat: 53, lon: -10.8 },
      3200 * Math.sin(phase),
      3000 * Math.sin(phase * 0.73 + 1),
    );
    const id = (await surroundingsAt(point)).locate(point.lat, point.lon)?.id;
    stay = { id, seconds: id === stay.id ? stay.seconds + 1 : 0 };
    if (id) longestStayS[id] = Math.max(longestStayS[id] ?? 0, stay.seconds);

    device.positionSensor.emit({ ...jitter(point), accuracyM: 10, stampMs: Date.now() });
    if (second % 10 === 0) device.turn((second * 7) % 360);
    await flush();
    mock.timers.tick(1000);
    if (second % 3600 === 3599) {
      global.gc();
      heapBytes.push(process.memoryUsage().heapUsed);
    }
  }
  const visited = (await app.visitLog.latest(1000)).map(({ townlandId }) => townlandId);
  await app.stop();
  console.log(JSON.stringify({ heapBytes, longestStayS, visited }));
})();
