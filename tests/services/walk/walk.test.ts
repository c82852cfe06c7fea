import { startApp } from '@/services/app';

import { at } from '../../support/district';
import { fakeDevice, wait } from '../../support/fakeDevice';
import { deliver, deliveriesOf } from '../../support/pocket';
import { runningApp, withFakeClock } from '../../support/runningApp';

withFakeClock();
const HOUR_MS = 3_600_000;

async function inPocket(options) {
  const running = await runningApp(options);
  await running.app.walk.start();
  running.device.setForeground(false);
  return { ...running, status: running.app.walk.status.getState };
}

/** From Westfield through Ballylar into Eastfield, starting now. */
const eastward = (seconds = 600) =>
  Array.from({ length: seconds }, (_, s) => ({
    ...at(-450 + s * 1.4, 0),
    accuracyM: 5,
    stampMs: Date.now() + s * 1000,
  }));
const namesOf = (visits) => visits.map(({ nameEn }) => nameEn).reverse();

async function relaunch({ userFile, isPocketOn }) {
  const device = Object.assign(fakeDevice({ userFile }), { isPocketOn });
  const app = await startApp(device);
  await wait(0);
  return { device, app, status: app.walk.status.getState() };
}

test('records visits in a pocket with no timer, and buzzes at each boundary', async () => {
  const { app, device, visits } = await inPocket();
  await deliver(app, deliveriesOf(eastward(), 1));
  expect(namesOf(await visits())).toEqual(['Westfield', 'Ballylar', 'Eastfield']);
  expect([device.pocket.buzz.mock.calls.length, device.tick.mock.calls.length]).toEqual([2, 0]);
  expect(jest.getTimerCount()).toBe(0);
});

test('stores no position', async () => {
  const { app, device } = await inPocket();
  await deliver(app, deliveriesOf(eastward(), 1));
  const db = await device.userFile.open();
  const tables = await db.getAllAsync("SELECT name FROM sqlite_master WHERE type = 'table'", []);
  const rows = await Promise.all(
    tables.map(({ name }) => db.getAllAsync(`SELECT * FROM ${name}`, [])),
  );
  expect(JSON.stringify(rows)).toContain('Ballylar');
  expect(JSON.stringify(rows)).not.toMatch(/53\.03|-7\.[23]/);
});

test('dates visits by the phone when the fixes are stamped 1,024 weeks behind', async () => {
  const { app, visits } = await inPocket();
  const startMs = Date.now();
  const deliveries = deliveriesOf(eastward(), 1).map(({ atMs, batch }) => ({
    atMs,
    batch: batch.map((each) => ({ ...each, stampMs: each.stampMs - 1024 * 168 * HOUR_MS })),
  }));
  await deliver(app, deliveries);
  expect(Math.abs(Date.parse((await visits()).at(-1).firstSeenAt) - startMs)).toBeLessThan(1000);
});

test('shows where the walker has got to as soon as the phone comes out', async () => {
  const { app, device, current, banners } = await inPocket();
  await deliver(app, deliveriesOf(eastward(), 1));
  device.setForeground(true);
  expect([current(), banners()]).toEqual(['Eastfield', []]);
});

test('goes on recording real visits while a location is set', async () => {
  const { app, current, visits } = await inPocket();
  app.chooseLocation({ ...at(0, 9000), label: 'Away' });
  await deliver(app, deliveriesOf(eastward(), 1));
  expect([current(), namesOf(await visits())]).toEqual([
    expect.stringMatching(/^Muckanagh/),
    ['Westfield', 'Ballylar', 'Eastfield'],
  ]);
});

test('starting one leaves a set location and turns recording on; turning that off ends it', async () => {
  const { app, device, state } = await runningApp();
  await app.settings.change({ recordVisits: false });
  app.chooseLocation({ ...at(0, 0), label: 'Here' });
  await app.walk.start();
  expect([state().simulatedLocation, app.settings.store.getState().recordVisits]).toEqual([
    null,
    true,
  ]);
  expect(device.isPocketOn).toBe(true);
  await app.settings.change({ recordVisits: false });
  await wait(0);
  expect([device.isPocketOn, app.walk.status.getState()]).toEqual([false, 'off']);
});

test('records nothing unless started, or once stopped', async () => {
  const { app, device, visits } = await runningApp();
  device.setForeground(false);
  await deliver(app, deliveriesOf(eastward(), 1));
  await Promise.all([app.walk.start(), app.walk.stop()]);
  await deliver(app, deliveriesOf(eastward(), 1));
  expect([await visits(), device.isPocketOn]).toEqual([[], false]);
  expect((await relaunch(device)).status).toBe('off');
});

test.each(['denied', 'approximate', 'off'])('does not start with location %s', async (access) => {
  const { device, status } = await inPocket({ access });
  expect([status(), device.isPocketOn]).toEqual(['needsPrecise', false]);
});

test('says so when the phone refuses, and is not then taken for one cut short', async () => {
  const { app, device } = await runningApp();
  device.pocket.start.mockRejectedValue(new Error('Not allowed'));
  await app.walk.start();
  expect([app.walk.status.getState(), (await relaunch(device)).status]).toEqual(['failed', 'off']);
});

test('stops itself after 12 hours, and says so at the next launch', async () => {
  const { app, device, status } = await inPocket();
  const startMs = Date.now();
  await deliver(app, [{ atMs: startMs + 12 * HOUR_MS - 1, batch: [] }]);
  expect(status()).toBe('on');
  await deliver(app, [{ atMs: startMs + 12 * HOUR_MS, batch: [] }]);
  expect([status(), device.isPocketOn]).toEqual(['timeUp', false]);
  expect((await relaunch(device)).status).toBe('timeUp');
});

test('stops after 12 hours in view even if no batch comes', async () => {
  const { app, device } = await runningApp();
  await app.walk.start();
  jest.setSystemTime(Date.now() + 12 * HOUR_MS);
  await wait(5000);
  expect([app.walk.status.getState(), device.isPocketOn]).toEqual(['timeUp', false]);
});

test('after a kill the GPS is stopped, and each launch says so until that is dismissed', async () => {
  const killed = await inPocket();
  await deliver(killed.app, deliveriesOf(eastward(300), 1));
  const woken = await relaunch(killed.device);
  expect([woken.status, woken.device.isPocketOn]).toEqual(['cutShort', false]);

  const opened = await relaunch(woken.device);
  expect(opened.status).toBe('cutShort');
  expect(namesOf(await opened.app.visitLog.latest(10))).toEqual(['Westfield', 'Ballylar']);
  await opened.app.walk.stop();
  expect((await relaunch(opened.device)).status).toBe('off');
});

test('a GPS left running is stopped even when no walk was saved', async () => {
  const { device } = await relaunch({ userFile: fakeDevice().userFile, isPocketOn: true });
  expect(device.isPocketOn).toBe(false);
});
