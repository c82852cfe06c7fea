import type { LandmarkRow } from '@/services/dataBuild/enrich/landmarks';
import type { NeighbourPair } from '@/services/dataBuild/enrich/neighbours';
import type { PresetRow } from '@/services/dataBuild/enrich/presets';
import type { BaseMap } from '@/services/dataBuild/read/baseMap';
import type { Area } from '@/services/dataBuild/shape/area';
import type { TerrainRow } from '@/services/dataBuild/shape/terrain';
import type { DataManifest } from '@/utils/data/dataVersion';
import type { Shape } from '@/utils/geometry/outline';

/** All that the earlier stages hand to the last. */
export interface Contents extends Pick<
  DataManifest,
  'isSample' | 'sources' | 'inputKey' | 'hasOfficialSources' | 'baseMapFile'
> {
  areas: Area[];
  neighbours: NeighbourPair[];
  presets: PresetRow[];
  /** English meanings that replace the glossary's own, by Irish word. */
  meanings: Map<string, string>;
  terrain: TerrainRow[];
  lakes: Shape[];
  landmarks: LandmarkRow[];
  baseMap: BaseMap | null;
}
