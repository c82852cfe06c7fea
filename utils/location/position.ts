import type { LatLon } from '@/utils/geometry/outline';

const APPROXIMATE_M = 100;
export const STALE_MS = 120_000;
/** The place is shown afresh, and Facing worked out again, after a move of this much. */
export const MOVE_M = 10;

/** A fix as the system gives it. Its stamp can be minutes, or 1,024 weeks, off the phone's clock. */
export interface PositionReading extends LatLon {
  accuracyM: number;
  stampMs: number;
}

export interface Fix extends LatLon {
  accuracyM: number;
  /** By the phone's clock. */
  atMs: number;
}

/** A fix from the phone or a simulated location. The latter is exact and never ages. */
export interface Position extends Fix {
  source: 'gps' | 'simulated';
  isApproximate: boolean;
}

/** A location that the user set. */
export interface SimulatedLocation extends LatLon {
  /** Its English name, or what was typed. */
  label: string;
  labelGa?: string | null;
}

/**
 * Whether the app may have the phone's position. 'approximate' is the approximate-only permission.
 * 'askable' is a refusal, or a lapsed permission, about which the system will prompt again.
 */
export type LocationAccess = 'precise' | 'approximate' | 'unasked' | 'askable' | 'denied' | 'off';

export function isGranted(access: LocationAccess | null): boolean {
  return access === 'precise' || access === 'approximate';
}

export function isUsable({ lat, lon, accuracyM, stampMs }: PositionReading): boolean {
  return Number.isFinite(lat + lon + accuracyM + stampMs);
}

export function positionOf(fix: Fix, access: LocationAccess | null): Position {
  const isApproximate = fix.accuracyM > APPROXIMATE_M || access === 'approximate';
  return { ...fix, source: 'gps', isApproximate };
}
