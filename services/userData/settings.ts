import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/services/database/Database';
import { readSettings, writeSettings } from '@/services/userData/settingsTable';
import type { UserData } from '@/services/userData/userData';
import { isLanguage } from '@/utils/strings/bilingual';
import { DEFAULT_SETTINGS, type Settings, UNKNOWN_SETTINGS } from '@/utils/userData/settings';

export interface SettingsService {
  store: StoreApi<Settings>;
  /** Takes effect at once. If it cannot be saved now, it is saved when it can be. */
  change(change: Partial<Settings>): Promise<void>;
}

/** A first launch takes its language from the device's. */
export async function loadSettings(
  userData: UserData,
  deviceLanguages: () => (string | null)[] = () => [],
): Promise<SettingsService> {
  const stored = (await userData.run(readSettings))?.result ?? UNKNOWN_SETTINGS;
  const store = createStore<Settings>(() => ({ ...DEFAULT_SETTINGS, ...stored }));
  let unsaved: Partial<Settings> = {};

  async function save(db: Database): Promise<void> {
    const saving = unsaved;
    await writeSettings(db, saving);
    if (unsaved === saving) unsaved = {};
  }

  async function change(settings: Partial<Settings>): Promise<void> {
    unsaved = { ...unsaved, ...settings };
    const saving = userData.keep(save);
    store.setState(settings);
    await saving;
  }
  userData.onReplaced(() => void change(store.getState()));

  // Whoever has been through the tour keeps the language that they know, chosen or not.
  if (!('tourSeen' in stored || 'uiLanguage' in stored)) {
    const uiLanguage = deviceLanguages().find(isLanguage);
    if (uiLanguage && uiLanguage !== DEFAULT_SETTINGS.uiLanguage) void change({ uiLanguage });
  }

  return { store, change };
}
