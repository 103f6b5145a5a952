export type VaultServices = object;

export function createDeviceVaultServices(): VaultServices {
  return {};
}
