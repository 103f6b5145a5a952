import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { createLockStore } from '../../stores/vault/lock-store';
import { useSetting } from '../use-settings';
import { createSessionHook } from './create-session-hook';

export const useLockStore = createSessionHook(({ services }) =>
  createLockStore(services.biometrics, Platform.OS),
);

export function useIsVaultLocked(): boolean {
  const isLockEnabled = useSetting('vaultLock');
  const isUnlocked = useStore(useLockStore(), (state) => state.isUnlocked);
  return isLockEnabled && !isUnlocked;
}
