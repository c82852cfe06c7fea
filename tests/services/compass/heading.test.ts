import { turnDeg } from '@/utils/compass/heading';

import { at } from '../../support/district';
import { wait } from '../../support/fakeDevice';
import { runningApp, withFakeClock } from '../../support/runningApp';

withFakeClock();

test('headings 5, 355, 5, 355 settle near north and never swing through south', async () => {
  const { app, device, state } = await runningApp();
  const seen = [];
  app.compass.store.subscribe(({ headingDeg }) => headingDeg !== null && seen.push(headingDeg));
  for (const degrees of Array(10).fill([5, 355]).flat()) {
    device.turn(degrees);
    await wait(66);
  }
  const offNorth = seen.map((headingDeg) => Math.abs(turnDeg(0, headingDeg)));
  expect([seen[0], seen.at(-1)]).toEqual([5, state().headingDeg]);
  expect(seen.some((headingDeg) => headingDeg > 355)).toBe(true);
  expect(Math.max(...offNorth)).toBeLessThanOrEqual(5);
  expect(offNorth.at(-1)).toBeLessThan(2);
});

test('a 180° turn in ten events, then silence, arrives within a second and Facing follows', async () => {
  const { device, state, faced } = await runningApp();
  await device.fix(at(0, 0));
  device.turn(90);
  expect([faced(), state().facing.distanceM]).toEqual(['Eastfield', expect.closeTo(200, 0)]);
  for (let i = 1; i <= 10; i++) device.turn(90 + 18 * i);
  await wait(1000);
  expect(Math.abs(turnDeg(270, state().headingDeg))).toBeLessThan(0.5);
  await wait(100);
  expect([faced(), state().facing.distanceM]).toEqual(['Westfield', expect.closeTo(300, 0)]);
});

test('Facing waits for more than 3° or 10 m, or for the dial to rest, and turning runs no SQL', async () => {
  const { app, device, state } = await runningApp();
  await device.fix(at(0, 0));
  device.turn(90);
  const before = state().facing;
  const query = jest.spyOn(app.bundled, 'getAllAsync');
  device.turn(92.5);
  await wait(200);
  expect(state().facing).toBe(before);
  await wait(6000);
  const rested = state().facing;
  expect([rested === before, state().facingDeg]).toEqual([false, 92.5]);
  await device.fix(at(8, 0));
  expect(state().facing).toBe(rested);
  await device.fix(at(20, 0));
  expect(state().facing.distanceM).toBeCloseTo(180, 0);
  device.turn(200);
  await wait(2000);
  expect(state().facing.townland.nameEn).toBe('Southfield');
  expect(query).not.toHaveBeenCalled();
});

test("a magnetic heading gets the World Magnetic Model's declination", async () => {
  const { device, state } = await runningApp();
  await device.fix(at(0, 0));
  device.turn(0, { north: 'magnetic' });
  // In the midlands in 2027 the needle points between one and three degrees west.
  expect(state().headingDeg).toBeGreaterThan(357);
  expect(state().headingDeg).toBeLessThan(359);
});

test('poor heading accuracy is reported, and so is its end', async () => {
  const { device, state } = await runningApp();
  device.turn(10, { isPoor: true });
  expect(state().isHeadingPoor).toBe(true);
  device.turn(10);
  await wait(50);
  expect(state().isHeadingPoor).toBe(false);
});

test('a sensor that never emits, or fails, leaves no heading and no Facing', async () => {
  const { device, state } = await runningApp();
  await device.fix(at(0, 0));
  expect(state()).toMatchObject({ headingDeg: null, facing: null });
  device.turn(90);
  device.headingSensor.fail();
  expect(state()).toMatchObject({ headingDeg: null, facing: null });
});

test('a failed sensor is tried again', async () => {
  const { device } = await runningApp();
  const [failed] = device.headingSensor.watches;
  device.headingSensor.fail();
  await wait(5000);
  expect([device.headingSensor.watches.size, device.headingSensor.watches.has(failed)]).toEqual([
    1,
    false,
  ]);
});

test.each(['precise', 'denied'])(
  'at a set location (%s), the hand takes over until the location changes',
  async (access) => {
    const { app, device, state, faced } = await runningApp({ access });
    app.chooseLocation({ ...at(0, 0), label: 'Here' });
    await wait(0);
    device.turn(90);
    expect(faced()).toBe('Eastfield');

    app.compass.turnBy(180);
    device.turn(0);
    await wait(2000);
    expect([state().headingDeg, faced()]).toEqual([270, 'Westfield']);

    app.chooseLocation({ ...at(10, 0), label: 'There' });
    await wait(0);
    device.turn(0);
    expect(faced()).toBe('Northfield');
  },
);

test('the dial cannot be turned by hand at a real position', async () => {
  const { app, device, state } = await runningApp();
  await device.fix(at(0, 0));
  app.compass.turnBy(90);
  expect(state().headingDeg).toBeNull();
});

test('heading stops off the Compass tab, and every sensor and timer stops in the background', async () => {
  const { app, device } = await runningApp();
  const running = () => [device.positionSensor.watches.size, device.headingSensor.watches.size];
  await device.fix(at(0, 0));
  app.compass.setDialShown(false);
  expect(running()).toEqual([1, 0]);
  app.compass.setDialShown(true);
  device.turn(0);
  device.turn(170);

  device.setForeground(false);
  expect([...running(), jest.getTimerCount()]).toEqual([0, 0, 0]);
  device.setForeground(true);
  await wait(0);
  expect(running()).toEqual([1, 1]);
});

test('a heading that is not a number is ignored', async () => {
  const { device, faced } = await runningApp();
  await device.fix(at(0, 0));
  device.turn(90);
  device.turn(NaN);
  await wait(500);
  device.turn(270);
  await wait(1500);
  expect(faced()).toBe('Westfield');
});

test('back at the Compass, the heading is the last known until the sensor answers', async () => {
  const { app, device, state } = await runningApp();
  device.turn(90);
  app.compass.setDialShown(false);
  app.compass.setDialShown(true);
  await wait(10_000);
  expect(state()).toMatchObject({ headingDeg: 90, isHeadingLive: false });
  device.turn(200);
  expect(state()).toMatchObject({ headingDeg: 200, isHeadingLive: true });
});

test('a dial at rest ignores a tremor', async () => {
  const { app, device } = await runningApp();
  device.turn(90);
  const listener = jest.fn();
  app.compass.store.subscribe(listener);
  device.turn(90.3);
  await wait(500);
  expect(listener).not.toHaveBeenCalled();
});

test('the dial can be given back to the sensor', async () => {
  const { app, device, state } = await runningApp();
  app.chooseLocation({ ...at(0, 0), label: 'Here' });
  app.compass.turnBy(45);
  app.compass.followSensor();
  device.turn(200);
  expect(state()).toMatchObject({ headingDeg: 200, isTurnedByHand: false });
});

test('other screens share the heading, and nothing is worked out for a hidden dial', async () => {
  const { app, device, state } = await runningApp();
  app.compass.setDialShown(false);
  const releases = [app.compass.holdHeading(), app.compass.holdHeading()];
  await device.fix(at(0, 0));
  releases.pop()();
  device.turn(90);
  expect(state()).toMatchObject({ headingDeg: 90, facing: null, neighbours: null });
  releases.pop()();
  expect(device.headingSensor.watches.size).toBe(0);
});
