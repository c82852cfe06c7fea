import { screen } from '@testing-library/react-native';

import { openTab, renderApp } from '../support/renderApp';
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
