import type { LatLon } from '@/utils/geometry/outline';

export const MAX_TYPED_LENGTH = 200;

export type Refusal =
  | 'empty'
  | 'tooLong'
  | 'unreadable'
  | 'ambiguous'
  | 'oneNumber'
  | 'minutesRange'
  | 'latitudeRange'
  | 'longitudeRange'
  | 'gridLetter'
  | 'gridFigures'
  | 'missingMinus'
  | 'swapped'
  | 'outsideIreland';

export type Reading = LatLon | { refusal: Refusal };
