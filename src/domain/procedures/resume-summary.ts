import { resolveProcedure } from '@parvis/contract/procedures/resolve';
import type { CaseAnswers, Procedure } from '@parvis/contract/procedures/schema';
import { getChecklistProgress } from './progress';

interface SavedChecklist {
  procedureId: string;
  doneDocs: string[];
  caseAnswers: CaseAnswers;
  updatedAt: string;
}

export interface ResumeSummary {
  procedureId: string;
  title: string;
  doneCount: number;
  totalCount: number;
}

/** The most recently changed checklist that is started and whose procedure still exists. */
export function findResumeSummary(
  procedures: Procedure[],
  checklists: SavedChecklist[],
): ResumeSummary | null {
  const latestFirst = [...checklists].sort(
    (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
  for (const { procedureId, caseAnswers, doneDocs } of latestFirst) {
    const procedure = procedures.find(({ id }) => id === procedureId);
    if (!procedure) continue;
    const resolved = resolveProcedure(procedure, caseAnswers);
    const { isStarted, doneCount, totalCount } = getChecklistProgress(resolved, doneDocs);
    if (isStarted) return { procedureId, title: procedure.title, doneCount, totalCount };
  }
  return null;
}
