import { ALERT_CATEGORIES } from '@parvis/contract/alerts/constants';
import { createStore, type StoreApi } from 'zustand';
import type { Database } from '../storage/database';
import { readSettings, saveSettings, type Settings } from '../storage/settings';

const DEFAULT_SETTINGS: Settings = {
  departmentCode: null,
  isOnboardingComplete: false,
  theme: 'system',
  language: 'system',
  alertCategories: [...ALERT_CATEGORIES],
  vaultLock: false,
  pushToken: null,
  rememberedEmail: null,
};

interface SettingsState extends Settings {
  /** The state changes only after the write succeeds. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export async function createSettingsStore(database: Database): Promise<SettingsStore> {
  const storedSettings = await readSettings(database);
  return createStore<SettingsState>((setState) => ({
    ...DEFAULT_SETTINGS,
    ...storedSettings,
    async updateSettings(changes) {
      await saveSettings(database, changes);
      setState(changes);
    },
  }));
}
