import { createVault } from '../../services/vault/vault';
import { createSessionHook } from './create-session-hook';

export const useVault = createSessionHook(createVault);
