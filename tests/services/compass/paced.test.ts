import { at } from '../../support/district';
import { wait } from '../../support/fakeDevice';
import { runningApp, withFakeClock } from '../../support/runningApp';

withFakeClock();

test('words follow a turn five times a second, and agree with the dial once it rests', async () => {
  const { app, device } = await runningApp();
  await device.fix(at(0, 0));
  device.turn(0);
  await wait(1000);
  const [dial, words] = [jest.fn(), jest.fn()];
  app.compass.store.subscribe(dial);
  app.compass.words.subscribe(words);
  for (let headingDeg = 5; headingDeg <= 100; headingDeg += 5) {
    device.turn(headingDeg);
    await wait(50);
  }
  expect(dial.mock.calls.length).toBeGreaterThan(25);
  expect(words).toHaveBeenCalledTimes(5);
  await wait(2000);
  expect(app.compass.words.getState()).toEqual(app.compass.store.getState());
  expect(app.compass.words.getState().facing.townland.nameEn).toBe('Eastfield');
});
