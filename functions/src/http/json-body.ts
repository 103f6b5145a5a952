import express, { type RequestHandler } from 'express';
import { HttpError } from './errors';

const DEFAULT_MAX_BYTE_COUNT = 16_384;

/** Cloud Functions parses the body before this runs, so the limit is checked on the header too. */
export function parseJsonBody(maxByteCount = DEFAULT_MAX_BYTE_COUNT): RequestHandler {
  const parseJson = express.json({ limit: maxByteCount });
  const createSizeError = (): HttpError =>
    new HttpError(413, 'payload_too_large', `The body is larger than ${maxByteCount} bytes`);

  return (request, response, next) => {
    if (Number(request.get('Content-Length')) > maxByteCount) throw createSizeError();
    parseJson(request, response, (error?: { status?: number } | string) => {
      if (typeof error !== 'object') return next();
      if (error.status === 413) return next(createSizeError());
      next(new HttpError(400, 'invalid_request', 'The body is not valid JSON'));
    });
  };
}
