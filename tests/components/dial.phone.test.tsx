import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as outlines from '@/utils/dial/dialOutlines';

import { at } from '../support/district';
import { openTab, pass, press, renderApp } from '../support/renderApp';
import { withFakeClock } from '../support/runningApp';

withFakeClock();
afterEach(() => jest.restoreAllMocks());
const HIDDEN = { includeHiddenElements: true };
const drawn = (id) => screen.queryByTestId(id, HIDDEN);
const facing = () => screen.getByTestId('facing-card');
const scale = () => screen.getByLabelText(/^Scale/).props.accessibilityLabel;

async function facingFrom(point, headingDeg, options) {
  const app = await renderApp(options);
  await app.fix(point);
  await app.turn(headingDeg);
  return app;
}

test('Beyond lists what follows the faced townland, marks it on the line and opens its Detail', async () => {
  await facingFrom(at(-50, 0), 0);
  expect(facing()).toHaveTextContent(/Northfield/);
  expect(screen.getByTestId('beyond')).toHaveTextContent(
    'BeyondAn GhléibGlebe350 mBaile na gClochNorthfield450 m',
  );
  expect(screen.getAllByTestId('dial-crossing', HIDDEN).length).toBeGreaterThan(0);
  await press(/Glebe/);
  expect(screen.getByTestId('area')).toHaveTextContent(/Glebe/);
});

test('an approximate fix gives no distance beyond, and no grid reference', async () => {
  const { fix, turn } = await renderApp();
  await fix(at(-50, 0), 150);
  await turn(0);
  expect(screen.getByTestId('beyond')).toHaveTextContent(
    'BeyondAn GhléibGlebeBaile na gClochNorthfield',
  );
  expect(screen.queryByTestId('grid-reference')).toBeNull();
});

test.each([
  [at(0, 9000), 0, /Still Muckanagh/],
  [at(0, 500), 0, /Water or unmapped ground is 100 m away/],
  [at(665, 100), 45, /The water’s edge is 50 m away/],
])('with no boundary ahead, the card adds what is true: %#', async (point, headingDeg, truth) => {
  await facingFrom(point, headingDeg);
  expect(facing()).toHaveTextContent(/No boundary within 3 km/);
  expect(facing()).toHaveTextContent(truth);
});

test.each([
  [at(750, 0), /You are on water/],
  [at(0, 2000), /This ground is in no townland/],
  [{ lat: 48.85, lon: 2.35 }, /You are away from Ireland/],
])('“Outside coverage” says why: %#', async (point, why) => {
  await (await renderApp()).fix(point);
  await pass();
  expect(screen.getByText(why)).toHaveTextContent(/^Outside coverage/);
});

test('the dial draws back for a far townland only when the turn is over', async () => {
  const { device } = await facingFrom(at(-250, 0), 270);
  const draw = jest.spyOn(outlines, 'outlinesOn');
  for (let headingDeg = 270; headingDeg < 630; headingDeg += 10) {
    await act(async () => device.turn(headingDeg % 360));
    await pass(66);
  }
  expect(draw).not.toHaveBeenCalled();

  await act(async () => device.turn(90));
  await pass(1500);
  await pass(500);
  expect(facing()).toHaveTextContent(/450 m.*Eastfield/);
  expect([draw.mock.calls.length, !!drawn('dial-ray-tip'), !!drawn('dial-faced')]).toEqual([
    1,
    true,
    true,
  ]);
});

test('a chosen scale holds, with the faced townland still named, until Auto', async () => {
  await facingFrom(at(0, 0), 270);
  const usual = scale();
  for (let i = 0; i < 3; i++) await press('Zoom in');
  await pass(3000);
  expect(scale()).toMatch(/^Scale: (20|50)\sm/);
  expect([drawn('dial-ray-tip'), !!drawn('dial-tag')]).toEqual([null, true]);
  await press(/Let the dial choose/);
  expect(scale()).toBe(usual);
});

test('a tap names a shape, and leads to its Detail', async () => {
  await facingFrom(at(0, 0), 90);
  const tap = { x: 158, y: 275 };
  await act(async () =>
    fireGestureHandler(getByGestureTestId('dial-tap'), [
      { state: State.ACTIVE, ...tap },
      { state: State.END, ...tap },
    ]),
  );
  expect(screen.getByTestId('picked')).toHaveTextContent('An Mhóin MhórWestfield');
  fireEvent.press(screen.getByTestId('picked'));
  await pass();
  expect(screen.getByTestId('area')).toHaveTextContent(/Westfield/);
});

test('one tap gives a dial that was turned by hand back to the sensor', async () => {
  const { turn } = await renderApp({
    settings: { simulatedLocation: { ...at(0, 0), label: 'Here' } },
  });
  await turn(90);
  await press('Turn right');
  await turn(270);
  expect(facing()).toHaveTextContent(/Eastfield/);
  await press('Follow phone');
  await turn(270);
  expect(facing()).toHaveTextContent(/Westfield/);
  expect(screen.queryByText('Follow phone')).toBeNull();
});

test('nothing is drawn for the Compass while another tab shows', async () => {
  const { fix } = await facingFrom(at(0, 0), 90);
  await openTab('Settings');
  const draw = jest.spyOn(outlines, 'outlinesOn');
  await fix(at(1000, 0));
  await pass(6000);
  expect(draw).not.toHaveBeenCalled();
  await openTab('Compass');
  expect(draw).toHaveBeenCalled();
});

test('names grow with the text size as far as their labels do', async () => {
  await facingFrom(at(0, 0), 270);
  for (const card of [screen.getByTestId('current-card'), facing()]) {
    const limits = within(card)
      .getAllByText(/./)
      .map(({ props }) => props.maxFontSizeMultiplier);
    expect(new Set(limits)).toEqual(new Set([1.5]));
  }
});

test('the location menu leads to Search', async () => {
  await renderApp();
  await press('Location menu');
  await press('Search for a place');
  expect(screen.getByRole('heading', { name: 'Search' })).toBeOnTheScreen();
});

test('the guide leads from Detail to the Compass, and ends with one tap', async () => {
  const { fix } = await facingFrom(at(0, 0), 90);
  fireEvent.press(screen.getByTestId('current-card'));
  await pass();
  expect(screen.queryByText('Guide me there')).toBeNull();
  await press(/Westfield/);
  await press('Guide me there');
  await pass(1000);
  expect(screen.getByTestId('guide')).toHaveTextContent(
    'Westfield270° W • 300 mA straight line, not a right of way',
  );
  expect(drawn('guide-marker')).not.toBeNull();
  await fix(at(-100, 0));
  expect(screen.getByTestId('guide')).toHaveTextContent(/200 m/);
  await press('Stop guiding');
  expect([screen.queryByTestId('guide'), drawn('guide-marker')]).toEqual([null, null]);
});

test('a stored guide waits for a fix, and says when its townland is reached', async () => {
  const { device, fix } = await renderApp({ settings: { guideTo: 'r11' } });
  expect(screen.getByTestId('guide')).toHaveTextContent(/Westfield.*Waiting for your location/);
  await fix(at(-500, 0));
  await pass(1500);
  expect(screen.getByTestId('guide')).toHaveTextContent('WestfieldYou have arrived');
  expect(device.announce).toHaveBeenCalledWith('You have arrived: Westfield');
  await press('Close');
  expect(screen.queryByTestId('guide')).toBeNull();
});
