import type { HeadingSensor } from '@/services/sensors/sensors';
import { normaliseDeg } from '@/utils/compass/heading';

/** Tilted further than this, the top edge no longer points clearly anywhere. */
const MAX_TILT_DEG = 60;

export const headingSensor: HeadingSensor = {
  watch(onReading) {
    // With no sensor, a browser sends one event of nulls or none at all.
    const onOrientation = ({ alpha, beta }: DeviceOrientationEvent): void => {
      if (alpha === null) return;
      onReading({
        // Alpha is the device's turn, and the page may be turned on the device.
        degrees: normaliseDeg(360 - alpha + screen.orientation.angle),
        north: 'magnetic',
        isPoor: Math.abs(beta ?? 0) > MAX_TILT_DEG,
      });
    };
    window.addEventListener('deviceorientationabsolute', onOrientation);
    return () => window.removeEventListener('deviceorientationabsolute', onOrientation);
  },
};
