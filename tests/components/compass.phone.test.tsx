import { fireEvent, screen } from '@testing-library/react-native';

import * as plateModule from '@/components/common/Plate';

import { at } from '../support/district';
import { FOLDERS } from '../support/folders';
import { pass, press, renderApp } from '../support/renderApp';
import { withFakeClock } from '../support/runningApp';

withFakeClock();
const card = () => screen.getByTestId('current-card');
const facing = () => screen.queryByTestId('facing-card');

test('locates, lists the neighbours until there is a heading, and then faces one', async () => {
  const { fix, turn } = await renderApp();
  expect(screen.getByText('Locating…')).toBeVisible();
  await fix(at(0, 0));
  expect(card()).toHaveTextContent('You are inCo. LaoisAn Baile LáirBallylar', { exact: false });
  expect([facing(), screen.getAllByTestId('sighting').length]).toEqual([null, 4]);
  await turn(90);
  expect(facing()).toHaveTextContent('Facing200 m—Eastfield');
  expect(screen.getByTestId('heading')).toHaveTextContent('90° E');
  expect(screen.getByTestId('grid-reference')).toHaveTextContent(/^S 4\d{4} 9\d{4}$/);
  expect(card()).toHaveTextContent(/GPS ±5 m/);
});

test.each([
  ['Near the boundary with Eastfield', [at(180, 0), 10]],
  ['Approximate', [at(0, 0), 101]],
  ['Boundary estimated', [at(3990, 9000), 10]],
  ['Last known, 3 h ago', [at(0, 0), 5, 3.2 * 3_600_000]],
])('the card says “%s”', async (doubt, args) => {
  await (await renderApp()).fix(...args);
  expect(card()).toHaveTextContent(new RegExp(doubt));
});

test('an approximate-only permission says how to change it', async () => {
  const { device, fix } = await renderApp({ access: 'approximate' });
  await fix(at(0, 0), 50);
  expect(card()).toHaveTextContent(/Approximate/);
  expect(screen.getByText(/Turn on precise location/)).toBeVisible();
  await press('Open Settings');
  expect(device.positionSensor.openSettings).toHaveBeenCalledWith('approximate');
});

test('Facing marks a gap, and says when there is no boundary', async () => {
  const { fix, turn } = await renderApp();
  await fix(at(600, 0));
  await turn(90);
  expect(facing()).toHaveTextContent(/Overwater.*Across water or unmapped ground/);
  await fix(at(0, 9000));
  expect(facing()).toHaveTextContent(/No boundary within 3 km/);
});

test('a poor heading is stated, with help one tap away', async () => {
  await (await renderApp()).turn(90, { isPoor: true });
  expect(screen.getByText('The heading is unreliable')).toBeVisible();
  await press('Compass help');
  expect(screen.getByText('Point the phone')).toBeOnTheScreen();
});

test('a set location on a lake shows both banners and the nearest townland', async () => {
  await renderApp({ settings: { simulatedLocation: { ...at(770, 0), label: 'Lake' } } });
  expect(screen.getByText('Simulated location')).toBeVisible();
  expect(screen.getByText('Outside coverage')).toBeVisible();
  expect(screen.getByTestId('sighting')).toHaveTextContent(/Overwater30 m90° E/);
  await press('Set location…');
  expect(screen.getByText('Portlaoise')).toBeOnTheScreen();
});

test('a screen reader turns the dial at a set location', async () => {
  await renderApp({ settings: { simulatedLocation: { ...at(0, 0), label: 'Here' } } });
  expect(facing()).toBeNull();
  for (let i = 0; i < 6; i++) {
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
  }
  expect(facing()).toHaveTextContent(/Westfield/);
});

test('a screen reader hears each townland once, and nothing of turning or a brief crossing', async () => {
  const { device, fix, turn } = await renderApp();
  await fix(at(0, 0));
  await turn(90);
  await turn(200);
  await fix(at(250, 0));
  await fix(at(100, 0));
  await pass(3000);
  await fix(at(-400, 0));
  await pass(3000);
  expect(device.announce.mock.calls.flat()).toEqual([
    'Now in Ballylar (An Baile Láir)',
    'Now in Westfield (An Mhóin Mhór)',
  ]);
});

test('turning renders a card only when its text changes', async () => {
  const plate = jest.spyOn(plateModule, 'Plate');
  const { fix, turn } = await renderApp();
  await fix(at(0, 0));
  await turn(85);
  plate.mockClear();
  await turn(95);
  expect(plate).not.toHaveBeenCalled();
  await turn(270);
  expect(new Set(plate.mock.calls.map(([{ testID }]) => testID))).toEqual(new Set(['facing-card']));
});

test('the sample is always marked', async () => {
  await renderApp({ folder: FOLDERS.sample });
  expect(screen.getByText('Sample data')).toBeVisible();
  expect(card()).toHaveTextContent(/Hy-Brasil|Tirnanog/);
});

test('data that cannot be opened blocks the app with “Reinstall the app”', async () => {
  const { device } = await renderApp({ openBundled: () => Promise.reject(new Error('damaged')) });
  expect(screen.getByText('Reinstall the app')).toBeVisible();
  expect([screen.queryByText('Compass'), device.positionSensor.watches.size]).toEqual([null, 0]);
  await press(/Try again/);
  expect(device.relaunch).toHaveBeenCalledTimes(1);
});
