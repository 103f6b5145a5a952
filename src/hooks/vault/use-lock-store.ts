import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { memoizeBySession } from '../../services/memoize-by-session';
import { createLockStore } from '../../stores/vault/lock-store';
import { useSession } from '../use-session';
import { useSetting } from '../use-settings';

const getLockStore = memoizeBySession(({ services }) =>
  createLockStore(services.biometrics, Platform.OS),
);

export function useLockStore(): ReturnType<typeof createLockStore> {
  return getLockStore(useSession());
}

export function useIsVaultLocked(): boolean {
  const isLockEnabled = useSetting('vaultLock');
  const isUnlocked = useStore(useLockStore(), (state) => state.isUnlocked);
  return isLockEnabled && !isUnlocked;
}
