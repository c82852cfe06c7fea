import { errorLog } from '@/services/diagnostics/errorLog';
import { fixStatusOf } from '@/utils/location/locationState';

import { at } from '../../support/district';
import { wait } from '../../support/fakeDevice';
import { runningApp, withFakeClock } from '../../support/runningApp';

withFakeClock();
const MINUTE_MS = 60_000;

describe.each([
  ['3 minutes behind', 3 * MINUTE_MS],
  ['1,024 weeks behind', 1024 * 7 * 24 * 60 * MINUTE_MS],
  ['an hour ahead', -60 * MINUTE_MS],
])('fixes stamped %s', (_, lagMs) => {
  test('give Facing and a visit, dated by the phone', async () => {
    const { device, follow, banners, faced, visits } = await runningApp();
    device.turn(90);
    await follow(40, () => [at(0, 0), 5, lagMs]);
    expect([banners(), faced()]).toEqual([[], 'Eastfield']);
    const [visit] = await visits();
    expect(Math.abs(Date.parse(visit.firstSeenAt) - (Date.now() - 40_000))).toBeLessThan(2000);
  });

  test('are live at once on coming back, unless they are cached', async () => {
    const { device, follow, state } = await runningApp();
    await follow(3, () => [at(0, 0), 5, lagMs]);
    const statuses = [];
    for (const cachedMs of [70_000, 0]) {
      device.setForeground(false);
      await wait(80_000);
      device.setForeground(true);
      await wait(0);
      await device.fix(at(0, 0), 5, lagMs + cachedMs);
      statuses.push(fixStatusOf(state()));
    }
    expect(statuses).toEqual(['lastKnown', 'good']);
  });

  test('are live when each watch gives only one', async () => {
    const { device, state } = await runningApp();
    await device.fix(at(0, 0), 5, lagMs);
    await wait(65_000);
    await device.fix(at(0, 0), 5, lagMs);
    expect(fixStatusOf(state())).toBe('good');
  });
});

test('after 80 s away the old place is only the last known, and makes no visit', async () => {
  const { device, state, current, visits } = await runningApp();
  device.turn(90);
  await device.fix(at(0, 0));
  device.setForeground(false);
  await wait(80_000);
  device.setForeground(true);
  await wait(35_000);
  expect([current(), fixStatusOf(state()), state().facing]).toEqual([
    'Ballylar',
    'lastKnown',
    null,
  ]);
  expect(await visits()).toEqual([]);
  await device.fix(at(0, 0));
  expect(fixStatusOf(state())).toBe('good');
});

test('a clock that is put back loses no fix', async () => {
  const { follow, current, state } = await runningApp();
  await follow(3, () => [at(0, 0)]);
  jest.setSystemTime(Date.now() - 60 * MINUTE_MS);
  await follow(2, () => [at(400, 0)]);
  expect([current(), fixStatusOf(state())]).toEqual(['Eastfield', 'good']);
});

test('a wait becomes long after 45 s', async () => {
  const { state } = await runningApp();
  await wait(44_000);
  expect(state().isLongWait).toBe(false);
  await wait(1000);
  expect(state().isLongWait).toBe(true);
});

test('with approximate-only permission a fix lasts until the next is overdue', async () => {
  const { device, state } = await runningApp({ access: 'approximate' });
  await device.fix(at(0, 0), 2000, 8 * MINUTE_MS);
  await wait(12 * MINUTE_MS);
  expect(fixStatusOf(state())).toBe('approximate');
  await wait(6 * MINUTE_MS);
  expect(fixStatusOf(state())).toBe('lastKnown');
});

test('a fix that is not a number is ignored', async () => {
  const { device, current, banners } = await runningApp();
  await device.fix(at(0, 0));
  await device.fix({ lat: NaN, lon: NaN });
  expect([current(), banners()]).toEqual(['Ballylar', []]);
});

test('a listener that throws is logged as that, and stops nothing', async () => {
  const { app, device, current, banners, faced } = await runningApp();
  const fail = () => {
    throw new Error('Listener fault');
  };
  app.location.store.subscribe(fail);
  app.compass.store.subscribe(fail);
  app.location.onFix(fail);
  device.turn(90);
  await device.fix(at(0, 0));
  expect([current(), faced(), banners()]).toEqual(['Ballylar', 'Eastfield', []]);
  expect(
    errorLog
      .getState()
      .map(({ doing, messages }) => `${doing}: ${messages}`)
      .sort(),
  ).toEqual([
    'A listener to fixes: Listener fault',
    'A listener to the compass: Listener fault',
    'A listener to the location: Listener fault',
  ]);
});

test('stopping the app ends every watch and timer, and closes both databases', async () => {
  const { app, device } = await runningApp();
  await device.fix(at(0, 0));
  const closeUserData = jest.spyOn(app.userData, 'close');
  await app.stop();
  const { positionSensor, headingSensor } = device;
  expect([positionSensor.watches.size, headingSensor.watches.size, jest.getTimerCount()]).toEqual([
    0, 0, 0,
  ]);
  expect(closeUserData).toHaveBeenCalled();
  await expect(app.bundled.getAllAsync('SELECT 1', [])).rejects.toMatchObject({
    message: expect.stringMatching(/not open/),
  });
});
