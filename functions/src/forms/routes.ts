import { Router } from 'express';
import type { ServerContext } from '../context';

export function createFormRouter(_context: ServerContext): Router {
  return Router();
}
