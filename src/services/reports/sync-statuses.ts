import { MAX_LISTED_REPORT_COUNT, RETENTION_MS } from '@parvis/contract/reports/constants';
import { reportProgressListSchema } from '@parvis/contract/reports/schema';
import { applyProgress, listOpenIds } from '../../storage/reports/reports';
import type { Session } from '../session';

/** Asks only about the reports that can still change. Returns how many did. */
export async function syncStatuses({ api, database }: Session, now: Date): Promise<number> {
  const openIds = await listOpenIds(database, new Date(now.getTime() - RETENTION_MS).toISOString());
  let changedCount = 0;
  for (let index = 0; index < openIds.length; index += MAX_LISTED_REPORT_COUNT) {
    const localIds = openIds.slice(index, index + MAX_LISTED_REPORT_COUNT).join(',');
    const progressList = await api.requestJson(
      { path: 'reports', params: { localIds }, identifiesInstallation: true },
      reportProgressListSchema,
    );
    await database.runTransaction(async (transaction) => {
      for (const progress of progressList) {
        if (await applyProgress(transaction, progress)) changedCount += 1;
      }
    });
  }
  return changedCount;
}
