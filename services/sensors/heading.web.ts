import type { HeadingReading, HeadingSensor } from '@/services/sensors/sensors';
import { attitudeOfAngles, pointingDeg } from '@/utils/compass/attitude';
import { toRadians } from '@/utils/general/numbers';

const MOST_GOOD_ERROR_DEG = 35;

interface SafariOrientation extends DeviceOrientationEvent {
  webkitCompassHeading?: number;
  /** Negative when the heading is not valid. */
  webkitCompassAccuracy?: number;
}

// Safari has no absolute event. It adds a heading to the plain one, once a tap has asked for it.
const hasAbsolute = 'ondeviceorientationabsolute' in window;
const EVENT = hasAbsolute ? 'deviceorientationabsolute' : 'deviceorientation';
const safari = window.DeviceOrientationEvent as
  { requestPermission?(): Promise<string> } | undefined;

export const headingSensor: HeadingSensor = {
  requestAccess:
    !hasAbsolute && safari?.requestPermission
      ? async () => (await safari.requestPermission?.()) === 'granted'
      : null,

  watch(onReading) {
    const onOrientation = (event: DeviceOrientationEvent): void => {
      const reading = hasAbsolute ? fromAngles(event) : fromSafari(event);
      if (reading) onReading(reading);
    };
    window.addEventListener(EVENT, onOrientation);
    return () => window.removeEventListener(EVENT, onOrientation);
  },
};

/** With no sensor, a browser sends one event of nulls or none at all. */
function fromAngles({ alpha, beta, gamma }: DeviceOrientationEvent): HeadingReading | null {
  if (alpha === null) return null;
  const [alphaRad, betaRad, gammaRad] = [alpha, beta ?? 0, gamma ?? 0].map(toRadians);
  const degrees = pointingDeg(
    attitudeOfAngles(alphaRad, betaRad, gammaRad),
    screen.orientation.angle,
  );
  return { degrees, north: 'magnetic', isPoor: false };
}

function fromSafari(event: SafariOrientation): HeadingReading | null {
  const { webkitCompassHeading: deviceDeg = -1, webkitCompassAccuracy: errorDeg = -1 } = event;
  if (deviceDeg < 0) return null;
  return {
    // The page may be turned on the device.
    degrees: deviceDeg + screen.orientation.angle,
    north: 'magnetic',
    isPoor: errorDeg < 0 || errorDeg > MOST_GOOD_ERROR_DEG,
  };
}
