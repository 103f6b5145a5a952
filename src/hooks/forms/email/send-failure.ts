import { DELIVERY_UNCONFIRMED_CODE } from '@parvis/contract/forms/send-forms';
import { MINUTE_MS } from '@parvis/contract/time';
import { ApiError } from '../../../services/api/api-error';

const DEFAULT_RETRY_AFTER_SECONDS = 600;

export type SendFailure =
  | { kind: 'failed' | 'unconfirmed' | 'outdated' }
  | { kind: 'refused' }
  | { kind: 'rateLimited'; retryAt: Date };

export function getSendFailure(error: unknown, now: Date): SendFailure {
  if (!(error instanceof ApiError)) return { kind: 'failed' };
  const { status, code, field, retryAfterSeconds = DEFAULT_RETRY_AFTER_SECONDS } = error.details;
  if (status === 429) {
    // Rounded up, because the time is displayed without seconds.
    const retryMinute = Math.ceil((now.getTime() + retryAfterSeconds * 1000) / MINUTE_MS);
    return { kind: 'rateLimited', retryAt: new Date(retryMinute * MINUTE_MS) };
  }
  if (field === 'email') return { kind: 'refused' };
  if (code === 'unknown_procedure' || code === 'unknown_answer') return { kind: 'outdated' };
  return { kind: code === DELIVERY_UNCONFIRMED_CODE ? 'unconfirmed' : 'failed' };
}
