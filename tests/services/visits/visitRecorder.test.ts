import { at } from '../../support/district';
import { wait } from '../../support/fakeDevice';
import { runningApp, withFakeClock } from '../../support/runningApp';

withFakeClock('2027-06-20T10:00:00Z');

async function stay(device, point, seconds, accuracyM = 5) {
  for (let passed = 0; passed < seconds; passed += 5) {
    await device.fix(point, accuracyM);
    await wait(5000);
  }
}

test('one fix and then 40 s of stillness makes one visit', async () => {
  const { device, visits } = await runningApp();
  await device.fix(at(0, 0));
  await wait(29_000);
  expect(await visits()).toEqual([]);
  await wait(11_000);
  expect(await visits()).toMatchObject([
    {
      townlandId: 'r10',
      nameEn: 'Ballylar',
      countyEn: 'Laois',
      source: 'gps',
      localDate: '2027-06-20',
      firstSeenAt: '2027-06-20T10:00:00.000Z',
    },
  ]);
});

test('coming back that day extends the visit, and a brief crossing makes none', async () => {
  const { device, visits } = await runningApp();
  await stay(device, at(0, 0), 40);
  await stay(device, at(400, 0), 20);
  await stay(device, at(0, 0), 45);
  device.setForeground(false);
  await wait(0);
  expect(await visits()).toMatchObject([
    { firstSeenAt: '2027-06-20T10:00:00.000Z', lastSeenAt: '2027-06-20T10:01:45.000Z' },
  ]);
});

test('a wobble over the boundary does not reset the 30 s', async () => {
  const { device, visits } = await runningApp();
  for (const eastM of [195, 205, 195, 205, 195, 205, 195]) await stay(device, at(eastM, 0), 5, 10);
  expect(await visits()).toMatchObject([{ nameEn: 'Ballylar' }]);
});

test('recording goes on away from the Compass tab', async () => {
  const { app, device, visits } = await runningApp();
  app.compass.setDialShown(false);
  await stay(device, at(0, 0), 35);
  expect(await visits()).toHaveLength(1);
});

test.each([
  ['a simulated location', ({ app }) => app.chooseLocation({ ...at(0, 0), label: 'Here' })],
  ['an approximate fix', ({ device }) => device.fix(at(0, 0), 101)],
  ['a stale fix', ({ device }) => device.fix(at(0, 0), 5, 121_000)],
  ['a lake', ({ device }) => device.fix(at(750, 0))],
  [
    'time in the background',
    ({ device }) => device.fix(at(0, 0)).then(() => device.setForeground(false)),
  ],
  [
    'recording turned off',
    ({ app, device }) =>
      device.fix(at(0, 0)).then(() => app.settings.change({ recordVisits: false })),
  ],
])('%s makes no visit', async (_, begin) => {
  const running = await runningApp();
  await begin(running);
  await wait(90_000);
  expect(await running.visits()).toEqual([]);
});

test('23:30 UTC on 20 June is 21 June in Ireland', async () => {
  jest.setSystemTime(new Date('2027-06-20T23:30:00Z'));
  const { device, visits } = await runningApp();
  await stay(device, at(0, 0), 35);
  expect(await visits()).toMatchObject([{ localDate: '2027-06-21' }]);
});

test('a stay across midnight gives a row on each day', async () => {
  jest.setSystemTime(new Date('2027-06-20T22:59:15Z'));
  const { device, visits } = await runningApp();
  await stay(device, at(0, 0), 90);
  expect(await visits()).toMatchObject([
    { localDate: '2027-06-21', firstSeenAt: '2027-06-20T23:00:00.000Z' },
    { localDate: '2027-06-20', lastSeenAt: '2027-06-20T22:59:55.000Z' },
  ]);
});

test.each(['remove', 'clear'])(
  'after %s, a visit comes back only once the walker has left and returned',
  async (how) => {
    const { app, device, visits } = await runningApp();
    await stay(device, at(0, 0), 35);
    await app.visitRecorder[how]((await visits())[0]);
    await stay(device, at(0, 0), 60);
    device.setForeground(false);
    device.setForeground(true);
    await wait(0);
    await stay(device, at(0, 0), 60);
    expect(await visits()).toEqual([]);
    await stay(device, at(400, 0), 5);
    await stay(device, at(0, 0), 35);
    expect(await visits()).toHaveLength(1);
  },
);
