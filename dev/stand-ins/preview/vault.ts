import type { VaultServices } from '../../../src/services/device/vault/vault-services';

export function createPreviewVaultServices(): VaultServices {
  return {};
}
