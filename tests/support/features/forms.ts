export function createTestFormServices() {
  return {};
}
