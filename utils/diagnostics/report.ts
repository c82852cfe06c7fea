import type { CompassState } from '@/utils/compass/compassState';
import type { LoggedError } from '@/utils/diagnostics/loggedError';
import { joinParts } from '@/utils/general/format';
import { fixStatusOf, type LocationState } from '@/utils/location/locationState';
import type { WalkStatus } from '@/utils/walk/walkStatus';

/** A coordinate, grid reference or id has a long run of digits. An error code or a version has not. */
const LOCATING_NUMBER = /-?\d+[.,]\d{3,}|\d{3,}(?: \d{3,})+|\d{5,}/g;
/** The path of an address can name a townland's page, a map tile or the user's own file. */
const ADDRESS = /(\w:\/\/[^\s/]*\/)[^\s'"]+/g;
const HIDDEN = '…';

interface Diagnosis {
  appVersion: string;
  dataVersion: string;
  system: string;
  location: LocationState;
  compass: CompassState;
  walk: WalkStatus;
  errors: LoggedError[];
  nowMs: number;
}

/** For a fault report, so in English as the system's errors are. It has no position or townland. */
export function reportOf(diagnosis: Diagnosis): string {
  const { location, compass, errors, nowMs } = diagnosis;
  const fix = location.place?.position.source === 'gps' && location.place.position;
  const ago = (atMs: number): string => `${Math.round((nowMs - atMs) / 1000)} s ago`;
  const facts = {
    App: diagnosis.appVersion,
    Data: diagnosis.dataVersion,
    System: diagnosis.system,
    'Location access': location.access ?? 'not read',
    Fix: joinParts(
      [
        fixStatusOf(location),
        fix && `±${Math.ceil(fix.accuracyM)} m`,
        fix && ago(fix.atMs),
        location.trouble && `${location.trouble} failed`,
      ],
      ', ',
    ),
    Heading: headingStateOf(compass),
    Walk: diagnosis.walk,
    Errors: errors.length,
  };
  const entries = errors.map(({ doing, messages, lastAtMs, count }) => {
    const causes = withoutPlaces(messages.join('\n  caused by: '), location);
    return `\n${joinParts([doing, ago(lastAtMs), count > 1 && `${count} times`], ', ')}\n  ${causes}`;
  });
  return [...Object.entries(facts).map(([name, value]) => `${name}: ${value}`), ...entries].join(
    '\n',
  );
}

function headingStateOf(compass: CompassState): string {
  if (compass.isTurnedByHand) return 'turned by hand';
  if (compass.headingDeg === null || !compass.isHeadingLive) return 'no reading';
  return compass.isHeadingPoor ? 'unreliable' : 'good';
}

/** The app's own messages name no place, but a library's may repeat what it was given. */
function withoutPlaces(text: string, { place, simulatedLocation }: LocationState): string {
  const nearby = place?.surroundings.townlands.flatMap(({ nameEn, nameGa }) => [nameEn, nameGa]);
  return [simulatedLocation?.label, ...(nearby ?? [])]
    .filter((name): name is string => !!name)
    .reduce((left, name) => left.split(name).join(HIDDEN), text)
    .replace(ADDRESS, `$1${HIDDEN}`)
    .replace(LOCATING_NUMBER, HIDDEN);
}
