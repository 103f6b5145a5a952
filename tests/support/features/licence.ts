export function createTestLicenceServices() {
  return {};
}
