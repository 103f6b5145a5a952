import { REPORT_WINDOW_MS } from '@parvis/contract/reports/constants';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { computeQuota, type Quota } from '../../domain/reports/quota';
import {
  NEW_DRAFT_KEY,
  REPORT_PAGE_SIZE,
  type Report,
  type ReportDraft,
} from '../../domain/reports/report';
import { openDraft } from '../../services/reports/drafts';
import { getReportRuntime, REPORTS_QUERY_KEY } from '../../services/reports/report-runtime';
import { listDrafts } from '../../storage/reports/drafts';
import {
  countUnsentReports,
  findReport,
  listCreationTimes,
  listLatestReports,
} from '../../storage/reports/reports';
import { useNow } from '../use-now';
import { useServices, useSession } from '../use-session';

export interface ReportOverview {
  reports: Report[];
  unsentCount: number;
  draft: ReportDraft | null;
}

/** What My reports shows. It reads one page at first, however many reports the phone holds. */
export function useReportOverview(): { query: UseQueryResult<ReportOverview>; loadMore(): void } {
  const session = useSession();
  const { database } = session;
  const [maxCount, setMaxCount] = useState(REPORT_PAGE_SIZE);
  const query = useQuery({
    queryKey: [REPORTS_QUERY_KEY, 'overview', maxCount],
    async queryFn() {
      await getReportRuntime(session).recoverDraftsOnce();
      return {
        reports: await listLatestReports(database, maxCount),
        unsentCount: await countUnsentReports(database),
        draft: (await listDrafts(database)).get(NEW_DRAFT_KEY) ?? null,
      };
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  function loadMore(): void {
    if (query.data?.reports.length === maxCount) setMaxCount(maxCount + REPORT_PAGE_SIZE);
  }
  return { query, loadMore };
}

export function useReport(localId: string): UseQueryResult<Report | null> {
  const { database } = useSession();
  return useQuery({
    queryKey: [REPORTS_QUERY_KEY, 'report', localId],
    queryFn: () => findReport(database, localId),
    gcTime: 0,
  });
}

/** Read once per mount: from then on the form holds the values. */
export function useInitialDraft(key: string): UseQueryResult<ReportDraft | null> {
  const session = useSession();
  return useQuery({
    queryKey: ['reportDraft', key],
    async queryFn() {
      await getReportRuntime(session).recoverDraftsOnce();
      return openDraft(session, key);
    },
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useReportQuota(): Quota {
  const { database } = useSession();
  const now = useNow();
  const { data: creationTimes = [] } = useQuery({
    queryKey: ['reportCreationTimes'],
    queryFn: () =>
      listCreationTimes(database, new Date(Date.now() - REPORT_WINDOW_MS).toISOString()),
    gcTime: 0,
  });
  return computeQuota(creationTimes, now);
}

export function usePhotoUri(photoPath: string | null): string | null {
  const { documentFiles } = useServices();
  const { data } = useQuery({
    queryKey: ['reportPhotoUri', photoPath],
    queryFn: () => (photoPath === null ? null : documentFiles.getUri(photoPath)),
  });
  return data ?? null;
}
