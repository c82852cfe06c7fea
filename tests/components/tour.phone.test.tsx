import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { TYPE } from '@/components/theme/tokens';

import { at } from '../support/district';
import { openTab, press, renderApp } from '../support/renderApp';
import { withFakeClock } from '../support/runningApp';

withFakeClock();

test.each([[['Skip']], [['Next', 'Next', 'Continue']]])(
  'asks for location only after %j',
  async (presses) => {
    const { device } = await renderApp({ settings: { tourSeen: false }, access: 'unasked' });
    for (const name of presses) {
      expect(device.positionSensor.requestAccess).not.toHaveBeenCalled();
      await press(name);
    }
    expect(device.positionSensor.requestAccess).toHaveBeenCalledTimes(1);
    expect(screen.getByLabelText('Location menu')).toBeVisible();
  },
);

test('the tour goes back, and changes language without losing its place', async () => {
  await renderApp({ settings: { tourSeen: false } });
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  for (const button of ['Next', 'Next', 'Back', 'Gaeilge']) await press(button);
  expect(screen.getByText('2 as 3')).toBeOnTheScreen();
  await press('English');
  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

test('a replay ends in Settings, and asks for nothing', async () => {
  const { device } = await renderApp({ access: 'denied' });
  await openTab('Settings');
  for (const button of ['Replay the tour', 'Next', 'Next', 'Continue']) await press(button);
  expect(screen.queryByText('3 of 3')).toBeNull();
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  expect(device.positionSensor.requestAccess).not.toHaveBeenCalled();
});

test('every line of Overpass is tall enough for a capital’s fada', async () => {
  const { fix, turn } = await renderApp({ settings: { tourSeen: false } });
  const styles = () =>
    screen.UNSAFE_root.findAll(({ type }) => type === 'Text').map(({ props }) =>
      StyleSheet.flatten(props.style),
    );
  const seen = [...Object.values(TYPE), ...styles()];
  await press('Skip');
  await fix(at(0, 0));
  await turn(90);
  seen.push(...styles());
  expect(seen.filter(({ fontSize, lineHeight }) => lineHeight < 1.35 * fontSize)).toEqual([]);
});
