import type { ScreenDefinitions } from '../screen-definition';

export type VaultParamList = {
  VaultDocument: { documentId: string };
};

export const vaultScreens: Partial<ScreenDefinitions<VaultParamList>> = {};
