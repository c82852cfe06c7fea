import { joinParts } from '@/utils/general/format';
import { fixStatusOf, type LocationState } from '@/utils/location/locationState';
import type { locationStrings } from '@/utils/strings/location';

type Strings = (typeof locationStrings)['en'];

/** An age beyond this is more likely a wrong clock than an old fix. */
const LONGEST_AGE_MINUTES = 48 * 60;

export function describeFix(state: LocationState, strings: Strings): string {
  const accuracy = formatAccuracy(state.place?.position.accuracyM ?? 0);
  switch (fixStatusOf(state)) {
    case 'none':
      return strings.noFix;
    case 'simulated':
      return strings.banners.simulated;
    case 'lastKnown':
      return joinParts([strings.lastKnown, ageOf(state.staleMinutes ?? 0, strings)], ', ');
    case 'approximate':
      return `${strings.approximate}, ${accuracy}`;
    case 'good':
      return `GPS ${accuracy}`;
  }
}

function formatAccuracy(accuracyM: number): string {
  return accuracyM < 1000
    ? `±${Math.ceil(accuracyM)}\u00a0m`
    : `±${(accuracyM / 1000).toFixed(1)}\u00a0km`;
}

function ageOf(minutes: number, strings: Strings): string | null {
  if (minutes < 1 || minutes > LONGEST_AGE_MINUTES) return null;
  return minutes < 60 ? strings.minutesAgo(minutes) : strings.hoursAgo(Math.floor(minutes / 60));
}
