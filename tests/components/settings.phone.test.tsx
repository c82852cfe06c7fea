import { screen } from '@testing-library/react-native';

import { openTab, press, renderApp } from '../support/renderApp';
import { withFakeClock } from '../support/runningApp';

withFakeClock();

test('Settings names each source in Irish, and leaves its notice as given', async () => {
  await renderApp({ settings: { uiLanguage: 'ga' } });
  await openTab('Socruithe');
  for (const text of [
    'Airde na talún: Copernicus',
    /^Produced using Copernicus WorldDEM-90 .* do not incur any liability/,
    /^© OpenMapTiles © OpenStreetMap contributors\sCeadúnas Oscailte/,
  ]) {
    expect(screen.getByText(text)).toBeTruthy();
  }
});

test('the map credits every source in one line', async () => {
  await renderApp();
  await openTab('Map');
  expect(
    screen.getByText(/© OpenStreetMap contributors.+© OpenMapTiles.+Copernicus$/),
  ).toBeTruthy();
});

test('Settings shows the versions and credits, and replays the tour', async () => {
  const { device } = await renderApp();
  await openTab('Settings');
  for (const text of [
    '1.2.3',
    device.manifest.version,
    /^© OpenStreetMap contributors/,
    /history stays on this phone/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  await press('Replay the tour');
  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

test('the privacy policy can be read in Settings', async () => {
  await renderApp();
  await openTab('Settings');
  await press('Privacy policy');
  expect(screen.getByText(/with the phone locked only during a walk/)).toBeOnTheScreen();
});
