import { onlineManager } from '@tanstack/react-query';
import { logError } from '../../utils/log-error';
import { memoizeBySession } from '../memoize-by-session';
import type { Session } from '../session';
import { recoverDrafts } from './drafts';
import { createReportSender, type ReportSender } from './report-sender';

/** The prefix of every query that reads the report tables. */
export const REPORTS_QUERY_KEY = 'reports';

interface ReportRuntime {
  sender: ReportSender;
  /** Starts the recovery of interrupted drafts on the first call. Await it before reading a draft. */
  recoverDraftsOnce(): Promise<boolean>;
}

export function invalidateReports({ queryClient }: Session): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [REPORTS_QUERY_KEY] });
}

function createReportRuntime(session: Session): ReportRuntime {
  let recovery: Promise<boolean> | undefined;
  return {
    sender: createReportSender(session, {
      isOnline: () => onlineManager.isOnline(),
      getNow: () => Date.now(),
      onReportChange: () => invalidateReports(session),
    }),
    recoverDraftsOnce() {
      recovery ??= recoverDrafts(session).catch((error: unknown) => {
        logError(error);
        return false;
      });
      return recovery;
    },
  };
}

/** One per session, so that there is one sender. */
export const getReportRuntime = memoizeBySession(createReportRuntime);
