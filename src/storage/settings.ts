import type { AlertCategory } from '@parvis/contract/alerts/constants';
import type { Language } from '@parvis/contract/primitives';
import type { ThemePreference } from '../services/device/system';
import type { Database } from './database';

export interface Settings {
  departmentCode: string | null;
  isOnboardingComplete: boolean;
  theme: ThemePreference;
  language: Language | 'system';
  alertCategories: AlertCategory[];
  vaultLock: boolean;
  pushToken: string | null;
  rememberedEmail: string | null;
}

export async function readSettings(database: Database): Promise<Partial<Settings>> {
  const rows = await database.execute<{ key: string; value: string }>('SELECT * FROM settings');
  return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
}

export function saveSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const [key, value] of Object.entries(changes)) {
      await transaction.execute('INSERT OR REPLACE INTO settings VALUES (?, ?)', [
        key,
        JSON.stringify(value),
      ]);
    }
  });
}
