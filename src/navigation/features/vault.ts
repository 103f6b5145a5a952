import type { DocumentSide } from '../../domain/vault/document';
import { VaultDocumentScreen } from '../../screens/vault/VaultDocumentScreen';
import { VaultEditorScreen } from '../../screens/vault/VaultEditorScreen';
import { VaultShareScreen } from '../../screens/vault/VaultShareScreen';
import { VaultViewerScreen } from '../../screens/vault/VaultViewerScreen';
import type { ScreenDefinitions } from '../screen-definition';

export type VaultParamList = {
  VaultDocument: { documentId: string };
  /** Without parameters, adds a document. */
  VaultEditor: { documentId: string } | undefined;
  VaultShare: { documentId: string };
  VaultViewer: { documentId: string; side: DocumentSide };
};

export const vaultScreens: ScreenDefinitions<VaultParamList> = {
  VaultDocument: { path: 'vault/:documentId', getComponent: () => VaultDocumentScreen },
  VaultEditor: { getComponent: () => VaultEditorScreen },
  VaultShare: { getComponent: () => VaultShareScreen },
  VaultViewer: {
    getComponent: () => VaultViewerScreen,
    // A drag pans the zoomed image, so only the edge swipe goes back.
    options: { fullScreenGestureEnabled: false },
  },
};
