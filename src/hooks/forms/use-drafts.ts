import { useFocusEffect } from '@react-navigation/native';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { formStrings } from '../../constants/i18n/forms';
import type { FormDraft } from '../../domain/forms/drafts';
import { deleteDraft, listDrafts } from '../../storage/forms/drafts';
import { showToast } from '../../stores/toast-store';
import { useSession } from '../use-session';
import { useStrings } from '../use-strings';

const DRAFTS_QUERY_KEY = ['formDrafts'];

/** Read again each time the screen regains focus, and not at each keystroke in the editor. */
export function useFormDrafts(): FormDraft[] {
  const { database } = useSession();
  const { data, refetch } = useQuery({
    queryKey: DRAFTS_QUERY_KEY,
    queryFn: () => listDrafts(database),
    enabled: false,
  });
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
  return data ?? [];
}

/** The drafts as they were when the caller mounted; undefined until they are read. */
export function useDraftSnapshot(snapshotId: string): FormDraft[] | undefined {
  const { database } = useSession();
  return useQuery({
    queryKey: ['formDraftSnapshot', snapshotId],
    queryFn: () => listDrafts(database),
    staleTime: Infinity,
    gcTime: 0,
    throwOnError: true,
  }).data;
}

export function useDeleteDraft(): UseMutationResult<void, Error, string> {
  const { database, queryClient } = useSession();
  const { deleted, deleteFailed } = useStrings(formStrings).draft;
  return useMutation({
    mutationFn: (draftId) => deleteDraft(database, draftId),
    onSuccess(_result, draftId) {
      queryClient.setQueryData<FormDraft[]>(DRAFTS_QUERY_KEY, (drafts) =>
        drafts?.filter(({ id }) => id !== draftId),
      );
      showToast(deleted);
    },
    onError: () => showToast(deleteFailed, 'error'),
  });
}
