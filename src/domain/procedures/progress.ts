import { resolveProcedure } from '@parvis/contract/procedures/resolve';
import type { CaseAnswers, Procedure } from '@parvis/contract/procedures/schema';

export interface ChecklistProgress {
  doneCount: number;
  totalCount: number;
  isStarted: boolean;
  /** Every document is ticked, and no open question can add another. */
  isComplete: boolean;
}

/** Counts only the ticks on documents that apply to the current answers. */
export function getChecklistProgress(
  procedure: Procedure,
  checklist: { doneDocs: string[]; caseAnswers: CaseAnswers } | undefined,
): ChecklistProgress {
  const resolved = resolveProcedure(procedure, checklist?.caseAnswers ?? {});
  const doneCount = resolved.requiredDocs.filter(({ id }) =>
    checklist?.doneDocs.includes(id),
  ).length;
  const totalCount = resolved.requiredDocs.length;
  return {
    doneCount,
    totalCount,
    isStarted: doneCount > 0 || resolved.answerSummaries.length > 0,
    isComplete: doneCount === totalCount && resolved.unansweredCount === 0,
  };
}
