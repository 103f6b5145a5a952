export function createTestVaultServices() {
  return {};
}
