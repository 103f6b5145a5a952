import { MAX_REPORT_COUNT_PER_WINDOW, REPORT_WINDOW_MS } from '@parvis/contract/reports/constants';

export interface Quota {
  remainingCount: number;
  /** When the next report is allowed, if none remains. */
  renewsAt: Date | null;
}

/** The server enforces the limit; this tells the resident before they fill in the form. */
export function computeQuota(creationTimes: string[], now: Date): Quota {
  const expiryTimes = creationTimes
    .map((time) => Date.parse(time) + REPORT_WINDOW_MS)
    // A report dated far ahead means that the clock was set back, and must not lock the form.
    .filter((time) => time > now.getTime() && time <= now.getTime() + 2 * REPORT_WINDOW_MS)
    .sort((first, second) => second - first);
  const renewalTime = expiryTimes[MAX_REPORT_COUNT_PER_WINDOW - 1];
  return {
    remainingCount: Math.max(0, MAX_REPORT_COUNT_PER_WINDOW - expiryTimes.length),
    renewsAt: renewalTime === undefined ? null : new Date(renewalTime),
  };
}
