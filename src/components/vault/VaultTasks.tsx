export function VaultTasks(): null {
  return null;
}
