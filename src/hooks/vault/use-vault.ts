import { memoizeBySession } from '../../services/memoize-by-session';
import { createVault, type Vault } from '../../services/vault/vault';
import { useSession } from '../use-session';

const getVault = memoizeBySession(createVault);

export function useVault(): Vault {
  return getVault(useSession());
}
