import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { findResumeSummary, type ResumeSummary } from '../../domain/procedures/resume-summary';
import { saveCachedQuery } from '../../storage/query-cache';
import { logError } from '../../utils/log-error';
import { useSession } from '../use-session';
import { useProcedures } from './use-procedures';

const QUERY_KEY = ['resumeSummary'];

/** The stored summary, so that the launch does not load the catalogue. */
export function useResumeSummary(): ResumeSummary | null {
  return useQuery<ResumeSummary | null>({ queryKey: QUERY_KEY, queryFn: skipToken }).data ?? null;
}

/** Recomputes and stores the summary whenever a checklist or the catalogue changes. */
export function useResumeSummaryUpdates(): void {
  const { checklistStore, database, queryClient } = useSession();
  const checklistsById = useStore(checklistStore, ({ checklists }) => checklists);
  const procedures = useProcedures();
  useEffect(() => {
    const checklists = Object.values(checklistsById).filter((checklist) => checklist !== undefined);
    const data = findResumeSummary(procedures, checklists);
    queryClient.setQueryData(QUERY_KEY, data);
    saveCachedQuery(database, { queryKey: QUERY_KEY, data, updatedAt: Date.now() }).catch(logError);
  }, [checklistsById, procedures, database, queryClient]);
}
