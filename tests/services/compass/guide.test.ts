import { startApp } from '@/services/app';
import { readArea } from '@/services/townlands/areas';

import { at } from '../../support/district';
import { wait } from '../../support/fakeDevice';
import { deliver, deliveriesOf } from '../../support/pocket';
import { runningApp, withFakeClock } from '../../support/runningApp';

withFakeClock();

async function guidedToWestfield() {
  const running = await runningApp();
  await running.device.fix(at(0, 0));
  running.app.guide.start(await readArea(running.app.bundled, 'r11'));
  await wait(0);
  return running;
}

async function guideAfterRestart({ app, device }) {
  await app.stop();
  const next = await startApp(device);
  await wait(0);
  return next.guide.store.getState();
}

test('the guide survives a restart', async () => {
  expect(await guideAfterRestart(await guidedToWestfield())).toMatchObject({
    destination: { nameEn: 'Westfield' },
    hasArrived: false,
  });
});

test('a guide that was ended does not come back', async () => {
  const running = await guidedToWestfield();
  running.app.guide.end();
  expect((await guideAfterRestart(running)).destination).toBeNull();
});

test('arrival ticks, is said once, and is over by the next launch', async () => {
  const running = await guidedToWestfield();
  const { app, device, follow } = running;
  await follow(10, () => [at(-500, 0)]);
  expect(app.guide.store.getState().hasArrived).toBe(true);
  expect(device.tick).toHaveBeenCalled();
  device.tick.mockClear();
  await follow(10, () => [at(-520, 0)]);
  expect(device.tick).not.toHaveBeenCalled();
  expect((await guideAfterRestart(running)).destination).toBeNull();
});

test('a first fix in the townland is an arrival, but only a good one', async () => {
  const { app, device, follow } = await runningApp();
  app.guide.start(await readArea(app.bundled, 'r11'));
  await follow(10, () => [at(-500, 0), 400]);
  expect([app.guide.store.getState().hasArrived, device.tick.mock.calls.length]).toEqual([
    false,
    0,
  ]);
  await follow(10, () => [at(-500, 0)]);
  expect([app.guide.store.getState().hasArrived, device.tick.mock.calls.length]).toEqual([true, 1]);
});

test('a walker who passes through the townland with the phone locked has arrived', async () => {
  const { app, device } = await guidedToWestfield();
  await app.walk.start();
  device.setForeground(false);
  const thereAndBack = Array.from({ length: 600 }, (_, s) => ({
    ...at(1.4 * (Math.abs(s - 300) - 300), 0),
    accuracyM: 5,
    stampMs: Date.now() + s * 1000,
  }));
  await deliver(app, deliveriesOf(thereAndBack, 1));
  expect(app.guide.store.getState().hasArrived).toBe(true);
});

test('a townland that has left the data leaves no guide', async () => {
  const running = await runningApp();
  await running.app.settings.change({ guideTo: 'r404' });
  expect((await guideAfterRestart(running)).destination).toBeNull();
});
