import { Router } from 'express';
import type { ServerContext } from '../context';
import { createDepartmentHandler } from '../departments/department-route';
import { listContacts } from './repository';

export function createEmergencyRouter(context: ServerContext): Router {
  return Router().get(
    '/emergencyContacts',
    createDepartmentHandler(context, ({ code }) => listContacts(context, code)),
  );
}
