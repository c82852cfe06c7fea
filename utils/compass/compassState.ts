import type { Facing } from '@/utils/geometry/facing';
import type { Place, Sighting } from '@/utils/location/place';

export interface HeadingState {
  /** Smoothed, from true north. */
  headingDeg: number | null;
  /** False from when the sensor is stopped until its next reading: the heading is the last known. */
  isHeadingLive: boolean;
  isHeadingPoor: boolean;
  /** The heading has stopped changing. */
  isAtRest: boolean;
  /** The user has turned the dial, which holds until they give it back or the location changes. */
  isTurnedByHand: boolean;
  /** What is added to the sensor's heading, since the user lined the View up with the skyline. */
  correctionDeg: number;
  /** The sensor has given a heading, so there is one to give the dial back to. */
  hasSensor: boolean;
}

/** What only the Compass screen needs. It stands still while that screen is not showing. */
export interface Outlook {
  /** The live place from which the dial is drawn and the rest is measured. */
  dialPlace: Place | null;
  /** Clockwise from north, each to the nearest point of the shared boundary. Null until read. */
  neighbours: Sighting[] | 'unreadable' | null;
  facing: Facing | null;
  /** The heading along which Facing was last cast, from `dialPlace.standpoint`. */
  facingDeg: number | null;
}

export interface CompassState extends HeadingState, Outlook {}

export const INITIAL_COMPASS: CompassState = {
  headingDeg: null,
  isHeadingLive: false,
  isHeadingPoor: false,
  isAtRest: true,
  isTurnedByHand: false,
  correctionDeg: 0,
  hasSensor: false,
  dialPlace: null,
  neighbours: null,
  facing: null,
  facingDeg: null,
};
