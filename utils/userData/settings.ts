import type { SimulatedLocation } from '@/utils/location/position';
import type { Language } from '@/utils/strings/bilingual';
import type { SavedWalk } from '@/utils/walk/walkStatus';

export interface Settings {
  uiLanguage: Language;
  compassMode: boolean;
  /** The View stands in the dial's place. */
  showsView: boolean;
  /** The id of the townland that the guide leads to. */
  guideTo: string | null;
  recordVisits: boolean;
  keepAwake: boolean;
  walk: SavedWalk | null;
  tourSeen: boolean;
  simulatedLocation: SimulatedLocation | null;
}

export const DEFAULT_SETTINGS: Settings = {
  uiLanguage: 'en',
  compassMode: true,
  showsView: false,
  guideTo: null,
  recordVisits: true,
  keepAwake: true,
  walk: null,
  tourSeen: false,
  simulatedLocation: null,
};

/** For when the stored ones cannot be read. The user may have chosen not to record. */
export const UNKNOWN_SETTINGS: Partial<Settings> = { recordVisits: false, tourSeen: true };
