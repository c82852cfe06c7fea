import type { LatLon } from '@/utils/geometry/outline';

const APPROXIMATE_M = 100;
export const STALE_MS = 120_000;

export interface Fix extends LatLon {
  accuracyM: number;
  atMs: number;
}

/** A fix from the phone or a location that the user set. The latter is exact and never ages. */
export interface Position extends Fix {
  source: 'gps' | 'simulated';
}

export interface SetLocation extends LatLon {
  label: string;
}

/**
 * Whether the app may have the phone's position. 'approximate' is the approximate-only permission.
 * 'askable' is a refusal, or a lapsed permission, about which the system will prompt again.
 */
export type LocationAccess = 'precise' | 'approximate' | 'unasked' | 'askable' | 'denied' | 'off';

export function isGranted(access: LocationAccess | null): boolean {
  return access === 'precise' || access === 'approximate';
}

export function isApproximate({ accuracyM }: Fix, access: LocationAccess | null): boolean {
  return accuracyM > APPROXIMATE_M || access === 'approximate';
}

export function isStale({ source, atMs }: Position, nowMs: number): boolean {
  return source === 'gps' && nowMs - atMs > STALE_MS;
}
