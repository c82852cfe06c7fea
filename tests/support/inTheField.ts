import { openDataFolder } from '@/services/cli/nodeDatabase';
import { cacheSurroundings } from '@/services/location/surroundingsCache';
import { createTownlands } from '@/services/townlands/townlands';
import { courseToLines } from '@/utils/geometry/nearest';
import { ringsOf } from '@/utils/geometry/outline';

import { wait } from './fakeDevice';
import { drifting, shifted } from './noise';
import { deliver, deliveriesOf } from './pocket';
import { readRoute } from './route';
import { runningApp, withFakeClock } from './runningApp';

const START = '2027-06-20T05:00:00Z';
const STEP_S = 5;
/** The round takes longer than one walk may. */
const FIXES_A_WALK = (10 * 3600) / STEP_S;

/** The running app on the island's real outlines. The file that builds them calls this. */
export function describeInTheField(folder) {
  describe('in the field', () => {
    withFakeClock(START);

    test('a sway along a boundary road gives at most one tick in 260 s', async () => {
      const { device, follow } = await runningApp({ folder });
      const [sin, cos] = [Math.sin, Math.cos].map((of) => of((83.5 * Math.PI) / 180));
      await follow(260, (s) => {
        const [alongM, asideM] = [1.3 * s, 3 * Math.sin((2 * Math.PI * s) / 44)];
        const start = { lat: 52.79329, lon: -6.52854 };
        return [shifted(start, alongM * sin + asideM * cos, alongM * cos - asideM * sin), 10];
      });
      expect(device.tick.mock.calls.length).toBeLessThanOrEqual(1);
    });

    test('a turn of 3° that comes to rest changes Facing', async () => {
      const { device, faced } = await runningApp({ folder });
      await device.fix({ lat: 53.03625, lon: -6.069415 });
      device.turn(186, { north: 'magnetic' });
      expect(faced()).toBe('Clonmannan');
      device.turn(189, { north: 'magnetic' });
      await wait(1000);
      expect(faced()).toBe('Killoughter');
    });

    test('a vague fix off Greystones is not outside coverage', async () => {
      const { device, banners } = await runningApp({ folder });
      const offshore = { lat: 53.144, lon: -6.054 };
      await device.fix(offshore);
      expect(banners()).toEqual(['outside']);
      await device.fix(offshore, 2000);
      expect(banners()).toEqual([]);
    });

    test('the hill route gives the same visits on screen, in a pocket and across a kill', async () => {
      const route = readRoute();
      const drift = drifting(21, STEP_S);
      const readings = route.map((point, i) => ({
        ...drift(point),
        accuracyM: 10,
        stampMs: Date.parse(START) + i * STEP_S * 1000,
      }));

      const onScreen = await runningApp({ folder });
      onScreen.app.compass.setDialShown(false);
      for (const reading of readings) {
        onScreen.device.positionSensor.emit(reading);
        await wait(STEP_S * 1000);
      }
      const expected = await savedVisits(onScreen);
      await onScreen.app.stop();
      const visited = new Set(expected.map(({ townlandId }) => townlandId));
      const entered = await enteredAlong(route, folder);
      expect(entered.size).toBeGreaterThan(30);
      expect([...entered].filter((id) => !visited.has(id))).toEqual([]);

      const pocketed = await walkInPocket(readings, { folder });
      await pocketed.app.walk.stop();
      expect(await savedVisits(pocketed)).toEqual(expected);

      const half = Math.floor(readings.length / 2);
      const killed = await walkInPocket(readings.slice(0, half), { folder });
      const written = withoutIds(await killed.visits());
      const { userFile } = killed.device;
      const relaunched = await runningApp({ folder, userFile });
      expect(relaunched.app.walk.status.getState()).toBe('cutShort');
      expect(withoutIds(await relaunched.visits())).toEqual(written);
      await relaunched.app.stop();
      const resumed = await walkInPocket(readings.slice(half), { folder, userFile });
      await resumed.app.walk.stop();
      const arrivalsOf = (visits) => visits.map((visit) => [visit.townlandId, visit.firstSeenAt]);
      expect(arrivalsOf(await savedVisits(resumed))).toEqual(arrivalsOf(expected));
      process.stderr.write(
        `The hill route: ${readings.length} fixes, ${entered.size} townlands entered, ${expected.length} visits, ${onScreen.device.tick.mock.calls.length} ticks\n`,
      );
    });
  });
}

const withoutIds = (visits) => visits.map(({ id, ...visit }) => visit);

async function savedVisits({ app, visits }) {
  await app.visitRecorder.flush();
  return withoutIds(await visits());
}

async function walkInPocket(readings, options) {
  jest.setSystemTime(readings[0].stampMs);
  const running = await runningApp(options);
  running.device.setForeground(false);
  for (let i = 0; i < readings.length; i += FIXES_A_WALK) {
    await running.app.walk.stop();
    await running.app.walk.start();
    await deliver(running.app, deliveriesOf(readings.slice(i, i + FIXES_A_WALK), i));
  }
  expect(jest.getTimerCount()).toBe(0);
  return running;
}

/** The townlands in which the true route spends a minute on end, and gets 50 m from the edge. */
async function enteredAlong(route, folder) {
  const surroundingsAt = cacheSurroundings(createTownlands(openDataFolder(folder)));
  const entered = new Set();
  let stay = {};
  for (const point of route) {
    const townland = (await surroundingsAt(point)).locate(point.lat, point.lon);
    if (townland?.id !== stay.id) stay = { id: townland?.id, seconds: 0, isDeep: false };
    stay.seconds += STEP_S;
    stay.isDeep ||= townland && courseToLines(point, ringsOf(townland)).distanceM >= 50;
    if (stay.isDeep && stay.seconds >= 60) entered.add(townland.id);
  }
  return entered;
}
