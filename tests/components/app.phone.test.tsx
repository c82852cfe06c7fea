import { screen } from '@testing-library/react-native';

import * as readoutModule from '@/components/compass/Readout';

import { at } from '../support/district';
import { pass, press, renderApp } from '../support/renderApp';
import { withFakeClock } from '../support/runningApp';

withFakeClock();
afterEach(() => jest.restoreAllMocks());

test('an unexpected error shows a screen whose retry brings the compass back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(readoutModule, 'GridReference').mockImplementation(() => {
    throw new Error('Unexpected');
  });
  const { fix } = await renderApp();
  expect(screen.getByText('Something went wrong')).toBeVisible();
  broken.mockRestore();
  await press(/Try again/);
  await pass();
  await fix(at(0, 0));
  expect(screen.getByTestId('current-card')).toHaveTextContent(/Ballylar/);
});
