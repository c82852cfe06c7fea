import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pass, press, renderApp } from '../support/renderApp';
import { withFakeClock } from '../support/runningApp';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: () => null,
  clearInitialURL() {},
}));

withFakeClock();

test('a sheet that was open does not stay over a link’s screen', async () => {
  const listen = jest.spyOn(Linking, 'addEventListener');
  await renderApp();
  await press('Location menu');
  const menu = () => screen.queryByText('Use my location', { includeHiddenElements: true });
  expect(menu()).toBeOnTheScreen();
  const url = 'geo:0,0?q=Overwater';
  await act(async () => listen.mock.calls.forEach(([, onLink]) => onLink({ url })));
  await pass();
  expect(menu()).toBeNull();
});
