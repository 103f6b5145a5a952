import { Router } from 'express';
import type { ServerContext } from '../context';

export function createAlertRouter(_context: ServerContext): Router {
  return Router();
}
