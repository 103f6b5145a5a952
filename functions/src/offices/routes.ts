import { Router } from 'express';
import type { ServerContext } from '../context';

export function createOfficeRouter(_context: ServerContext): Router {
  return Router();
}
