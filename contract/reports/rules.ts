import { HANDLING_DURATION_MS, type ReportStatus } from './constants';

const LATER_STATUSES: Record<ReportStatus, ReportStatus[]> = {
  queued: ['sent'],
  sent: ['received', 'forwarded', 'closed', 'rejected'],
  received: ['forwarded', 'closed', 'rejected'],
  forwarded: ['closed'],
  closed: [],
  rejected: [],
};

export function isLegalTransition(from: ReportStatus, to: ReportStatus): boolean {
  return LATER_STATUSES[from].includes(to);
}

export function isResolved(status: ReportStatus): boolean {
  return status === 'closed' || status === 'rejected';
}

/** Whether the server has accepted the report and not yet resolved it. */
export function isOpen(status: ReportStatus): boolean {
  return status !== 'queued' && !isResolved(status);
}

export function isOverdue(
  { status, deadlineAt }: { status: ReportStatus; deadlineAt: string | null },
  now: Date,
): boolean {
  return isOpen(status) && deadlineAt !== null && now.getTime() > Date.parse(deadlineAt);
}

export function computeDeadline(receivedAt: string): string {
  return new Date(Date.parse(receivedAt) + HANDLING_DURATION_MS).toISOString();
}

/** The code points of the trimmed NFC form, so that `é` and `🌊` each count as one. */
export function countCharacters(text: string): number {
  return Array.from(text.trim().normalize('NFC')).length;
}
