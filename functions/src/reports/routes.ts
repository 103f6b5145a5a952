import { Router } from 'express';
import type { ServerContext } from '../context';

export function createReportRouter(_context: ServerContext): Router {
  return Router();
}
