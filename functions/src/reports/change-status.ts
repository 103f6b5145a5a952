import { isLegalTransition } from '@parvis/contract/reports/rules';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { getReportReference, requireReport, type ReportRecord } from './repository';

export type StatusChange =
  | { status: 'forwarded'; forwardedTo: string }
  | { status: 'closed' | 'rejected'; resolutionNote: string | null };

function getChangedFields(change: StatusChange, now: Date): Partial<ReportRecord> {
  if (change.status === 'forwarded') return { ...change, forwardedAt: now.toISOString() };
  // A rejection also cancels a mail that the rate limit has postponed.
  const cancelledMail = change.status === 'rejected' && { mailDueAt: null };
  return { ...change, ...cancelledMail, resolvedAt: now.toISOString() };
}

/** Throws a 409 for an illegal transition. Returns the changed report. */
export function changeStatus(
  context: ServerContext,
  serverId: string,
  change: StatusChange,
): Promise<ReportRecord> {
  const reference = getReportReference(context, serverId);
  return context.firestore.runTransaction(async (transaction) => {
    const report = requireReport(context, await transaction.get(reference));
    if (!isLegalTransition(report.status, change.status)) {
      const message = `Report ${serverId} is ${report.status} and cannot become ${change.status}`;
      throw new HttpError(409, 'illegal_transition', message);
    }
    const fields = getChangedFields(change, context.getNow());
    transaction.update(reference, fields);
    return { ...report, ...fields };
  });
}
