import { useCallback } from 'react';
import { useStore } from 'zustand';
import { commonStrings } from '../constants/i18n/common';
import type { Settings } from '../storage/settings';
import { showToast } from '../stores/toast-store';
import { useSession } from './use-session';
import { useStrings } from './use-strings';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useSession().settingsStore, (settings: Settings) => settings[key]);
}

/** The returned function shows a failed write as a toast, and resolves to whether it saved. */
export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<boolean> {
  const { settingsStore } = useSession();
  const { saveFailed } = useStrings(commonStrings);
  return useCallback(
    async (changes) => {
      try {
        await settingsStore.getState().updateSettings(changes);
        return true;
      } catch {
        showToast(saveFailed, 'error');
        return false;
      }
    },
    [settingsStore, saveFailed],
  );
}
