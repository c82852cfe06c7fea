import { at } from '../../support/district';
import { wait } from '../../support/fakeDevice';
import { runningApp, withFakeClock } from '../../support/runningApp';

withFakeClock();

async function walker() {
  const { app, device } = await runningApp();
  await device.fix(at(0, 0));
  const turn = (degrees) => {
    device.turn(degrees);
    return wait(3000);
  };
  return { app, compass: app.compass, state: app.compass.store.getState, turn };
}

test('lining up corrects each later heading, and Facing with it, until it is undone', async () => {
  const { compass, state, turn } = await walker();
  await turn(40);
  expect(state().facing.townland.nameEn).toBe('Northfield');
  compass.lineUpBy(4);
  compass.lineUpBy(6);
  expect(state()).toMatchObject({ headingDeg: 50, facing: { townland: { nameEn: 'Eastfield' } } });
  await turn(355);
  expect(state().headingDeg).toBe(5);
  compass.followSensor();
  expect(state()).toMatchObject({ headingDeg: 355, correctionDeg: 0 });
});

test('at a set location a drag looks around, and the sensor no longer turns the View', async () => {
  const { app, compass, state, turn } = await walker();
  app.chooseLocation({ ...at(0, 0), label: 'Home' });
  await turn(40);
  compass.lineUpBy(100);
  await turn(10);
  expect(state()).toMatchObject({ headingDeg: 140, correctionDeg: 0 });
});

test('with no heading sensor a drag looks around', async () => {
  const { compass, state } = await walker();
  compass.lineUpBy(-30);
  expect(state().headingDeg).toBe(330);
});
