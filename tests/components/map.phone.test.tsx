import { methods } from '@maplibre/maplibre-react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { courseBetween } from '@/utils/geometry/nearest';

import { at } from '../support/district';
import { openTab, pass, press, renderApp } from '../support/renderApp';
import { withFakeClock } from '../support/runningApp';

withFakeClock();
beforeEach(() => methods.flyTo.mockClear());
afterEach(() => jest.restoreAllMocks());

const PARIS = { lat: 48.85, lon: 2.35 };
const pointOf = ([lon, lat]) => ({ lat, lon });
const featuresOf = (overlay) => JSON.parse(screen.getByTestId(overlay).props.data).features;
const startOf = () => screen.getByTestId('Camera').props.initialViewState;
const lastFlight = () => methods.flyTo.mock.lastCall?.[0];
const offM = ({ center }, point) => courseBetween(pointOf(center), point).distanceM;

async function send(event, nativeEvent) {
  await act(async () => screen.getByTestId('Map').props[event]({ nativeEvent }));
  await pass();
}

async function openMap(point, options) {
  const app = await renderApp(options);
  if (point) await app.fix(point);
  await openTab('Map');
  await send('onDidFinishLoadingStyle');
  return app;
}

async function dragTo({ lat, lon }, zoom) {
  for (const event of ['onRegionIsChanging', 'onRegionDidChange'])
    await send(event, { center: [lon, lat], zoom, userInteraction: true });
}

const tap = ({ lat, lon }) => send('onPress', { lngLat: [lon, lat] });

test('loads on first opening, marks and names the walker’s townland, and opens a sheet on a tap', async () => {
  const { device, fix } = await renderApp();
  await fix(at(0, 0));
  expect(device.openMapFiles).not.toHaveBeenCalled();
  await openTab('Map');
  expect(pointOf(featuresOf('walker')[0].geometry.coordinates)).toEqual(at(0, 0));
  expect(screen.getByTestId('walker-status')).toHaveTextContent(/You are in Ballylar/);
  const opacity = () => screen.getByTestId('current-fill').props.paint['fill-opacity'];
  const before = opacity();
  await pass(1400);
  expect(opacity()).not.toBe(before);

  await tap(at(0, 9000));
  expect(screen.getByTestId('area-sheet')).toHaveTextContent(
    /Townland • Boundary estimated.*Muckanagh/,
  );
});

test('a change of location closes the old place’s sheet and goes to the new', async () => {
  const simulatedLocation = { ...at(0, 9000), label: 'Away' };
  const { fix } = await openMap(null, { settings: { simulatedLocation } });
  await dragTo(at(0, 9000), 13);
  await tap(at(0, 9000));
  expect(screen.getByTestId('area-sheet')).toBeOnTheScreen();
  await openTab('Compass');
  await press('Location menu');
  await press('Use my location');
  await fix(at(0, 0));
  await openTab('Map');
  expect(screen.queryByTestId('area-sheet')).toBeNull();
  expect(offM(lastFlight(), at(0, 0))).toBeLessThan(1);
});

test('announces a tapped area by its name in the interface language', async () => {
  const { device, fix } = await renderApp({ settings: { uiLanguage: 'ga' } });
  await fix(at(0, 0));
  await openTab('Léarscáil');
  await tap(at(-500, 0));
  await pass(1100);
  expect(device.announce).toHaveBeenLastCalledWith('An Mhóin Mhór, Baile fearainn');
});

test('with missing tiles says so, leaves the compass working and can try again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { device, fix } = await renderApp();
  device.openMapFiles.mockRejectedValueOnce(new Error('missing'));
  await openTab('Map');
  expect(screen.getByText(/The map could not be drawn/)).toBeOnTheScreen();
  await press('Try again');
  expect(screen.getByTestId('Map')).toBeOnTheScreen();
  await openTab('Compass');
  await fix(at(0, 0));
  expect(screen.getByTestId('current-card')).toHaveTextContent(/Ballylar/);
});

test('gives the phones’ library no font list that it would take for an expression', async () => {
  await openMap(at(0, 0));
  expect(screen.getByTestId('walker-name').props.layout['text-font'][0]).toBe('literal');
});

describe('the walker', () => {
  test('has a circle as wide as the fix’s accuracy, and is called approximate', async () => {
    const { fix } = await openMap();
    await fix(at(0, 0), 400);
    await pass();
    for (const corner of featuresOf('walker')[1].geometry.coordinates[0])
      expect(courseBetween(at(0, 0), pointOf(corner)).distanceM).toBeCloseTo(400, 0);
    expect(screen.getByTestId('walker-status')).toHaveTextContent(/Approximate/);
  });

  test('has an arrowhead that points where the phone does, and ignores a tremor', async () => {
    const { turn, device } = await openMap(at(0, 0));
    const pointing = () =>
      courseBetween(at(0, 0), pointOf(featuresOf('heading')[0].geometry.coordinates[0][0]))
        .bearingDeg;
    await turn(120);
    expect(pointing()).toBeCloseTo(120, 0);
    await turn(122);
    expect(pointing()).toBeCloseTo(120, 0);
    await openTab('Settings');
    expect(device.headingSensor.watches.size).toBe(0);
  });

  test('is the last known after two minutes with no fix, and Locate still goes there', async () => {
    await openMap(at(0, 0));
    await dragTo(at(0, 9000), 13);
    await pass(185_000);
    expect(screen.getByTestId('walker-status')).toHaveTextContent(
      /Ballylar.*Last known, 3 min ago/,
    );
    await press('Centre on my location');
    expect(offM(lastFlight(), at(0, 0))).toBeLessThan(1);
    expect(screen.queryByText(/Location off/)).toBeNull();
  });

  test('is called simulated at a set location', async () => {
    await openMap(null, { settings: { simulatedLocation: { ...at(0, 0), label: 'Here' } } });
    expect(screen.getByTestId('walker-status')).toHaveTextContent(/Ballylar.*Simulated location/);
  });

  test.each([
    ['denied', /Location off/],
    ['precise', /Locating/],
  ])('with no position and %s access, Locate says why for a few seconds', async (access, why) => {
    await openMap(null, { access });
    expect(featuresOf('walker')).toEqual([]);
    expect(screen.queryByText(why)).toBeNull();
    await press('Centre on my location');
    expect(screen.getByText(why)).toBeOnTheScreen();
    await pass(7000);
    expect(screen.queryByText(why)).toBeNull();
  });
});

describe('the camera', () => {
  test('opens on the land when the walker is abroad', async () => {
    await openMap(PARIS);
    expect(offM(startOf(), at(0, 10_000))).toBeLessThan(2000);
    expect(screen.getByTestId('walker-status')).toHaveTextContent(/Outside coverage/);
  });

  test('goes to a first fix and follows it, but not its drift, nor after a drag', async () => {
    const { fix } = await openMap();
    async function walkTo(point) {
      await pass(30_000);
      await fix(point);
      await pass();
    }
    await walkTo(at(0, 0));
    await walkTo(at(15, 10));
    expect(offM(lastFlight(), at(0, 0))).toBeLessThan(1);
    await walkTo(at(500, 0));
    expect(offM(lastFlight(), at(500, 0))).toBeLessThan(1);
    await dragTo(at(0, 9000), 13);
    await walkTo(at(0, 0));
    expect(offM(lastFlight(), at(500, 0))).toBeLessThan(1);
  });

  test('comes back to the shore from the open sea', async () => {
    await openMap(at(0, 0));
    await dragTo(at(40_000, 3000), 13);
    expect(offM(lastFlight(), at(5000, 3000))).toBeLessThan(20);
  });

  test('Locate closes the sheet and keeps a closer zoom', async () => {
    await openMap(at(0, 0));
    await dragTo(at(500, 0), 15);
    await tap(at(500, 0));
    await press('Centre on my location');
    expect(screen.queryByTestId('area-sheet')).toBeNull();
    expect(lastFlight().zoom).toBe(15);
  });
});

describe('Back', () => {
  async function choose(element) {
    fireEvent.press(element);
    await pass();
    await pass();
  }

  test('from a parish on the map, where the townland is marked, returns along the trail', async () => {
    await (await renderApp()).fix(at(0, 0));
    await choose(screen.getByTestId('current-card'));
    await choose(screen.getByText('Westfield'));
    await choose(screen.getAllByTestId('breadcrumb')[0]);
    expect(screen.getByTestId('area-sheet')).toHaveTextContent(/Kiltest/);
    expect(featuresOf('marked')[1].properties.en).toBe('Westfield');
    for (const name of [/Westfield/, /Ballylar/]) {
      await press('Back');
      expect(screen.getByTestId('area')).toHaveTextContent(name);
    }
  });

  test('from a result returns to the same search, with no word of a walker abroad', async () => {
    await openMap(PARIS);
    await press('Search');
    fireEvent.changeText(screen.getByDisplayValue(''), 'glebe, derry');
    await pass(500);
    await choose(screen.getByTestId('match'));
    expect(screen.getByTestId('area-sheet')).toHaveTextContent(/Glebe/);
    expect(offM(startOf(), at(0, 20_000))).toBeLessThan(5);
    expect(screen.queryByText('Outside coverage')).toBeNull();
    await press('Back');
    expect(screen.getByDisplayValue('glebe, derry')).toBeOnTheScreen();
    expect(screen.getByTestId('match')).toBeOnTheScreen();
  });

  test('a long trail holds at most two maps, and one button ends it', async () => {
    await (await renderApp()).fix(at(0, 0));
    await choose(screen.getByTestId('current-card'));
    for (let i = 0; i < 4; i++) {
      await press('Show on the map');
      await pass();
      expect(screen.getAllByTestId('Map', { includeHiddenElements: true }).length).toBeLessThan(3);
      await press('Details');
      await pass();
    }
    await press('Return to the main screen');
    expect(screen.getByTestId('current-card')).toBeOnTheScreen();
  });

  test('two presses that arrive together open one screen', async () => {
    await (await renderApp()).fix(at(0, 0));
    const card = screen.getByTestId('current-card');
    fireEvent.press(card);
    await choose(card);
    await press('Back');
    expect(screen.queryByTestId('area')).toBeNull();
  });
});
