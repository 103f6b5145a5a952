import type { ErrorBody } from '@parvis/contract/http';
import type { ErrorRequestHandler } from 'express';
import * as logger from 'firebase-functions/logger';
import type { ZodType } from 'zod';

/** An expected refusal. `message` reaches the client, and the operator on the command line. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: { field?: string; retryAfterSeconds?: number } = {},
  ) {
    super(message);
    this.name = 'HttpError';
  }
}

/** Throws a 400 that names the first invalid field. */
export function parseInput<Input>(schema: ZodType<Input>, input: unknown): Input {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  const field = issue?.path.join('.') || undefined;
  throw new HttpError(400, 'invalid_request', `${field ?? 'input'}: ${issue?.message}`, { field });
}

function convertToHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof URIError) return new HttpError(400, 'invalid_request', 'Malformed path');
  logger.error('Unhandled error', error);
  return new HttpError(500, 'internal', 'Internal server error');
}

export const handleError: ErrorRequestHandler = (error, _request, response, _next) => {
  const { status, code, message, details } = convertToHttpError(error);
  const body: ErrorBody = { error: { code, message, field: details.field } };
  if (details.retryAfterSeconds) response.set('Retry-After', String(details.retryAfterSeconds));
  response.status(status).json(body);
};
