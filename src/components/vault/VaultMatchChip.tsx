import type { VaultDocumentType } from '@parvis/contract/procedures/constants';

export function VaultMatchChip(_props: { vaultTypes: VaultDocumentType[] }): null {
  return null;
}
