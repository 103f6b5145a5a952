import type { FormDefinition } from '@parvis/contract/forms/definition';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import {
  addDefaultValues,
  getStepIndex,
  listStepIds,
  REVIEW_STEP_ID,
  type FormDraft,
} from '../../domain/forms/drafts';
import { createDraftStore, type DraftStore } from '../../stores/forms/draft-store';
import { useSession } from '../use-session';

export interface DraftEditor {
  definition: FormDefinition;
  store: DraftStore;
  /** The other drafts on the phone, the most recent first. */
  otherDrafts: FormDraft[];
  leaveForm(): void;
}

/** `savedDraft` is undefined for a new form. The result never changes. */
export function useDraftEditor(
  definition: FormDefinition,
  savedDraft: FormDraft | undefined,
  drafts: FormDraft[],
): DraftEditor {
  const { database, services } = useSession();
  const navigation = useNavigation();
  const [editor] = useState((): DraftEditor => {
    const fields = addDefaultValues(definition, savedDraft?.fields ?? {});
    const stepIndex = savedDraft ? getStepIndex(definition, savedDraft) : 0;
    const draft: FormDraft = {
      id: savedDraft?.id ?? services.crypto.createUuid(),
      formCode: definition.code,
      fields,
      stepId: listStepIds(definition, fields)[stepIndex] ?? REVIEW_STEP_ID,
      updatedAt: savedDraft?.updatedAt ?? new Date().toISOString(),
    };
    const store = createDraftStore(database, definition, {
      draft,
      saveStatus: savedDraft ? 'saved' : 'untouched',
    });

    const otherDrafts = drafts.filter(({ id }) => id !== draft.id);
    const leaveForm = (): void => navigation.dispatch(StackActions.pop());
    return { definition, store, otherDrafts, leaveForm };
  });

  // The back arrow and Android's back button go to the previous step; a swipe on iOS leaves.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (event.data.action.type !== 'GO_BACK') return;
        if (editor.store.getState().openPreviousStep()) event.preventDefault();
      }),
    [navigation, editor],
  );

  return editor;
}
