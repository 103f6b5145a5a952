import { Router } from 'express';
import type { ServerContext } from '../context';

export function createNewsRouter(_context: ServerContext): Router {
  return Router();
}
