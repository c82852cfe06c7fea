import { fixStatusOf, type LocationState } from '@/utils/location/locationState';
import { isGranted } from '@/utils/location/position';

export type RecordingStatus =
  | 'off'
  | 'simulated'
  | 'locationOff'
  | 'waiting'
  | 'approximate'
  | 'outside'
  | 'held'
  | 'unsaved'
  | 'walk'
  | 'recording';

interface Recording {
  isOn: boolean;
  isWalking: boolean;
  isHolding: boolean;
  hasUnsaved: boolean;
}

/** What the recorder is doing or, where it is not, the first thing in its way. */
export function recordingStatusOf(location: LocationState, recording: Recording): RecordingStatus {
  const { access, place } = location;
  const fix = fixStatusOf(location);
  if (!recording.isOn) return 'off';
  // A walk records the real fixes, which are not on show while a location is set.
  if (fix === 'simulated') return recording.isWalking ? 'walk' : 'simulated';
  if (access !== null && !isGranted(access)) return 'locationOff';
  if (fix === 'approximate' || access === 'approximate') return 'approximate';
  if (fix !== 'good') return 'waiting';
  if (!place?.current) return 'outside';
  if (recording.isHolding) return 'held';
  if (recording.hasUnsaved) return 'unsaved';
  return recording.isWalking ? 'walk' : 'recording';
}
