import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { AppState } from 'react-native';
import type { DocumentSide } from '../../domain/vault/document';
import {
  createFormValues,
  documentFormSchema,
  type DocumentFormValues,
  type DocumentInput,
} from '../../domain/vault/document-form';
import type { PhotoResult, PhotoSource } from '../../services/device/photos';
import { pickDraftPhoto, removeDraft, saveDraft } from '../../services/vault/drafts';
import { logError } from '../../utils/log-error';
import { useSaveDocument } from './use-document-mutations';
import { invalidateVaultLists } from './use-documents';
import type { EditorSource } from './use-editor-source';
import { useLockStore } from './use-lock-store';
import { useVault } from './use-vault';

export type DocumentForm = UseFormReturn<DocumentFormValues, unknown, DocumentInput>;

export interface DocumentEditorState {
  form: DocumentForm;
  isSaving: boolean;
  saveDocument(input: DocumentInput): Promise<void>;
  pickPhoto(side: DocumentSide, source: PhotoSource): Promise<PhotoResult>;
  /** Set while leaving with unsaved changes awaits confirmation. */
  discardRequest: { confirm(): void; cancel(): void } | null;
}

/** Call this outside `VaultGate`, so that locking unmounts the fields but retains their values. */
export function useDocumentEditor({ document, draft }: EditorSource): DocumentEditorState {
  const documentId = document?.id ?? null;
  const vault = useVault();
  const lockStore = useLockStore();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const [isSaved, setIsSaved] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const mutation = useSaveDocument(documentId, () => setIsSaved(true));
  const form = useForm({
    resolver: zodResolver(documentFormSchema),
    defaultValues: draft ?? createFormValues(document),
  });
  const hasChanges = (form.formState.isDirty || draft !== null) && !isSaved;

  function discardDraft(): void {
    removeDraft(vault, documentId)
      .then(() => invalidateVaultLists(queryClient))
      .catch(logError);
  }

  const handleAppStateChange = useEffectEvent((appState: string) => {
    if (appState !== 'background' || !hasChanges) return;
    saveDraft(vault, documentId, form.getValues()).catch(logError);
  });
  const handleBeforeRemove = useEffectEvent(() => {
    if (!hasChanges) discardDraft();
  });

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  useEffect(() => navigation.addListener('beforeRemove', () => handleBeforeRemove()), [navigation]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      handleAppStateChange(state),
    );
    return () => subscription.remove();
  }, []);
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return {
    form,
    isSaving: form.formState.isSubmitting || isSaved,
    // `useSaveDocument` shows the failure, and the form stays open.
    saveDocument: (input) => mutation.mutateAsync(input).catch(logError),
    pickPhoto: (side, source) =>
      lockStore
        .getState()
        .runSystemUi(() => pickDraftPhoto(vault, source, { documentId, side }, form.getValues())),
    discardRequest: blockedAction && {
      confirm() {
        discardDraft();
        navigation.dispatch(blockedAction);
      },
      cancel: () => setBlockedAction(null),
    },
  };
}
