import { Router } from 'express';
import type { ServerContext } from '../context';

export function createEmergencyRouter(_context: ServerContext): Router {
  return Router();
}
