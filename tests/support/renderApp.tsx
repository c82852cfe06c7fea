import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Root } from '@/components/app/Root';
import { startApp } from '@/services/app';
import { loadSettings } from '@/services/userData/settings';
import { createUserData } from '@/services/userData/userData';

import { fakeDevice, wait } from './fakeDevice';

export const pass = (ms = 100) => act(() => wait(ms));

export async function press(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await pass();
}

export async function openTab(name) {
  fireEvent.press(screen.getByLabelText(name));
  await pass();
}

/** The whole app as a phone renders it, on a fake device. */
export async function renderApp({ settings, wrapper, ...options } = {}) {
  const device = fakeDevice(options);
  await (
    await loadSettings(createUserData(device.userFile))
  ).change({ tourSeen: true, ...settings });
  render(<Root starting={startApp(device)} />, { wrapper });
  await pass();
  await pass();
  // Nothing is laid out in Jest, and the dial waits to know its room.
  for (const view of screen.UNSAFE_root.findAll(
    ({ type, props }) => type === 'RCTScrollView' && props.onLayout,
  )) {
    fireEvent(view, 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });
  }
  await pass();
  return {
    device,
    fix: (...args) => act(() => device.fix(...args)),
    async turn(...args) {
      await act(async () => device.turn(...args));
      await pass(1500);
    },
  };
}

/** The Detail of the townland at a point, reached from the Compass. */
export async function openDetail(point, options) {
  const app = await renderApp(options);
  await app.fix(point);
  fireEvent.press(screen.getByTestId('current-card'));
  await pass();
  await pass();
  return app;
}
