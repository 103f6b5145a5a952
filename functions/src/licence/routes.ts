import { Router } from 'express';
import type { ServerContext } from '../context';

export function createLicenceRouter(_context: ServerContext): Router {
  return Router();
}
