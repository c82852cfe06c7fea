import type { Shape } from '@/utils/geometry/outline';

export const LEVELS = ['townland', 'civil_parish', 'barony', 'county', 'province'] as const;
export type Level = (typeof LEVELS)[number];

export interface Names {
  nameEn: string;
  nameGa: string | null;
}

export interface CountyNames {
  countyEn: string | null;
  countyGa: string | null;
}

export interface Townland extends Shape, Names, CountyNames {
  id: string;
  areaHa: number;
  /** How far the true boundary may lie from the drawn one. */
  accuracyM: number;
}

const MAX_SURVEYED_ACCURACY_M = 100;

export function isEstimated({ accuracyM }: { accuracyM: number }): boolean {
  return accuracyM > MAX_SURVEYED_ACCURACY_M;
}

export type Sized = Pick<Townland, 'id' | 'areaHa'>;

/** The order in which overlapping townlands claim ground: the smaller first. */
export function bySize(a: Sized, b: Sized): number {
  return a.areaHa - b.areaHa || (a.id < b.id ? -1 : 1);
}
