import type { CoordinateSystem } from '@/services/dataBuild/read/features/coordinateSystem';
import type { Fields } from '@/services/dataBuild/read/features/fields';

/** A GeoJSON feature whose geometry is still to be checked. */
export interface Feature {
  properties?: Fields | null;
  geometry?: unknown;
}

export interface FeatureSource {
  /** What messages about it begin with. */
  label: string;
  /** Null when it declares none. */
  system: CoordinateSystem | null;
  features(): Iterable<Feature> | AsyncIterable<Feature>;
}

export interface FeatureFile extends FeatureSource {
  modified: Date;
}
