import { screen, within } from '@testing-library/react-native';

import { readManifest } from '@/services/dataBuild/write/output';

import { at, LONGEST } from '../support/district';
import { FOLDERS } from '../support/folders';
import { openTab, pass, press, renderApp } from '../support/renderApp';
import { withFakeClock } from '../support/runningApp';

withFakeClock();

const HIDDEN = { includeHiddenElements: true };

async function facingNorth(options) {
  const app = await renderApp(options);
  await app.fix(at(0, 0));
  await app.turn(0);
  return app;
}

test('the View takes the dial’s place, names the hill and marks its summit', async () => {
  await facingNorth();
  await press('View');
  await pass();
  expect(within(screen.getByTestId('hillside-card')).getByText(LONGEST.nameEn)).toBeTruthy();
  expect(screen.getAllByText(/Slieveard 500/, HIDDEN)).not.toHaveLength(0);
  expect(screen.queryByTestId('dial', HIDDEN)).toBeNull();
});

test('with no terrain there is no control, and the dial shows whatever was remembered', async () => {
  const manifest = { ...readManifest(FOLDERS.district), hasTerrain: false };
  await facingNorth({ manifest, settings: { showsView: true } });
  expect(screen.queryByRole('button', { name: /^(View|Dial)$/ })).toBeNull();
  expect(screen.getByTestId('dial', HIDDEN)).toBeTruthy();
  expect(within(screen.getByTestId('facing-card')).getByText('Northfield')).toBeTruthy();
});

test('abroad it draws no sea, and says what it needs', async () => {
  const { fix } = await renderApp({ settings: { showsView: true } });
  await fix({ lat: 40.7, lon: -74 });
  await pass();
  expect(screen.getByText('The view needs a location in Ireland.')).toBeTruthy();
});

test('it is not redrawn while another tab shows, and catches up on return', async () => {
  const { fix } = await facingNorth({ settings: { showsView: true } });
  const distance = () =>
    within(screen.getByTestId('hillside-card', HIDDEN)).getByText(/km$/, HIDDEN).props.children;
  const before = distance();
  await openTab('Settings');
  await fix(at(-200, 550));
  await pass();
  expect(distance()).toBe(before);
  await openTab('Compass');
  await pass();
  expect(parseFloat(distance())).toBeLessThan(parseFloat(before));
});
