import type { ResolvedProcedure } from '@parvis/contract/procedures/resolve';

export interface ChecklistProgress {
  doneCount: number;
  totalCount: number;
  isStarted: boolean;
  /** Every document is ticked, and no open question can add another. */
  isComplete: boolean;
}

/** Counts only the ticks on documents that apply to the current answers. */
export function getChecklistProgress(
  resolved: ResolvedProcedure,
  doneDocs: string[],
): ChecklistProgress {
  const doneCount = resolved.requiredDocs.filter(({ id }) => doneDocs.includes(id)).length;
  const totalCount = resolved.requiredDocs.length;
  return {
    doneCount,
    totalCount,
    isStarted: doneCount > 0 || resolved.answerSummaries.length > 0,
    isComplete: doneCount === totalCount && resolved.unansweredCount === 0,
  };
}
