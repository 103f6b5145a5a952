export function VaultScreen(): null {
  return null;
}
