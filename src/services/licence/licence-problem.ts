import type { SignInError } from '@parvis/contract/licence/constants';
import { ApiError } from '../api/api-error';

export type LookupProblem = 'offline' | 'timeout' | 'failed' | 'rateLimited' | 'noRecord';
export type SignInProblem = LookupProblem | 'cancelled';

const PROBLEMS_BY_ERROR_CODE: Record<string, LookupProblem> = {
  no_record: 'noRecord',
  rate_limited: 'rateLimited',
  upstream_timeout: 'timeout',
  sign_in_expired: 'timeout',
};

/** The browser session ended without a return code. */
export class BrowserSessionError extends Error {
  constructor(readonly reason: SignInError) {
    super(`The browser session ended: ${reason}`);
    this.name = 'BrowserSessionError';
  }
}

export function getLookupProblem(error: unknown, isOnline: boolean): LookupProblem {
  if (!(error instanceof ApiError)) return 'failed';
  if (error.kind === 'network' && !isOnline) return 'offline';
  if (error.kind === 'timeout') return 'timeout';
  return PROBLEMS_BY_ERROR_CODE[error.details.code ?? ''] ?? 'failed';
}

export function getSignInProblem(error: unknown, isOnline: boolean): SignInProblem {
  return error instanceof BrowserSessionError ? error.reason : getLookupProblem(error, isOnline);
}
