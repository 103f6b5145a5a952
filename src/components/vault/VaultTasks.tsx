import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useOnForeground } from '../../hooks/use-foreground';
import { usePermission } from '../../hooks/use-permission';
import { useLockStore } from '../../hooks/vault/use-lock-store';
import { useReconcileReminders } from '../../hooks/vault/use-reconcile-reminders';
import { useVault } from '../../hooks/vault/use-vault';
import { recoverDraftPhoto } from '../../services/vault/drafts';
import { removeOrphanedImages } from '../../services/vault/write-documents';
import { logError } from '../../utils/log-error';

/** Locks the vault in the background, cleans up after the previous run and reconciles reminders. */
export function VaultTasks(): null {
  const vault = useVault();
  const lockStore = useLockStore();
  const reconcileReminders = useReconcileReminders();
  const permissionState = usePermission('notifications').state;

  useEffect(() => {
    const { handleAppStateChange } = lockStore.getState();
    const subscription = AppState.addEventListener('change', handleAppStateChange);
    return () => subscription.remove();
  }, [lockStore]);

  useEffect(() => {
    recoverDraftPhoto(vault).catch(logError);
    removeOrphanedImages(vault).catch(logError);
  }, [vault]);

  useEffect(() => {
    if (permissionState) void reconcileReminders();
  }, [permissionState, reconcileReminders]);
  useOnForeground(() => void reconcileReminders());

  return null;
}
