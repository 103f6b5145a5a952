import { resolveProcedure, type ResolvedProcedure } from '@parvis/contract/procedures/resolve';
import type { Procedure } from '@parvis/contract/procedures/schema';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { commonStrings } from '../../constants/i18n/common';
import { getChecklistProgress, type ChecklistProgress } from '../../domain/procedures/progress';
import type { ChecklistChanges } from '../../stores/checklist-store';
import { showToast } from '../../stores/toast-store';
import { useSession } from '../use-session';
import { useStrings } from '../use-strings';

export interface Checklist {
  resolved: ResolvedProcedure;
  progress: ChecklistProgress;
  doneDocs: string[];
  toggleDocument(documentId: string): void;
  answerQuestion(questionId: string, optionId: string): void;
  resetChecklist(): void;
}

/** A procedure as it applies to the resident, with their saved ticks and answers. */
export function useChecklist(procedure: Procedure): Checklist {
  const { checklistStore, services } = useSession();
  const { saveFailed } = useStrings(commonStrings);
  const state = useStore(checklistStore, ({ checklists }) => checklists[procedure.id]);
  const caseAnswers = state?.caseAnswers;
  const doneDocs = state?.doneDocs ?? [];
  const resolved = useMemo(
    () => resolveProcedure(procedure, caseAnswers ?? {}),
    [procedure, caseAnswers],
  );

  function saveChanges(changes: ChecklistChanges): void {
    services.system.playSelectionHaptic();
    checklistStore
      .getState()
      .updateChecklist(procedure.id, changes)
      .catch(() => showToast(saveFailed, 'error'));
  }

  return {
    resolved,
    progress: getChecklistProgress(resolved, doneDocs),
    doneDocs,
    toggleDocument: (documentId) =>
      saveChanges({
        doneDocs: doneDocs.includes(documentId)
          ? doneDocs.filter((id) => id !== documentId)
          : [...doneDocs, documentId],
      }),
    answerQuestion: (questionId, optionId) =>
      saveChanges({ caseAnswers: { ...caseAnswers, [questionId]: optionId } }),
    resetChecklist: () => saveChanges({ doneDocs: [], caseAnswers: {} }),
  };
}
