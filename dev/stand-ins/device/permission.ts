import type { PermissionState } from '../../../src/services/device/permission';
import { PREVIEW_STORAGE_KEYS } from '../preview/preview-storage-keys';
import type { KeyValueStore } from './key-value-store';

export interface PermissionStandIn {
  getPermission(): Promise<PermissionState>;
  /** Grants, unless the permission is blocked. */
  requestPermission(): Promise<PermissionState>;
  setPermission(state: PermissionState): void;
}

export function createPermissionStandIn(store: KeyValueStore, name: string): PermissionStandIn {
  const key = `${PREVIEW_STORAGE_KEYS.permissionPrefix}${name}`;
  const readState = (): PermissionState => (store.getItem(key) ?? 'requestable') as PermissionState;
  return {
    getPermission: async () => readState(),
    async requestPermission() {
      if (readState() === 'requestable') store.setItem(key, 'granted');
      return readState();
    },
    setPermission: (state) => store.setItem(key, state),
  };
}
