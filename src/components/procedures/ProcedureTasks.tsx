import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useResumeSummaryUpdates } from '../../hooks/procedures/use-resume-summary';
import { useSession } from '../../hooks/use-session';

function ResumeSummaryUpdater(): null {
  useResumeSummaryUpdates();
  return null;
}

/** Keeps Home's resume card current. Without a checklist, the catalogue is not loaded. */
export function ProcedureTasks(): ReactElement | null {
  const hasChecklist = useStore(
    useSession().checklistStore,
    ({ checklists }) => Object.keys(checklists).length > 0,
  );
  return hasChecklist ? <ResumeSummaryUpdater /> : null;
}
