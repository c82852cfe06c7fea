import type { LatLon } from '@/utils/geometry/outline';

export const MAX_TYPED_LENGTH = 2000;

export type Refusal =
  | 'empty'
  | 'tooLong'
  | 'unreadable'
  | 'ambiguous'
  | 'twoPlaces'
  | 'oneNumber'
  | 'minutesRange'
  | 'latitudeRange'
  | 'longitudeRange'
  | 'gridLetter'
  | 'gridNoLetter'
  | 'gridFigures'
  | 'linkWithoutPoint'
  | 'shortPlusCode'
  | 'eircode'
  | 'postcode'
  | 'missingMinus'
  | 'swapped'
  | 'outsideIreland';

export type Reading = LatLon | { refusal: Refusal };
