export function createTestAlertServices() {
  return {};
}
