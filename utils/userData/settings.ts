import type { SetLocation } from '@/utils/location/position';
import type { Language } from '@/utils/strings/bilingual';

export interface Settings {
  uiLanguage: Language;
  compassMode: boolean;
  recordVisits: boolean;
  tourSeen: boolean;
  simulatedLocation: SetLocation | null;
}

export const DEFAULT_SETTINGS: Settings = {
  uiLanguage: 'en',
  compassMode: true,
  recordVisits: true,
  tourSeen: false,
  simulatedLocation: null,
};

/** For when the stored ones cannot be read. The user may have chosen not to record. */
export const UNKNOWN_SETTINGS: Partial<Settings> = { recordVisits: false, tourSeen: true };
