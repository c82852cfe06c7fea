import { startApp } from '@/services/app';
import { bannersOf } from '@/utils/location/locationState';

import { fakeDevice, wait } from './fakeDevice';

/** The app's services on a fake device, past the tour and with the Compass in view. */
export async function runningApp(options) {
  const device = fakeDevice(options);
  const app = await startApp(device);
  await app.settings.change({ tourSeen: true });
  app.compass.setDialShown(true);
  await wait(0);
  const state = () => ({ ...app.location.store.getState(), ...app.compass.store.getState() });
  return {
    app,
    device,
    state,
    /** A fix a second, each as `fixAt(second)` gives its point and accuracy. */
    async follow(seconds, fixAt) {
      for (let second = 0; second < seconds; second++) {
        await device.fix(...fixAt(second));
        await wait(1000);
      }
    },
    current: () => state().place?.current?.nameEn,
    faced: () => state().facing?.townland.nameEn,
    visits: () => app.visitLog.latest(1000),
    banners: () => bannersOf(state()),
  };
}

export function withFakeClock(now = '2027-06-20T10:00:00Z') {
  beforeEach(() => void jest.useFakeTimers({ now: new Date(now), doNotFake: ['setImmediate'] }));
  afterEach(() => {
    jest.clearAllTimers();
    jest.useRealTimers();
  });
}
