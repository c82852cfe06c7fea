import type { PositionSensor } from '@/services/sensors/sensors';
import type { LocationAccess } from '@/utils/location/position';

const OPTIONS: PositionOptions = { enableHighAccuracy: true };

// Safari and Firefox go on reporting "prompt" after an answer that holds for one visit.
let lastAnswer: LocationAccess = 'unasked';

function noteRefusal({ code, PERMISSION_DENIED }: GeolocationPositionError): void {
  if (code === PERMISSION_DENIED) lastAnswer = 'denied';
}

export const positionSensor: PositionSensor = {
  async readAccess() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return ({ granted: 'precise', denied: 'denied', prompt: lastAnswer } as const)[state];
  },

  requestAccess: () =>
    new Promise((resolve) => {
      const onAnswer = (error?: GeolocationPositionError): void => {
        lastAnswer = 'precise';
        if (error) noteRefusal(error);
        resolve();
      };
      // The timeout starts after the answer, so this waits for the prompt and not for a fix.
      navigator.geolocation.getCurrentPosition(() => onAnswer(), onAnswer, { timeout: 100 });
    }),

  openSettings: null,

  watch(onReading, onError) {
    const id = navigator.geolocation.watchPosition(
      ({ coords, timestamp }) =>
        onReading({
          lat: coords.latitude,
          lon: coords.longitude,
          accuracyM: coords.accuracy,
          stampMs: timestamp,
        }),
      (error) => {
        noteRefusal(error);
        onError(error);
      },
      OPTIONS,
    );
    return () => navigator.geolocation.clearWatch(id);
  },
};
