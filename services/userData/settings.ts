import { createStore, type StoreApi } from 'zustand/vanilla';

import type { UserData } from '@/services/userData/userData';
import { DEFAULT_SETTINGS, type Settings } from '@/utils/userData/settings';

export interface SettingsService {
  store: StoreApi<Settings>;
  /** Takes effect at once, even if it cannot be saved. */
  change(change: Partial<Settings>): Promise<void>;
}

export async function loadSettings(userData: UserData): Promise<SettingsService> {
  const stored = await userData.run(async (db) => {
    const rows = await db.getAllAsync<{ name: string; json: string }>(
      'SELECT name, json FROM Setting WHERE json_valid(json)',
      [],
    );
    return Object.fromEntries(rows.map(({ name, json }) => [name, JSON.parse(json)]));
  });
  // The stored choice may have been not to record, so nothing is recorded while it is unknown.
  const store = createStore<Settings>(() => ({
    ...DEFAULT_SETTINGS,
    ...(stored ? stored.result : { recordVisits: false, tourSeen: true }),
  }));

  async function save(settings: Partial<Settings>): Promise<void> {
    const entries = Object.entries(settings);
    await userData.run((db) =>
      db.runAsync(
        `INSERT OR REPLACE INTO Setting (name, json) VALUES ${entries.map(() => '(?, ?)')}`,
        entries.flatMap(([name, value]) => [name, JSON.stringify(value)]),
      ),
    );
  }
  userData.onReplaced(() => void save(store.getState()));

  return {
    store,
    change(change) {
      store.setState(change);
      return save(change);
    },
  };
}
