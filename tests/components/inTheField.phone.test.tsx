import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { logError } from '@/services/diagnostics/errorLog';

import { at } from '../support/district';
import { openTab, pass, press, renderApp } from '../support/renderApp';
import { withFakeClock } from '../support/runningApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
withFakeClock();

test('after 45 s with no fix there is advice, and a way on', async () => {
  await renderApp();
  expect(screen.queryByText(/open sky/)).toBeNull();
  await pass(45_000);
  expect(screen.getByText(/open sky/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Set location…' })).toBeVisible();
});

test('an approximate fix gives no distance, and the screen says why', async () => {
  const { fix, turn } = await renderApp();
  await fix(at(0, 0));
  await turn(90);
  await fix(at(1100, 0), 1500);
  expect(screen.getByTestId('current-card')).toHaveTextContent(/Ballylar/);
  expect(screen.getByTestId('facing-card')).not.toHaveTextContent(/\d\sk?m/);
  expect(screen.getByText(/No distances while/)).toBeVisible();
});

test('the screen stays on only while the Compass shows and the setting is on', async () => {
  const { device } = await renderApp();
  const awake = [device.isAwake];
  await openTab('Settings');
  awake.push(device.isAwake);
  fireEvent(screen.getByLabelText('Keep the screen on'), 'valueChange', false);
  await openTab('Compass');
  expect([...awake, device.isAwake]).toEqual([true, false, false]);
});

test('the screen may lock at a set location', async () => {
  const simulatedLocation = { ...at(0, 0), label: 'Here' };
  expect((await renderApp({ settings: { simulatedLocation } })).device.isAwake).toBe(false);
});

test('a walk that was cut short is announced, and can be recorded again and stopped', async () => {
  const { device } = await renderApp({ settings: { walk: 'on' } });
  expect(screen.getByText(/Your walk was cut short/)).toBeVisible();
  await press('Close');
  await press('Location menu');
  await press(/Record a walk/);
  expect(screen.getByText('Recording a walk')).toBeVisible();
  expect(device.isPocketOn).toBe(true);
  await press('Stop');
  expect([screen.queryByText('Recording a walk'), device.isPocketOn]).toEqual([null, false]);
});

test('Diagnostics copies the sensors’ state and each error’s causes, and no place', async () => {
  const { fix } = await renderApp();
  await fix(at(0, 0), 8);
  const cause = new Error(
    'Code 11 at 53.03400,-7.30000 (S 46950 98410) in Ballylar, An Baile Láir, r1234567',
  );
  await act(async () =>
    [1, 2].forEach(() => logError('Saving', new Error('It failed', { cause }))),
  );
  await openTab('Settings');
  await press('Diagnostics');
  await press('Copy');
  const [report] = setStringAsync.mock.lastCall;
  expect(report).toMatch(
    /Location access: precise\nFix: good, ±8 m, \d+ s ago\nHeading: no reading/,
  );
  expect(report).toContain('2 times\n  It failed\n  caused by: Code 11 at …,… (S …) in …, …, r…');
  expect(screen.getByText(/^Copied/)).toBeVisible();
});
