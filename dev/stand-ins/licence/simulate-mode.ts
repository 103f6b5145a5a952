import type { RequestHandler } from 'express';
import type { StandInMode } from '../stand-in';

/** Answers 503 in the `fail` mode. The `slow` mode never answers, so that the client times out. */
export function simulateMode(getMode: () => StandInMode): RequestHandler {
  return (_request, response, next) => {
    if (getMode() === 'fail') response.status(503).json({ error: 'temporarily_unavailable' });
    if (getMode() === 'succeed') next();
  };
}
