import { HOUR_MS } from '@parvis/contract/time';
import { createStore, type StoreApi } from 'zustand';
import {
  findReport,
  findRetryTime,
  listSendableIds,
  saveRetryTime,
} from '../../storage/reports/reports';
import { logError } from '../../utils/log-error';
import type { Session } from '../session';
import { sendReport, type SendOutcome } from './send-report';

const FIRST_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 5 * 60_000;
/** Bounds a `Retry-After`, so that neither a wrong header nor a clock set back stalls the queue. */
const MAX_PAUSE_MS = 6 * HOUR_MS;

interface SenderState {
  /** The `localId` of the request in flight. */
  sendingId: string | null;
  /** Epoch milliseconds before which the server asked not to be contacted. */
  pausedUntil: number | null;
  /** The number of reports accepted in this session. */
  acceptedCount: number;
}

export interface ReportSender {
  store: StoreApi<SenderState>;
  /** Tries each queued report now, and keeps retrying until the session closes. Never rejects. */
  sendQueue(): Promise<void>;
}

interface SenderOptions {
  isOnline(): boolean;
  getNow(): number;
  /** Called after a report was accepted or refused, before the next one is sent. */
  onReportChange(): Promise<void>;
}

/** Doubles with each failure. The jitter spreads the retries of many phones after an outage. */
export function computeBackoffMs(failureCount: number, random = Math.random()): number {
  return Math.min(MAX_BACKOFF_MS, FIRST_BACKOFF_MS * 2 ** failureCount) * (0.5 + random / 2);
}

export function createReportSender(session: Session, options: SenderOptions): ReportSender {
  const { database, signal } = session;
  const store = createStore<SenderState>(() => ({
    sendingId: null,
    pausedUntil: null,
    acceptedCount: 0,
  }));
  let lastRun = Promise.resolve();
  let isRunWaiting = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener('abort', () => clearTimeout(retryTimer));

  /** The remainder of the stored `Retry-After`, or 0. */
  async function readPauseMs(): Promise<number> {
    const retryTime = Date.parse((await findRetryTime(database)) ?? '');
    const pauseMs = retryTime - options.getNow();
    const isPaused = pauseMs > 0 && pauseMs <= MAX_PAUSE_MS;
    store.setState({ pausedUntil: isPaused ? retryTime : null });
    return isPaused ? pauseMs : 0;
  }

  async function attemptReport(localId: string): Promise<SendOutcome | null> {
    // Read now, because the resident may have deleted it during an earlier upload.
    const report = await findReport(database, localId);
    if (!report) return null;
    store.setState({ sendingId: localId });
    try {
      const outcome = await sendReport(session, report);
      if (outcome.kind === 'accepted' || outcome.kind === 'refused') await options.onReportChange();
      if (outcome.kind === 'accepted') {
        store.setState(({ acceptedCount }) => ({ acceptedCount: acceptedCount + 1 }));
      }
      return outcome;
    } catch (error) {
      logError(error);
      return { kind: 'failed' };
    } finally {
      store.setState({ sendingId: null });
    }
  }

  /** Returns the delay before the next pass, or null if only a new trigger needs one. */
  async function runPass(): Promise<number | null> {
    const pauseMs = await readPauseMs();
    if (pauseMs > 0) return pauseMs;
    let hasFailure = false;
    for (const localId of await listSendableIds(database)) {
      if (signal.aborted || !options.isOnline()) return null;
      const outcome = await attemptReport(localId);
      hasFailure ||= outcome?.kind === 'failed';
      if (outcome?.kind === 'deferred') {
        const retryTime = options.getNow() + Math.min(outcome.retryAfterMs, MAX_PAUSE_MS);
        await saveRetryTime(database, new Date(retryTime).toISOString());
        return Math.max(await readPauseMs(), FIRST_BACKOFF_MS);
      }
    }
    return hasFailure ? computeBackoffMs(failureCount) : null;
  }

  async function runAndSchedule(): Promise<void> {
    isRunWaiting = false;
    clearTimeout(retryTimer);
    const delayMs = await runPass().catch((error: unknown) => {
      logError(error);
      return computeBackoffMs(failureCount);
    });
    failureCount = delayMs === null ? 0 : failureCount + 1;
    if (delayMs !== null && !signal.aborted) retryTimer = setTimeout(sendQueue, delayMs);
  }

  /** Passes run one after another, and triggers that arrive during one share the next. */
  function sendQueue(): Promise<void> {
    if (!isRunWaiting) lastRun = lastRun.then(runAndSchedule);
    isRunWaiting = true;
    return lastRun;
  }

  return { store, sendQueue };
}
