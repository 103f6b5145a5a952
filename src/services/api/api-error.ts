export type ApiErrorKind = 'network' | 'timeout' | 'http' | 'invalid_response' | 'aborted';

export interface ApiErrorDetails {
  status?: number;
  /** `error.code` of the response body; absent if a proxy or the platform answered. */
  code?: string;
  field?: string;
  retryAfterSeconds?: number;
}

export class ApiError extends Error {
  constructor(
    readonly kind: ApiErrorKind,
    message: string,
    readonly details: ApiErrorDetails = {},
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

/** Whether the same request may succeed at once: a network error, a timeout or a 5xx. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.kind === 'network' || error.kind === 'timeout' || (error.details.status ?? 0) >= 500;
}
