import { execFileSync } from 'node:child_process';

import { chromium } from 'playwright-core';
import sirv from 'sirv';

import { declinationDeg } from '@/utils/compass/declination';

import { listen } from './server';

export function serveFolder(folder) {
  return listen(sirv(folder));
}

export function launchChromium() {
  const executablePath =
    process.env.CHROMIUM ?? execFileSync('which', ['chromium']).toString().trim();
  return chromium.launch({
    executablePath,
    args: ['--disable-quic', '--enable-unsafe-swiftshader'],
  });
}

/**
 * A phone-sized page whose position and orientation the caller drives. It has a service worker only
 * if asked, since that hides requests from a test and announces itself at a time of its own.
 */
export async function openPhone(
  browser,
  { at, hasCompass = true, hasServiceWorker = false, ...options } = {},
) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Dublin',
    permissions: ['accelerometer', 'gyroscope', 'magnetometer', ...(at ? ['geolocation'] : [])],
    ...options,
  });
  context.setDefaultTimeout(15_000);
  if (!hasServiceWorker) await context.addInitScript('delete Navigator.prototype.serviceWorker');
  const page = await context.newPage();
  const cdp = await context.newCDPSession(page);
  const errors = [];
  const requests = [];
  page.on('pageerror', (error) => errors.push(error.message));
  context.on('request', (request) => requests.push(request.url()));
  const sensor = { type: 'absolute-orientation' };
  if (hasCompass)
    await cdp.send('Emulation.setSensorOverrideEnabled', { ...sensor, enabled: true });

  let point = { lat: 53.4, lon: -7.9 };
  const phone = {
    context,
    page,
    cdp,
    errors,
    requests,
    moveTo({ lat, lon }, accuracy = 5) {
      point = { lat, lon };
      return context.setGeolocation({ latitude: lat, longitude: lon, accuracy });
    },
    /** Takes a true heading. The sensor itself is magnetic. */
    face(headingDeg, tiltDeg = 0) {
      const turn = (-(headingDeg - declinationDeg(point, Date.now())) * Math.PI) / 360;
      const tilt = (tiltDeg * Math.PI) / 360;
      const quaternion = {
        x: Math.cos(turn) * Math.sin(tilt),
        y: Math.sin(turn) * Math.sin(tilt),
        z: Math.sin(turn) * Math.cos(tilt),
        w: Math.cos(turn) * Math.cos(tilt),
      };
      return cdp.send('Emulation.setSensorOverrideReadings', {
        ...sensor,
        reading: { quaternion },
      });
    },
    /** A new screen takes no touch for a moment. Playwright's locators wait for that, and its mouse does not. */
    takesTouches: () => page.getByTestId('tap-guard').waitFor({ state: 'detached' }),
    press: (name, role = 'button') => page.getByRole(role, { name }).first().click(),
    sees: (text, within = page.locator('body > :not([role=log])')) =>
      within.getByText(text).filter({ visible: true }).first().waitFor(),
  };
  if (at) await phone.moveTo(at);
  return phone;
}
